import type { RouteTable } from '../answers';
import { accounts } from './accounts';
import { attendance } from './attendance';
import { evaluations } from './evaluations';
import { leave } from './leave';
import { files, notices, recruitment } from './office';
import { payroll, paySetup } from './pay';
import { people } from './people';
import { students } from './students';

export const TABLE: RouteTable = {
  ...accounts,
  ...people,
  ...attendance,
  ...leave,
  ...paySetup,
  ...payroll,
  ...evaluations,
  ...students,
  ...recruitment,
  ...notices,
  ...files,
};
