import type { Person } from '@school-hr/core/contract/people';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { IS_STUDENT } from '../../access/policy';
import { ownEmployeeId, scoped, type ScopedWork } from '../../access/scope';
import { searchText } from '../../db/search';
import { sql, when, type Sql } from '../../db/sql';
import type { Work } from '../../work/work';

export interface Employee {
  id: string;
  userId: string;
  name: string;
  email: string | null;
  role: Person['role'];
  /** The branch today. */
  branchId: string;
  code: string;
  department: string;
  designation: string;
  joinDate: IsoDate;
  exitDate: IsoDate | null;
  /** The last date on which they can sign in and are expected to check in. */
  activeUntil: IsoDate;
  enteredOn: IsoDate;
  firstSignInOn: IsoDate | null;
}

// No student is an employee, but saying so lets the planner use the indexes that leave them out.
export const EMPLOYEES = sql`employees e join users u on u.id = e.user_id and not ${IS_STUDENT}`;

export const EMPLOYEE_COLUMNS = sql`
  e.id, e.user_id, u.name, u.email, u.role, u.branch_id, e.code, e.department, e.designation,
  e.join_date, e.exit_date, u.active_until, e.entered_on, u.first_sign_in_on`;

/** The institution's employees who meet a condition on `employees e` and `users u`. */
export function findEmployees(work: Work, condition: Sql): Promise<Employee[]> {
  return work.db.all(sql`
    select ${EMPLOYEE_COLUMNS} from ${EMPLOYEES}
    where e.institution_id = ${work.institution.id} and ${condition}`);
}

/**
 * An employee within reach; without an id, the user's own record. `lock` makes other changes to
 * this person wait for the transaction.
 */
export async function requireEmployee(
  work: ScopedWork,
  id: string = ownEmployeeId(work),
  { lock = false }: { lock?: boolean } = {},
): Promise<Employee> {
  const [employee] = await findEmployees(
    work,
    sql`e.id = ${id} ${when(lock, sql`for no key update`)}`,
  );
  return scoped(work, 'employee', employee);
}

export function searchTextOf({ name, code, email, department, designation }: Employee): string {
  return searchText(name, code, email, department, designation);
}
