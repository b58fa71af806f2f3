import type { ReactElement } from 'react';
import type { PayrollRun } from '@school-hr/core/contract/payroll';
import { REPORT_TITLES, RUN_REPORTS } from '@school-hr/core/contract/payrollExports';
import { downloadReport } from '../../services/payrollExports';
import DownloadButton from '../common/DownloadButton';
import Row from '../common/Row';
import Section from '../common/Section';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import BankTransfer from './BankTransfer';

interface Props {
  run: PayrollRun;
  onClose(): void;
}

export default function DownloadsSheet({ run, onClose }: Props): ReactElement {
  return (
    <Sheet title="Downloads" onClose={onClose}>
      <Section title="Reports">
        {RUN_REPORTS.map(report => (
          <Row key={report} gap="sm" role="group" aria-label={REPORT_TITLES[report]}>
            <Text kind="row" grow>
              {REPORT_TITLES[report]}
            </Text>
            <DownloadButton label="CSV" onPress={() => downloadReport(run.id, report, 'csv')} />
            <DownloadButton label="Excel" onPress={() => downloadReport(run.id, report, 'xlsx')} />
          </Row>
        ))}
      </Section>
      <Section title="Bank transfer">
        <BankTransfer run={run} />
      </Section>
    </Sheet>
  );
}
