import { useState, type ReactElement } from 'react';
import * as z from 'zod';
import { advanceFields, type AdvanceRecord } from '@school-hr/core/contract/advances';
import { monthOf } from '@school-hr/core/rules/dates';
import { describeInstalments } from '@school-hr/core/rules/describePay';
import { parseMoney, subtract, ZERO } from '@school-hr/core/rules/money';
import { addAdvance, editAdvance, removeAdvance } from '../../services/paySetup';
import { useCurrency, useProfile } from '../../store/profile';
import { newId } from '../../utils/newId';
import Callout from '../common/Callout';
import Columns from '../common/Columns';
import DeleteButton from '../common/DeleteButton';
import Fact from '../common/Fact';
import AmountField from '../form/AmountField';
import FormSheet from '../form/FormSheet';
import MonthField from '../form/MonthField';
import TextField from '../form/TextField';
import ToggleField from '../form/ToggleField';
import { useSavingForm } from '../form/useSavingForm';
import EmployeeField from '../people/EmployeeField';

const schema = advanceFields.extend({ settled: z.boolean() });

interface Props {
  advance?: AdvanceRecord;
  employeeId?: string;
  onClose(): void;
}

export default function AdvanceSheet({ advance, employeeId, onClose }: Props): ReactElement {
  const currency = useCurrency();
  const [id] = useState(advance?.id ?? newId);
  const firstMonth = monthOf(useProfile().today);
  const blank = { employeeId, amount: '', instalment: '', firstMonth, note: '' };
  const form = useSavingForm({
    schema,
    defaults: { ...blank, ...advance, settled: Boolean(advance?.settledOn) },
    save: terms => (advance ? editAdvance : addAdvance)({ ...terms, id }).then(onClose),
  });

  const [amount, instalment, recovered] = [
    ...form.watch(['amount', 'instalment']),
    advance?.recovered ?? '0',
  ].map(text => parseMoney(text, currency));
  const owed = subtract(amount ?? ZERO, recovered ?? ZERO);
  const plan = !form.watch('settled') && describeInstalments(owed, instalment ?? ZERO, currency);

  return (
    <FormSheet
      title={advance ? 'Edit advance' : 'New advance'}
      form={form}
      summary={plan && <Callout icon="hourglass-outline" text={plan} />}
      onClose={onClose}
    >
      <Fact label="Employee" value={advance?.employeeName} />
      {!advance && !employeeId && <EmployeeField form={form} name="employeeId" label="Employee" />}
      <Columns>
        <AmountField form={form} name="amount" label="Amount" />
        <AmountField form={form} name="instalment" label="Each month" />
      </Columns>
      <MonthField form={form} name="firstMonth" label="Recover from" />
      <TextField form={form} name="note" label="Note" hint="The employee can read this." />
      {advance && (
        <ToggleField
          form={form}
          name="settled"
          label="Settled outside payroll"
          hint="The rest was repaid directly or written off, so recovery stops."
        />
      )}
      {advance && !recovered && (
        <DeleteButton thing="this advance" onDelete={() => removeAdvance({ id }).then(onClose)} />
      )}
    </FormSheet>
  );
}
