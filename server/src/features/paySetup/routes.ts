import { advanceRoutes } from '@school-hr/core/contract/advances';
import { payRuleRoutes } from '@school-hr/core/contract/payRules';
import { paySetupRoutes } from '@school-hr/core/contract/paySetup';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { requireEmployee } from '../people';
import { addAdvance, editAdvance, listAdvances, removeAdvance } from './advances';
import { readMaskedAccount, removeBankDetails, saveBankDetails } from './bank';
import { readEmployeePay } from './employeePay';
import { openingPayOf, removeOpeningPay, setOpeningPay } from './opening';
import { editPayPolicy, loadPayPolicy } from './policy';
import { giveRise, planRise, withdrawRevision } from './revisions';
import { listRules } from './ruleBook';
import { addRule, editRule, removeRule } from './rules';

const done = (): Record<string, never> => ({});

export const endpoints: Endpoint[] = [
  endpoint(paySetupRoutes.settings, loadPayPolicy),
  endpoint(paySetupRoutes.editSettings, editPayPolicy),
  endpoint(paySetupRoutes.employeePay, (work, { id }) => readEmployeePay(work, id)),
  endpoint(paySetupRoutes.removeRevision, (work, { id, from }) =>
    withdrawRevision(work, id, from).then(done),
  ),
  endpoint(paySetupRoutes.previewGroupRevision, (work, rise) =>
    planRise(work, rise).then(plan => plan.summary),
  ),
  endpoint(paySetupRoutes.reviseGroup, giveRise),
  endpoint(paySetupRoutes.saveBank, async (work, { id, ...details }) => {
    const employee = await requireEmployee(work, id, { lock: true });
    await saveBankDetails(work, [{ employee, details }]);
    return readMaskedAccount(work, id);
  }),
  endpoint(paySetupRoutes.removeBank, (work, { id }) => removeBankDetails(work, id).then(done)),
  endpoint(paySetupRoutes.saveOpening, async (work, { id, ...pay }) => {
    const employee = await requireEmployee(work, id, { lock: true });
    await setOpeningPay(work, [{ employee, pay }]);
    return (await openingPayOf(work, [id])).get(id) ?? null;
  }),
  endpoint(paySetupRoutes.removeOpening, (work, { id }) => removeOpeningPay(work, id).then(done)),

  endpoint(payRuleRoutes.list, listRules),
  endpoint(payRuleRoutes.add, addRule),
  endpoint(payRuleRoutes.edit, editRule),
  endpoint(payRuleRoutes.remove, (work, { id }) => removeRule(work, id).then(done)),

  endpoint(advanceRoutes.list, listAdvances),
  endpoint(advanceRoutes.add, addAdvance),
  endpoint(advanceRoutes.edit, editAdvance),
  endpoint(advanceRoutes.remove, (work, { id }) => removeAdvance(work, id).then(done)),
];
