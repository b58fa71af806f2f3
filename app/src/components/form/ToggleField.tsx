import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import Toggle from '../common/Toggle';
import type { FieldProps } from './useSavingForm';

export default function ToggleField<Values extends FieldValues>({
  form,
  name,
  ...text
}: FieldProps<Values>): ReactElement {
  const { field } = useController({ control: form.control, name });
  return <Toggle {...text} value={Boolean(field.value)} onChange={field.onChange} />;
}
