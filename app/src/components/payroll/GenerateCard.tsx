import type { ReactElement } from 'react';
import type { PayrollRun } from '@school-hr/core/contract/payroll';
import { payrollRoutes } from '@school-hr/core/contract/payrollRuns';
import { addMonths, earlier, monthOf } from '@school-hr/core/rules/dates';
import { go } from '../../navigation/go';
import { generateDraft } from '../../services/payroll';
import { useProfile, useReach } from '../../store/profile';
import BranchField from '../calendar/BranchField';
import Button from '../common/Button';
import Card from '../common/Card';
import MonthField from '../form/MonthField';
import SaveFailure from '../form/SaveFailure';
import { useSavingForm } from '../form/useSavingForm';

export default function GenerateCard({ latest }: { latest?: PayrollRun }): ReactElement {
  const thisMonth = monthOf(useProfile().today);
  const picksBranch = useReach('payroll.manage') === 'institution';
  const form = useSavingForm({
    schema: payrollRoutes.generate.input,
    defaults: {
      month: latest ? earlier(addMonths(latest.month, 1), thisMonth) : thisMonth,
      branchId: picksBranch ? null : undefined,
    },
    save: values => generateDraft(values).then(({ id }) => go('PayrollRun', { id })),
  });
  const hasEnded = form.watch('month') < thisMonth;
  return (
    <Card title="New run">
      <MonthField
        form={form}
        name="month"
        label="Month"
        hint={hasEnded ? undefined : 'It has not ended. Days still to come count as paid.'}
      />
      {picksBranch && <BranchField form={form} name="branchId" orAll />}
      <SaveFailure failure={form.failure} />
      <Button
        label="Generate draft"
        icon="calculator-outline"
        look={latest && latest.state !== 'published' ? 'tinted' : 'solid'}
        onPress={form.submit}
      />
    </Card>
  );
}
