import { useApprovalCounts } from '../services/approvals';
import type { ScreenName } from './screens';

/** How many things wait for the user behind each tab. */
export function useWaitingCounts(): Partial<Record<ScreenName, number>> {
  return { Approvals: useApprovalCounts()?.all };
}
