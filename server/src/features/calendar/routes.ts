import { branchRoutes } from '@school-hr/core/contract/branches';
import { holidayRoutes } from '@school-hr/core/contract/holidays';
import { scheduleRoutes } from '@school-hr/core/contract/schedules';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { addBranch, editBranch, listBranches, readBranch } from './branches';
import { addHoliday, editHoliday, listHolidays, removeHoliday } from './holidays';
import { readBranchMonth, readEmployeeMonth, readPostings, readTerms } from './schedules';

export const endpoints: Endpoint[] = [
  endpoint(branchRoutes.list, listBranches),
  endpoint(branchRoutes.add, addBranch),
  endpoint(branchRoutes.get, (work, { id }) => readBranch(work, id)),
  endpoint(branchRoutes.edit, editBranch),
  endpoint(holidayRoutes.list, listHolidays),
  endpoint(holidayRoutes.add, addHoliday),
  endpoint(holidayRoutes.edit, editHoliday),
  endpoint(holidayRoutes.remove, async (work, { id }) => {
    await removeHoliday(work, id);
    return {};
  }),
  endpoint(scheduleRoutes.terms, (work, { id }) => readTerms(work, id)),
  endpoint(scheduleRoutes.branchMonth, (work, { id, month }) => readBranchMonth(work, id, month)),
  endpoint(scheduleRoutes.postings, (work, { id }) => readPostings(work, id)),
  endpoint(scheduleRoutes.employeeMonth, (work, { id, month }) =>
    readEmployeeMonth(work, id, month),
  ),
];
