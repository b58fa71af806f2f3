import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useProfile } from '../../store/profile';
import TextField from './TextField';
import type { FieldProps } from './useSavingForm';

/** Holds money as a decimal string. An optional one holds null when empty. */
export default function AmountField<Values extends FieldValues>({
  label,
  optional,
  ...props
}: FieldProps<Values> & { optional?: boolean }): ReactElement {
  const { currency } = useProfile().institution;
  const { field } = useController({ control: props.form.control, name: props.name });
  return (
    <TextField
      {...props}
      kind="amount"
      label={`${label} (${currency})`}
      placeholder={optional ? 'None' : undefined}
      onChangeText={text => field.onChange(optional ? text || null : text)}
    />
  );
}
