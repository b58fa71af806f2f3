import { conflict } from '../../errors';
import type { Feature } from '../../feature';
import { endpoints } from './routes';

export { bankChangedSince, bankDetailsOf, saveBankDetails } from './bank';
export { draftInputsChanged, payRuleDeleted, paySetupChanged, salarySplitChanged } from './events';
export { openingPayOf, setOpeningPay } from './opening';
export { loadPayPolicy } from './policy';
export { openAdvancesOf, recordRecoveries, STILL_OWED } from './recoveries';
export { loadPayRules } from './ruleBook';

export const paySetup: Feature = {
  endpoints,
  constraints: {
    recovery_within_advance: conflict('More than that has already been recovered.', 'amount'),
  },
};
