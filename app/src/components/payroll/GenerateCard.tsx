import type { ReactElement } from 'react';
import type { PayrollRun } from '@school-hr/core/contract/payroll';
import { payrollRoutes } from '@school-hr/core/contract/payrollRuns';
import { monthOf, type IsoMonth } from '@school-hr/core/rules/dates';
import { go } from '../../navigation/go';
import { generateDraft } from '../../services/payroll';
import { useProfile, useReach } from '../../store/profile';
import BranchField from '../calendar/BranchField';
import Button from '../common/Button';
import Card from '../common/Card';
import MonthField from '../form/MonthField';
import SaveFailure from '../form/SaveFailure';
import { useSavingForm } from '../form/useSavingForm';

interface Props {
  /** Newest first. */
  runs: readonly PayrollRun[];
  due: IsoMonth;
}

export default function GenerateCard({ runs, due }: Props): ReactElement {
  const [latest] = runs;
  const thisMonth = monthOf(useProfile().today);
  const picksBranch = useReach('payroll.manage') === 'institution';
  const form = useSavingForm({
    schema: payrollRoutes.generate.input,
    defaults: { month: due, branchId: picksBranch ? null : undefined },
    save: values => generateDraft(values).then(({ id }) => go('PayrollRun', { id })),
  });
  const { month, branchId } = form.watch();
  const existing = runs.find(
    run => run.month === month && (!picksBranch || run.branchId === branchId),
  );
  const unended =
    month < thisMonth ? undefined : 'It has not ended. Days still to come count as paid.';
  return (
    <Card title="New run">
      <MonthField
        form={form}
        name="month"
        label="Month"
        hint={existing ? 'This month has been generated already.' : unended}
      />
      {picksBranch && <BranchField form={form} name="branchId" orAll />}
      <SaveFailure failure={form.failure} />
      {existing ? (
        <Button
          label="Open its run"
          look="tinted"
          onPress={() => go('PayrollRun', { id: existing.id })}
        />
      ) : (
        <Button
          label="Generate draft"
          icon="calculator-outline"
          look={latest && latest.state !== 'published' ? 'tinted' : 'solid'}
          onPress={form.submit}
        />
      )}
    </Card>
  );
}
