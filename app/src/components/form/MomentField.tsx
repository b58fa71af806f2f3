import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import MomentInput from '../../platform/MomentInput';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Field from './Field';
import type { FieldProps } from './useSavingForm';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  mode?: 'date' | 'time';
  min?: string;
  max?: string;
  clearable?: boolean;
}

/** Holds a date or a time of day, or null when empty. */
export default function MomentField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  mode = 'date',
  clearable,
  ...limits
}: Props<Values>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} boxed>
      <Row gap="none">
        <Stack grow>
          <MomentInput
            mode={mode}
            label={label}
            value={field.value ?? ''}
            onChange={value => field.onChange(value || null)}
            {...limits}
          />
        </Stack>
        {clearable && field.value ? (
          <IconButton icon="close" label="Clear" onPress={() => field.onChange(null)} />
        ) : null}
      </Row>
    </Field>
  );
}
