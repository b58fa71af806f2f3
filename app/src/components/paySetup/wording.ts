import type { RuleKind } from '@school-hr/core/rules/payroll/payRules';
import type { BadgeLook } from '../common/Badge';

export const ARREARS_HINT = 'Any difference for finalized months is settled in the next run.';

export const RULE_LOOKS: Record<RuleKind, Required<BadgeLook>> = {
  allowance: { label: 'Allowance', tone: 'emerald', icon: 'add' },
  deduction: { label: 'Deduction', tone: 'red', icon: 'remove' },
  employer: { label: 'Employer pays', tone: 'grey', icon: 'business-outline' },
};
