import { useState, type ReactElement } from 'react';
import type { RunPayslip } from '@school-hr/core/contract/payrollRuns';
import { plural } from '@school-hr/core/rules/format';
import { go } from '../../navigation/go';
import { useMoney } from '../../store/profile';
import Button from '../common/Button';
import Callout from '../common/Callout';
import Columns from '../common/Columns';
import Sheet from '../common/Sheet';
import MoneyCard from '../payslips/MoneyCard';
import PayLines from '../payslips/PayLines';
import ManualLinesSheet from './ManualLinesSheet';
import NetChange from './NetChange';

interface Props {
  payslip: RunPayslip;
  onEdited(payslip: RunPayslip): void;
  onClose(): void;
}

export default function RunPayslipSheet({ payslip, onEdited, onClose }: Props): ReactElement {
  const { id, employeeId, month, change } = payslip;
  const money = useMoney();
  const [isEditing, setEditing] = useState(false);

  if (isEditing) {
    return (
      <ManualLinesSheet payslip={payslip} onSaved={onEdited} onClose={() => setEditing(false)} />
    );
  }
  const whyLocked =
    payslip.state === 'draft'
      ? 'This payslip is for an Admin other than you to edit.'
      : 'This run is finalized, so its lines cannot be edited. Later changes are settled in the next run.';
  const footer = payslip.canEdit ? (
    <Button label="Edit lines" icon="create-outline" onPress={() => setEditing(true)} />
  ) : (
    <Callout tone="grey" icon="lock-closed" text={whyLocked} />
  );
  return (
    <Sheet title={payslip.name} footer={footer} onClose={onClose}>
      {payslip.flagged ? (
        <Callout
          tone="red"
          title={`Net pay is ${money(payslip.net)}`}
          text="Deductions exceed earnings. Lower a deduction or add an allowance."
        />
      ) : (
        <MoneyCard
          label="Net pay"
          amount={payslip.net}
          hint={`${payslip.branchName} · ${payslip.paidDays} of ${plural(payslip.workingDays, 'day')} paid`}
        />
      )}
      {change && <NetChange change={change} />}
      <PayLines lines={payslip.lines} />
      <Columns least={96}>
        <Button
          label="Attendance"
          look="plain"
          size="small"
          onPress={() => go('MyAttendance', { employeeId, month })}
        />
        <Button
          label="Salary"
          look="plain"
          size="small"
          onPress={() => go('EmployeePay', { employeeId })}
        />
        <Button label="Payslip" look="plain" size="small" onPress={() => go('Payslip', { id })} />
      </Columns>
    </Sheet>
  );
}
