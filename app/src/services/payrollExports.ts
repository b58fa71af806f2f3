import {
  reportRoute,
  transferRoutes,
  type RunReport,
  type SheetFormat,
} from '@school-hr/core/contract/payrollExports';
import { defineDownload } from './commands';
import { defineQuery } from './queries';

export const useTransferSummary = defineQuery(transferRoutes.summary, 'never');
export const downloadTransferFile = defineDownload(transferRoutes.file);

export function downloadReport(id: string, report: RunReport, format: SheetFormat): Promise<void> {
  return defineDownload(reportRoute(report, format))({ id });
}
