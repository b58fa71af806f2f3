import type { Approval } from '@school-hr/core/contract/approvals';
import type { Correction } from '@school-hr/core/contract/corrections';
import type { LeaveRequest } from '@school-hr/core/contract/leave';
import { formatDayMonth, formatDays, plural } from '@school-hr/core/rules/format';
import type { BadgeLook } from '../common/Badge';

const ASKS: Record<Approval['ask'], Required<BadgeLook>> = {
  leave: { label: 'Leave', tone: 'blue', icon: 'airplane' },
  withdraw: { label: 'Withdraw leave', tone: 'orange', icon: 'arrow-undo' },
  shorten: { label: 'Shorten leave', tone: 'orange', icon: 'cut' },
  correct: { label: 'Correction', tone: 'amber', icon: 'create' },
};

export function askLook({ ask, typeName }: Approval): Required<BadgeLook> {
  return ask === 'leave' && typeName ? { ...ASKS.leave, label: typeName } : ASKS[ask];
}

export function describeDates({ start, end, days, newEnd }: Approval): string {
  const dates = formatDays(start, end);
  if (newEnd) {
    return `${dates}, to end on ${formatDayMonth(newEnd)}`;
  }
  return days === null ? dates : `${dates} · ${plural(days, 'day')}`;
}

export function whyNotDecidable(request: LeaveRequest | Correction): string {
  const change = 'change' in request ? request.change : null;
  const { state } = change ?? request;
  if (state === 'pending') {
    return 'You cannot decide this request. It waits for an Admin.';
  }
  if (state === 'cancelled') {
    return 'This request was cancelled.';
  }
  return change
    ? `The change to this leave has already been ${state}.`
    : `${request.reviewerName ?? 'An admin'} has already ${state} this request.`;
}
