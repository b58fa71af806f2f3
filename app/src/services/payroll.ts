import { payrollRoutes } from '@school-hr/core/contract/payrollRuns';
import { defineCommand } from './commands';
import { defineList, defineQuery } from './queries';

export const useRuns = defineList(payrollRoutes.list, 'never');
export const useRun = defineQuery(payrollRoutes.get, 'never');
export const useRunReview = defineQuery(payrollRoutes.review, 'never');
export const useLooseEnds = defineQuery(payrollRoutes.looseEnds, 'never');
export const useRunPayslips = defineList(payrollRoutes.payslips, 'never');

export const generateDraft = defineCommand(payrollRoutes.generate);
export const recalculateDraft = defineCommand(payrollRoutes.recalculate);
export const discardDraft = defineCommand(payrollRoutes.discard);
export const finalizeRun = defineCommand(payrollRoutes.finalize);
export const publishRun = defineCommand(payrollRoutes.publish);
export const payOpenItems = defineCommand(payrollRoutes.payOpenItems);
export const decideMissedMonths = defineCommand(payrollRoutes.decideMissedMonths);
export const settleDebt = defineCommand(payrollRoutes.settleDebt);
export const editPayslip = defineCommand(payrollRoutes.editPayslip);
