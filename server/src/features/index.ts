import type { Feature } from '../feature';
import { accounts } from './accounts';
import { approvals } from './approvals';
import { attendance } from './attendance';
import { auditTrail } from './auditTrail';
import { calendar } from './calendar';
import { dashboard } from './dashboard';
import { evaluations } from './evaluations';
import { imports } from './imports';
import { leave } from './leave';
import { notices } from './notices';
import { notifications } from './notifications';
import { payroll } from './payroll';
import { paySetup } from './paySetup';
import { payslips } from './payslips';
import { people } from './people';
import { recruitment } from './recruitment';
import { service } from './service';
import { students } from './students';

/**
 * A feature may import only those above it, and only through their index; the linter reads this
 * list to hold that. Listeners and daily jobs run in the same order.
 */
export const features: readonly Feature[] = [
  service,
  accounts,
  people,
  calendar,
  notifications,
  leave,
  attendance,
  approvals,
  paySetup,
  payroll,
  payslips,
  evaluations,
  students,
  recruitment,
  notices,
  imports,
  auditTrail,
  dashboard,
];
