import type { Feature } from '../../feature';
import { RUN_IS_FINAL } from './runs';

export { currentRunStatus, inRun, requireRun, type Run } from './runs';
export {
  PAYSLIP_COLUMNS,
  PAYSLIPS,
  presentPayslip,
  presentTotals,
  type PayslipRow,
} from './storedPayslips';

export const payroll: Feature = { endpoints: [], constraints: { run_is_final: RUN_IS_FINAL } };
