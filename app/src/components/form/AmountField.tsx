import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { amountReadings, markFor } from '@school-hr/core/rules/sheets/amounts';
import { useMoney, useProfile } from '../../store/profile';
import TextField from './TextField';
import type { FieldProps } from './useSavingForm';

/** "1,20,000" as the screens write it, or "12,50" from a keypad that has no point. */
function withoutCommas(text: string, currencyDigits: number): string {
  if (!text.includes(',')) {
    return text;
  }
  const readings = amountReadings(text.trim());
  const mark = markFor(readings, new Set(), currencyDigits);
  return (mark && !readings.unit && readings[mark]) || text;
}

/** Holds money as a decimal string. An optional one holds null when empty. */
export default function AmountField<Values extends FieldValues>({
  label,
  hint,
  optional,
  ...props
}: FieldProps<Values> & { optional?: boolean }): ReactElement {
  const { currency, currencyDigits } = useProfile().institution;
  const money = useMoney();
  const { field } = useController({ control: props.form.control, name: props.name });
  const [typed, setTyped] = useState('');
  function type(text: string): void {
    setTyped(text);
    field.onChange(optional && !text ? null : withoutCommas(text, currencyDigits));
  }
  const isRewritten = typed !== field.value && withoutCommas(typed, currencyDigits) === field.value;
  return (
    <TextField
      {...props}
      kind="amount"
      label={`${label} (${currency})`}
      // A slip such as "30,00" must not pass for thirty thousand.
      hint={isRewritten ? `Read as ${money(field.value)}` : hint}
      placeholder={optional ? 'None' : undefined}
      value={isRewritten ? typed : (field.value ?? '')}
      onChangeText={type}
    />
  );
}
