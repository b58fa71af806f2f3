import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import TextField, { type TextFieldProps } from './TextField';

// Some keypads have a decimal comma and no point. "1,000" is left to be refused.
const read = (text: string): number | null =>
  text.trim() === '' ? null : Number(text.replace(/,(?!\d{3}$)/, '.'));

/** Holds a number, or null when empty. Money is text: use an `AmountField`. */
export default function NumberField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactElement {
  const { field } = useController({ control: props.form.control, name: props.name });
  // What was typed stays as typed, such as "1.", for as long as it means the form's value.
  const [typed, setTyped] = useState('');
  function type(text: string): void {
    setTyped(text);
    field.onChange(read(text));
  }
  const shown = Object.is(read(typed), field.value) ? typed : String(field.value ?? '');
  return <TextField kind="amount" {...props} value={shown} onChangeText={type} />;
}
