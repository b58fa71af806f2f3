import { approvalRoutes, type ApprovalCounts } from '@school-hr/core/contract/approvals';
import { useReach } from '../store/profile';
import { defineList, defineQuery, skipToken } from './queries';

export const useApprovals = defineList(approvalRoutes.list, 'always');

const useFirstApproval = defineQuery(approvalRoutes.list, 'always');

/** Nothing while it loads, and for a user who approves nothing. */
export function useApprovalCounts(
  branchId?: string,
): (ApprovalCounts & { all: number }) | undefined {
  const isApprover = useReach('leave.manage');
  const counts = useFirstApproval(isApprover ? { branchId, limit: 1 } : skipToken).data?.counts;
  return counts && { ...counts, all: counts.leave + counts.correction };
}
