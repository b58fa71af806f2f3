import { conflict } from '../../errors';
import type { Feature } from '../../feature';
import { applyDueTransfers } from './postings';
import { endpoints } from './routes';

export { addPeople, assertExitFollowsJoining, findUnlistedAdmins, type NewPerson } from './add';
export { everyPerson } from './directory';
export { editPeople, type PersonEdit } from './edit';
export { EMPLOYEES, findEmployees, requireEmployee, type Employee } from './employees';
export {
  employeeDeleting,
  employeesAdded,
  employmentChanged,
  salaryChanged,
  salaryCorrecting,
} from './events';
export { postingsOf } from './postings';
export { deleteUsers } from './remove';
export { assertMayChange } from './rights';
export { reviseSalaries, salariesOf, type Salary } from './salaries';

export const people: Feature = {
  endpoints,
  dailyJobs: [applyDueTransfers],
  constraints: { employees_code_key: conflict('Another employee has that code.', 'code') },
};
