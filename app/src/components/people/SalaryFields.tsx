import { type ReactElement } from 'react';
import AmountField from '../form/AmountField';
import ChoiceField from '../form/ChoiceField';
import MomentField from '../form/MomentField';
import type { SavingForm } from '../form/useSavingForm';
import type { PersonValues } from './personForm';

const SALARY_CHANGES = [
  { value: false, label: 'Changes from a date' },
  { value: true, label: 'Corrects the last entry' },
];

interface Props {
  form: SavingForm<PersonValues>;
  /** An existing salary has been edited, which is either a rise or a correction. */
  isChanged?: boolean;
}

export default function SalaryFields({ form, isChanged }: Props): ReactElement {
  return (
    <>
      <AmountField form={form} name="grossMonthly" label="Monthly gross salary" />
      {isChanged && (
        <>
          <ChoiceField
            form={form}
            name="correctsSalary"
            label="This new figure"
            options={SALARY_CHANGES}
          />
          {!form.watch('correctsSalary') && (
            <MomentField form={form} name="salaryFrom" label="Paid from" />
          )}
        </>
      )}
    </>
  );
}
