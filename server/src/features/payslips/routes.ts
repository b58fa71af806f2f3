import {
  reportRoute,
  RUN_REPORTS,
  SHEET_FORMATS,
  transferRoutes,
} from '@school-hr/core/contract/payrollExports';
import { payslipRoutes } from '@school-hr/core/contract/payslips';
import { htmlPage } from '../../files/html';
import { pdfFile } from '../../files/pdf';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { requireRun } from '../payroll';
import { summarizeTransfer, transferFile } from './bankTransfer';
import { payslipDocument } from './document';
import { monthsSoFar } from './forecast';
import { listPayslips, readPayslip } from './payslips';
import { reportFile } from './reports';

export const endpoints: Endpoint[] = [
  endpoint(payslipRoutes.list, listPayslips),
  endpoint(payslipRoutes.get, (work, { id }) => readPayslip(work, id)),
  endpoint(payslipRoutes.print, (work, { id }) => payslipDocument(work, id).then(htmlPage)),
  endpoint(payslipRoutes.pdf, (work, { id }) => payslipDocument(work, id).then(pdfFile)),
  endpoint(payslipRoutes.forecast, (work, { employeeId }) => monthsSoFar(work, employeeId)),
  ...RUN_REPORTS.flatMap(report =>
    SHEET_FORMATS.map(format =>
      endpoint(reportRoute(report, format), (work, { id }) => reportFile(work, id, report, format)),
    ),
  ),
  endpoint(transferRoutes.summary, async (work, { id }) =>
    summarizeTransfer(work, await requireRun(work, id)),
  ),
  endpoint(transferRoutes.file, transferFile, { transaction: true }),
];
