import { scheduleRoutes } from '@school-hr/core/contract/schedules';
import { defineQuery } from './queries';

export const useBranchTerms = defineQuery(scheduleRoutes.terms, 'always');
export const useBranchMonth = defineQuery(scheduleRoutes.branchMonth, 'always');
export const usePostings = defineQuery(scheduleRoutes.postings, 'always');
export const useEmployeeMonth = defineQuery(scheduleRoutes.employeeMonth, 'always');
