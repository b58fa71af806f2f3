import type { PayrollRun, RunState } from '@school-hr/core/contract/payroll';
import type { BadgeLook } from '../common/Badge';

export const RUN_LOOKS: Record<RunState, Required<BadgeLook>> = {
  draft: { label: 'Draft', tone: 'amber', icon: 'create-outline' },
  finalized: { label: 'Finalized', tone: 'blue', icon: 'lock-closed-outline' },
  published: { label: 'Published', tone: 'emerald', icon: 'checkmark-done' },
};

export const scopeOf = (run: PayrollRun): string =>
  run.branchName ?? (run.canManage ? 'All branches' : 'Your branch');
