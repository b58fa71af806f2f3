import type { Feature } from '../../feature';
import { listeners } from './listeners';
import { endpoints } from './routes';
import { RUN_IS_FINAL } from './runs';

export { forecastPay } from './calculator';
export { currentRunStatus, inRun, requireRun, type Run } from './runs';
export {
  PAYSLIP_COLUMNS,
  PAYSLIPS,
  presentPayslip,
  presentTotals,
  type PayslipRow,
} from './storedPayslips';

export const payroll: Feature = {
  endpoints,
  listeners,
  constraints: { run_is_final: RUN_IS_FINAL },
};
