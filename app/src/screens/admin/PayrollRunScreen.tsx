import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { PayrollRun } from '@school-hr/core/contract/payroll';
import type { Concern, RunPayslip } from '@school-hr/core/contract/payrollRuns';
import { formatMonth } from '@school-hr/core/rules/format';
import Awaiting from '../../components/common/Awaiting';
import IconDisc from '../../components/common/IconDisc';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import SearchBox from '../../components/common/SearchBox';
import Section from '../../components/common/Section';
import ConcernPills from '../../components/payroll/ConcernPills';
import DownloadsSheet from '../../components/payroll/DownloadsSheet';
import NeedsALook from '../../components/payroll/NeedsALook';
import NextStep from '../../components/payroll/NextStep';
import RunPayslipCard, { PAYSLIP_COLUMNS } from '../../components/payroll/RunPayslipCard';
import RunPayslipSheet from '../../components/payroll/RunPayslipSheet';
import RunSummary from '../../components/payroll/RunSummary';
import RunTools from '../../components/payroll/RunTools';
import { useSetParams } from '../../navigation/go';
import { useRun, useRunPayslips } from '../../services/payroll';
import { useIsWide } from '../../theme';

interface Params {
  id: string;
  q?: string;
  concern?: Concern;
}

// Five columns of money need more room beside the sidebar than other tables do.
const TABLE_FROM = 1200;

interface Props extends Omit<Params, 'id'> {
  run: PayrollRun;
  onDownloads(): void;
}

function RunPayslips({ run, q, concern, onDownloads }: Props): ReactElement {
  const setParams = useSetParams<Params>();
  const [opened, setOpened] = useState<RunPayslip>();
  const filter = (chosen?: Concern): void => setParams({ concern: chosen });
  const table = { columns: PAYSLIP_COLUMNS, selectedId: opened?.id, onPress: setOpened };
  const isWide = useIsWide();
  const fitsTable = useWindowDimensions().width >= TABLE_FROM;
  // On a phone the overview would push what was asked for below the fold, or under the keyboard.
  const showsOverview = isWide || !(q || concern);
  const header = (
    <>
      {showsOverview && <RunSummary run={run} />}
      {showsOverview && run.state === 'draft' && <NeedsALook run={run} onShow={filter} />}
      {showsOverview && run.state !== 'draft' && (
        <ListRow
          title="Bank file and reports"
          details={['Transfers, the salary register and totals']}
          leading={<IconDisc icon="download-outline" tone="emerald" />}
          onPress={onDownloads}
        />
      )}
      {run.headcount > 0 && (
        <Section title="Payslips">
          <ConcernPills run={run} value={concern} onChange={filter} />
          <SearchBox
            label="Search name, code or department"
            initial={q}
            onSearch={text => setParams({ q: text })}
          />
        </Section>
      )}
    </>
  );
  return (
    <>
      <PagedList<RunPayslip>
        // Returns to the top when a filter takes the overview away.
        key={!isWide && concern ? 'filtered' : 'whole'}
        list={useRunPayslips({ id: run.id, q, concern })}
        header={header}
        empty={{
          icon: 'receipt-outline',
          title: 'No payslips here',
          hint: run.headcount
            ? 'Try another name, or choose Everyone.'
            : 'Nobody is to be paid for this month. Add staff in People, then recalculate.',
        }}
        table={fitsTable ? table : undefined}
        renderRow={payslip => (
          <RunPayslipCard payslip={payslip} onPress={() => setOpened(payslip)} />
        )}
      />
      {opened && (
        <RunPayslipSheet
          payslip={opened}
          onEdited={setOpened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}

export default function PayrollRunScreen({ id, ...filters }: Params): ReactElement {
  const query = useRun({ id });
  const run = query.data;
  const [showsDownloads, setShowsDownloads] = useState(false);
  const showDownloads = (): void => setShowsDownloads(true);
  return (
    <Screen
      title={run ? formatMonth(run.month) : 'Payroll run'}
      actions={run && <RunTools run={run} onDownloads={showDownloads} />}
      footer={run?.canManage && run.state !== 'published' && <NextStep run={run} />}
      fixed
      broad
    >
      {run ? (
        <RunPayslips run={run} {...filters} onDownloads={showDownloads} />
      ) : (
        <Awaiting query={query} />
      )}
      {run && showsDownloads && (
        <DownloadsSheet run={run} onClose={() => setShowsDownloads(false)} />
      )}
    </Screen>
  );
}
