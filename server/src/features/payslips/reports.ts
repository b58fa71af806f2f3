import type { Download } from '@school-hr/core/contract/fields';
import type { RunReport, SheetFormat } from '@school-hr/core/contract/payrollExports';
import type { ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { csvFile, xlsxFile } from '../../files/tables';
import { inRun, PAYSLIP_COLUMNS, PAYSLIPS, requireRun, type PayslipRow } from '../payroll';
import { register } from './register';
import { totalsByDepartment, totalsByRule } from './totals';

const REPORTS = {
  register,
  'totals-by-rule': totalsByRule,
  'totals-by-department': totalsByDepartment,
};
const WRITERS = { csv: csvFile, xlsx: xlsxFile };

export async function reportFile(
  work: ScopedWork,
  runId: string,
  report: RunReport,
  format: SheetFormat,
): Promise<Download> {
  const run = await requireRun(work, runId);
  const payslips = await work.db.all<PayslipRow>(sql`
    select ${PAYSLIP_COLUMNS} from ${PAYSLIPS} where ${inRun(work, run)}
    order by lower(p.name), p.id`);
  const name = `${report}-${run.month}${run.state === 'draft' ? '-draft' : ''}`;
  return WRITERS[format]({ name, ...(await REPORTS[report](work, payslips)) });
}
