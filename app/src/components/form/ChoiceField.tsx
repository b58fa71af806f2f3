import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import Pills, { type Option } from '../common/Pills';
import Field from './Field';
import type { FieldProps } from './useSavingForm';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<unknown>[];
  layout?: 'wrap' | 'equal';
}

export default function ChoiceField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
  layout = 'wrap',
}: Props<Values>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Pills
        label={label}
        options={options}
        layout={layout}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
