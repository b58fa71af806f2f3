import { useState, type ReactElement } from 'react';
import { leaveTypeRoutes, type LeaveType } from '@school-hr/core/contract/leaveTypes';
import { addLeaveType, editLeaveType, removeLeaveType } from '../../services/leave';
import { newId } from '../../utils/newId';
import DeleteButton from '../common/DeleteButton';
import ChoiceField from '../form/ChoiceField';
import FormSheet from '../form/FormSheet';
import NumberField from '../form/NumberField';
import TextField from '../form/TextField';
import ToggleField from '../form/ToggleField';
import { useSavingForm } from '../form/useSavingForm';

const schema = leaveTypeRoutes.edit.input.extend(leaveTypeRoutes.add.input.shape);

const BLANK = {
  name: '',
  paid: true,
  annualQuota: 10,
  accrual: 'yearly',
  prorated: false,
  carryOverCap: 0,
} as const;

const ACCRUALS = [
  { value: 'yearly', label: 'All at the start' },
  { value: 'monthly', label: 'Month by month' },
];
const STARTS = [
  { value: 'this_year', label: 'This leave year' },
  { value: 'next_year', label: 'Next leave year' },
];

interface Props {
  type?: LeaveType;
  onClose(): void;
}

export default function LeaveTypeSheet({ type, onClose }: Props): ReactElement {
  const [id] = useState(() => type?.id ?? newId());
  const form = useSavingForm({
    schema,
    defaults: { ...(type ?? BLANK), from: 'this_year' },
    save: values => (type ? editLeaveType : addLeaveType)({ ...values, id }).then(onClose),
  });
  return (
    <FormSheet title={type ? 'Edit leave type' : 'Add leave type'} form={form} onClose={onClose}>
      <TextField form={form} name="name" kind="name" label="Name" />
      {!type?.inUse && (
        <ToggleField
          form={form}
          name="paid"
          label="Paid"
          hint="Days beyond the balance are still allowed, but unpaid."
        />
      )}
      {form.watch('paid') && (
        <>
          <NumberField form={form} name="annualQuota" label="Days a year" />
          <ChoiceField
            form={form}
            name="accrual"
            label="Granted"
            options={ACCRUALS}
            layout="equal"
          />
          {form.watch('accrual') === 'yearly' && (
            <ToggleField
              form={form}
              name="prorated"
              label="Prorate for joiners"
              hint="They get only the share for the months that are left."
            />
          )}
          <NumberField
            form={form}
            name="carryOverCap"
            label="Most days carried over"
            hint="The rest lapse at the end of the leave year."
          />
          {type && (
            <ChoiceField
              form={form}
              name="from"
              label="These terms apply from"
              options={STARTS}
              layout="equal"
              hint="Past years and approved leave stay as they are."
            />
          )}
        </>
      )}
      {type && (
        <ToggleField
          form={form}
          name="archived"
          label="Archived"
          hint="Nobody can apply for it. Its history stays."
        />
      )}
      {type && !type.inUse && (
        <DeleteButton
          thing="this leave type"
          onDelete={() => removeLeaveType({ id }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
