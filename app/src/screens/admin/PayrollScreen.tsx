import type { ReactElement } from 'react';
import type { PayrollRun } from '@school-hr/core/contract/payroll';
import { formatCount, formatMonth, plural } from '@school-hr/core/rules/format';
import { monthDue } from '@school-hr/core/rules/payroll/monthDue';
import Badge from '../../components/common/Badge';
import Button from '../../components/common/Button';
import Columns from '../../components/common/Columns';
import ListHeading from '../../components/common/ListHeading';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import type { Column } from '../../components/common/TableRow';
import GenerateCard from '../../components/payroll/GenerateCard';
import { Amount, moneyColumns } from '../../components/payroll/moneyColumns';
import RunCard from '../../components/payroll/RunCard';
import { RUN_LOOKS, scopeOf } from '../../components/payroll/runLooks';
import TotalFacts from '../../components/payslips/TotalFacts';
import { go } from '../../navigation/go';
import { useRuns } from '../../services/payroll';
import { skipToken } from '../../services/queries';
import { useTrend } from '../../services/register';
import { useProfile } from '../../store/profile';
import { useIsWide } from '../../theme';

const COLUMNS: Column<PayrollRun>[] = [
  { title: 'Month', cell: run => formatMonth(run.month) },
  { title: 'Branch', cell: scopeOf },
  { title: 'State', cell: run => <Badge {...RUN_LOOKS[run.state]} /> },
  { title: 'Payslips', flex: 0.7, align: 'right', cell: run => formatCount(run.headcount) },
  ...moneyColumns<PayrollRun>(['gross', 'net'], run => run.totals),
];

const open = ({ id }: PayrollRun): void => go('PayrollRun', { id });

function RunRow({ run }: { run: PayrollRun }): ReactElement {
  return (
    <ListRow
      title={formatMonth(run.month)}
      details={[scopeOf(run), plural(run.headcount, 'payslip')]}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Amount totals={run.totals} field="net" />
          <Badge {...RUN_LOOKS[run.state]} />
        </Stack>
      }
      onPress={() => open(run)}
    />
  );
}

export default function PayrollScreen(): ReactElement {
  const isWide = useIsWide();
  const { today } = useProfile();
  const runs = useRuns({});
  const [latest] = runs.data ?? [];
  const trend = useTrend(runs.data && !latest ? {} : skipToken);
  const due = monthDue(today, latest?.month, trend.data?.days.map(({ date }) => date) ?? []);
  const unpublished = runs.data?.filter(run => run.state !== 'published') ?? [];
  const current =
    unpublished.filter(run => run.state === 'draft').at(-1) ?? unpublished[0] ?? latest;
  const header = runs.data && (
    <>
      <Columns least={320}>
        {current && (
          <RunCard run={current} onPress={() => open(current)}>
            {isWide && (
              <Stack gap="xs">
                <TotalFacts totals={current.totals} />
              </Stack>
            )}
          </RunCard>
        )}
        <GenerateCard key={due} runs={runs.data} due={due} />
      </Columns>
      <ListHeading title="Runs">
        <Button
          label="Pay set-up"
          icon="options-outline"
          look="tinted"
          size="small"
          onPress={() => go('PaySetup')}
        />
      </ListHeading>
    </>
  );
  return (
    <Screen title="Payroll" fixed broad>
      <PagedList
        list={runs}
        header={header}
        empty={{
          icon: 'wallet-outline',
          title: 'No payroll yet',
          hint: 'Pick a month and generate its draft. Staff see nothing until you publish it.',
        }}
        table={{ columns: COLUMNS, onPress: open }}
        renderRow={run => <RunRow run={run} />}
      />
    </Screen>
  );
}
