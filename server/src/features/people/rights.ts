import type { Person, PersonInFull } from '@school-hr/core/contract/people';
import type { Posting } from '@school-hr/core/rules/calendar';
import { assertMayDecide, assertMayManageAccount, mayManageAccount } from '../../access/admins';
import { loadMayDecide } from '../../access/mayDecide';
import type { ScopedWork } from '../../access/scope';
import type { Employee } from './employees';

type EmployeeChange = Partial<Employee & Posting & Pick<Person, 'grossMonthly' | 'status'>>;
type Fields = readonly (keyof EmployeeChange)[];

export const TENURE_FIELDS = ['joinDate', 'exitDate', 'activeUntil'] as const;
const ACCOUNT_FIELDS: Fields = ['role', 'email', 'status', 'exitDate', 'activeUntil', 'branchId'];
const MATTERS: Record<string, Fields> = {
  'join or exit date': TENURE_FIELDS,
  'branch, hours or exemption from check-in': ['branchId', 'week', 'workStart', 'checkInRequired'],
  salary: ['grossMonthly'],
};

export async function withRights(work: ScopedWork, person: Person): Promise<PersonInFull> {
  const decides = await loadMayDecide(work);
  return {
    ...person,
    mayDecide: decides(person),
    mayManageAccount: mayManageAccount(work, person.role),
  };
}

/** Refuses a change to an employee within reach that is not this user's to make. */
export async function assertMayChange(
  work: ScopedWork,
  employee: Employee,
  change: EmployeeChange,
): Promise<void> {
  const touches = (fields: Fields): boolean => fields.some(field => field in change);
  if (touches(ACCOUNT_FIELDS)) {
    assertMayManageAccount(work, employee.role, change.role ?? employee.role);
  }
  for (const [matter, fields] of Object.entries(MATTERS)) {
    if (touches(fields)) {
      await assertMayDecide(work, [employee], matter);
    }
  }
}
