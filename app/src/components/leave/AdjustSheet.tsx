import { useState, type ReactElement } from 'react';
import * as z from 'zod';
import { leaveBalanceRoutes, type Ledger } from '@school-hr/core/contract/leaveBalances';
import { earlier, later } from '@school-hr/core/rules/dates';
import { plural } from '@school-hr/core/rules/format';
import { adjustBalance } from '../../services/leave';
import { useProfile } from '../../store/profile';
import { newId } from '../../utils/newId';
import Fact from '../common/Fact';
import ChoiceField from '../form/ChoiceField';
import FormSheet from '../form/FormSheet';
import NumberField from '../form/NumberField';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';

const { shape } = leaveBalanceRoutes.adjust.input;
// A phone's number pad has no minus sign.
const schema = z.object({
  sign: z.number(),
  days: shape.days.positive('Enter at least half a day'),
  reason: shape.reason,
});

const SIGNS = [
  { value: 1, label: 'Add days', icon: 'add' },
  { value: -1, label: 'Take days away', icon: 'remove' },
] as const;

interface Props {
  ledger: Ledger;
  onClose(): void;
}

export default function AdjustSheet({ ledger, onClose }: Props): ReactElement {
  const { employeeId, typeId, year, remaining } = ledger;
  const date = later(year.start, earlier(useProfile().today, year.end));
  const [id] = useState(newId);
  const form = useSavingForm({
    schema,
    defaults: { sign: 1, reason: '' },
    save: ({ sign, days, reason }) =>
      adjustBalance({ id, employeeId, typeId, date, days: sign * days, reason }).then(onClose),
  });
  const change = form.watch('sign') * (schema.shape.days.safeParse(form.watch('days')).data ?? 0);
  return (
    <FormSheet
      title="Adjust balance"
      form={form}
      summary={<Fact label="New balance" value={plural(remaining + change, 'day')} />}
      onClose={onClose}
    >
      <ChoiceField form={form} name="sign" label="Change" options={SIGNS} layout="equal" />
      <NumberField form={form} name="days" label="Days" hint="Whole or half days." />
      <TextField
        form={form}
        name="reason"
        kind="prose"
        label="Reason"
        hint={`${ledger.employeeName} sees it in the ledger.`}
      />
    </FormSheet>
  );
}
