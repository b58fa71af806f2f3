import type { LeaveEffect, LeaveRequest } from '@school-hr/core/contract/leave';
import type { LeaveBalance } from '@school-hr/core/contract/leaveBalances';
import { formatRange, plural } from '@school-hr/core/rules/format';
import { groupBy } from '@school-hr/core/rules/grouping';
import type { Span } from '@school-hr/core/rules/leave/counting';
import { STATE_LOOKS, WITHDRAWN } from '../approvals/states';
import type { BadgeLook } from '../common/Badge';

export function lookOf({ state, change }: LeaveRequest): BadgeLook {
  if (change?.state === 'pending') {
    return { ...STATE_LOOKS.pending, label: change.end ? 'Asked to shorten' : 'Asked to withdraw' };
  }
  return state === 'cancelled' && change ? WITHDRAWN : STATE_LOOKS[state];
}

/** "3 taken · 2 pending" */
export function describeUse({ paid, taken, pending }: LeaveBalance): string {
  return (paid ? `${taken} taken` : 'Without pay') + (pending > 0 ? ` · ${pending} pending` : '');
}

export function describeSpan({ start, end, half }: Span): string {
  return formatRange(start, end) + (half ? `, ${half} half` : '');
}

/** "3 days: Weekly off (2), Republic Day", or null if no day is skipped. */
export function describeSkipped({ dates }: LeaveEffect): string | null {
  const skipped = dates.filter(({ off, unpaid }) => off && !unpaid);
  const causes = [...groupBy(skipped, ({ off }) => off)].map(([off, { length }]) =>
    length > 1 && length < skipped.length ? `${off} (${length})` : off,
  );
  return skipped.length > 0 ? `${plural(skipped.length, 'day')}: ${causes.join(', ')}` : null;
}

/** "2 days: 15 Feb – 16 Feb 2027", or null if every day is paid. */
export function describeUnpaid({ dates, unpaidDays }: LeaveEffect): string | null {
  const runs: { start: string; end: string }[] = [];
  let run: (typeof runs)[number] | undefined;
  for (const { date, paid, unpaid } of dates) {
    run = paid ? undefined : run;
    if (unpaid && run) {
      run.end = date;
    } else if (unpaid) {
      runs.push((run = { start: date, end: date }));
    }
  }
  const when = runs.map(({ start, end }) => formatRange(start, end)).join(', ');
  return when ? `${plural(unpaidDays, 'day')}: ${when}` : null;
}
