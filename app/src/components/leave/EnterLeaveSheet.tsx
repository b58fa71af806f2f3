import { useState, type ReactElement } from 'react';
import { leaveRoutes } from '@school-hr/core/contract/leave';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { showBanner } from '../../platform/banner';
import { enterLeave, useLeaveBalances } from '../../services/leave';
import { skipToken } from '../../services/queries';
import { newId } from '../../utils/newId';
import { useSavingForm } from '../form/useSavingForm';
import EmployeeField from '../people/EmployeeField';
import LeaveFormSheet, { blankLeave } from './LeaveFormSheet';

interface Props {
  employeeId?: string;
  date: IsoDate;
  onClose(): void;
}

/** An admin's entry of someone else's leave. */
export default function EnterLeaveSheet({ employeeId, date, onClose }: Props): ReactElement {
  const [id] = useState(newId);
  const form = useSavingForm({
    schema: leaveRoutes.apply.input,
    // An empty id is refused, whereas a missing one would mean the admin's own leave.
    defaults: { ...blankLeave(date), employeeId: employeeId ?? '' },
    async save(values) {
      const { state, employeeName } = await enterLeave({ ...values, id });
      showBanner({
        title: state === 'approved' ? `Leave entered for ${employeeName}` : 'Request sent',
      });
      onClose();
    },
  });
  const chosen = form.watch('employeeId');
  const balances = useLeaveBalances(chosen ? { employeeId: chosen } : skipToken);
  return (
    <LeaveFormSheet
      title="Enter leave"
      action="Save"
      form={form}
      balances={chosen ? balances : null}
      onClose={onClose}
    >
      <EmployeeField
        form={form}
        name="employeeId"
        label="Employee"
        hint="Leave that you enter for someone else is approved at once."
      />
    </LeaveFormSheet>
  );
}
