import { advanceRoutes } from '@school-hr/core/contract/advances';
import { peopleRoutes } from '@school-hr/core/contract/people';
import { payRuleRoutes } from '@school-hr/core/contract/payRules';
import { paySetupRoutes } from '@school-hr/core/contract/paySetup';
import { defineCommand } from './commands';
import { defineList, defineQuery } from './queries';

export const usePaySettings = defineQuery(paySetupRoutes.settings, 'always');
export const editPaySettings = defineCommand(paySetupRoutes.editSettings);

export const useEmployeePay = defineQuery(paySetupRoutes.employeePay, 'never');
export const reviseSalary = defineCommand(peopleRoutes.reviseSalary);
export const withdrawRevision = defineCommand(paySetupRoutes.removeRevision);
export const useRisePreview = defineQuery(paySetupRoutes.previewGroupRevision, 'never');
export const giveRise = defineCommand(paySetupRoutes.reviseGroup);
export const saveBankDetails = defineCommand(paySetupRoutes.saveBank);
export const removeBankDetails = defineCommand(paySetupRoutes.removeBank);
export const saveOpeningPay = defineCommand(paySetupRoutes.saveOpening);
export const removeOpeningPay = defineCommand(paySetupRoutes.removeOpening);

export const usePayRules = defineList(payRuleRoutes.list, 'never');
export const addPayRule = defineCommand(payRuleRoutes.add);
export const editPayRule = defineCommand(payRuleRoutes.edit);
export const removePayRule = defineCommand(payRuleRoutes.remove);

export const useAdvances = defineList(advanceRoutes.list, 'never');
export const addAdvance = defineCommand(advanceRoutes.add);
export const editAdvance = defineCommand(advanceRoutes.edit);
export const removeAdvance = defineCommand(advanceRoutes.remove);
