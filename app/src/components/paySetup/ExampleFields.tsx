import type { ReactElement } from 'react';
import Card from '../common/Card';
import Pills from '../common/Pills';
import BareInput from '../form/BareInput';
import Field from '../form/Field';

/** An imagined month of 20 working days. */
export interface ExampleMonth {
  salary: string;
  unpaidDays: number;
}

const MONTHS = [
  { value: 0, label: 'A full month' },
  { value: 2, label: '2 of 20 days unpaid' },
];

interface Props {
  example: ExampleMonth;
  onChange(example: ExampleMonth): void;
}

export default function ExampleFields({ example, onChange }: Props): ReactElement {
  const label = 'Try it on a monthly gross of';
  return (
    <Card>
      <Field label={label} boxed>
        <BareInput
          aria-label={label}
          inputMode="decimal"
          maxLength={11}
          value={example.salary}
          onChangeText={salary => onChange({ ...example, salary })}
        />
      </Field>
      <Pills
        label="Example month"
        layout="wrap"
        options={MONTHS}
        value={example.unpaidDays}
        onChange={unpaidDays => onChange({ ...example, unpaidDays })}
      />
    </Card>
  );
}
