import type { LeaveRequest } from '@school-hr/core/contract/leave';
import type { BadgeLook } from '../common/Badge';

/** For leave requests and corrections alike. */
export const STATE_LOOKS: Record<LeaveRequest['state'], Required<BadgeLook>> = {
  pending: { label: 'Pending', tone: 'amber', icon: 'hourglass-outline' },
  approved: { label: 'Approved', tone: 'emerald', icon: 'checkmark' },
  rejected: { label: 'Rejected', tone: 'red', icon: 'close' },
  cancelled: { label: 'Cancelled', tone: 'grey', icon: 'arrow-undo-outline' },
};

export const WITHDRAWN: BadgeLook = { ...STATE_LOOKS.cancelled, label: 'Withdrawn' };
