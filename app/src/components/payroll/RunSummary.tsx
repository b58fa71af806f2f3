import type { ReactElement } from 'react';
import type { PayrollRun } from '@school-hr/core/contract/payroll';
import { useMoney } from '../../store/profile';
import Callout from '../common/Callout';
import Card from '../common/Card';
import Columns from '../common/Columns';
import Text from '../common/Text';
import TotalFacts from '../payslips/TotalFacts';
import RunCard from './RunCard';

export default function RunSummary({ run }: { run: PayrollRun }): ReactElement {
  const money = useMoney();
  const { employerContributions } = run.totals;
  return (
    <>
      <Columns least={320}>
        <RunCard run={run} />
        {run.headcount > 0 && (
          <Card>
            <TotalFacts totals={run.totals} />
            {Number(employerContributions) !== 0 && (
              <Text kind="caption" tone="quiet">
                {`Employer contributions add ${money(employerContributions)}.`}
              </Text>
            )}
          </Card>
        )}
      </Columns>
      {!run.canManage && run.state !== 'published' && (
        <Callout text="This is your branch’s part of a run for all branches. An Admin finalizes and publishes it." />
      )}
    </>
  );
}
