import type { LeaveRequest, leaveRoutes } from '@school-hr/core/contract/leave';
import type { InputOf } from '@school-hr/core/contract/route';
import { formatDate } from '@school-hr/core/rules/format';
import { assertMayDecide, loadDeciders } from '../../access/admins';
import type { ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { conflict, invalid } from '../../errors';
import { audit, edited } from '../../work/audit';
import { notify } from '../../work/notifications';
import type { Work } from '../../work/work';
import type { Employee } from '../people';
import { holdingsOf, recount } from './recount';
import { inWords, lockRequest, readRequest, type RequestRow } from './requests';

type Change = NonNullable<LeaveRequest['change']>;

async function storeChange(work: Work, id: string, change: Change | null): Promise<void> {
  await work.db.run(sql`
    update leave_requests set change_state = ${change?.state}, change_end = ${change?.end},
      change_reason = ${change?.reason}, change_comment = ${change?.comment},
      change_asked_at = ${change?.state === 'pending' ? work.now : null}
    where id = ${id}`);
}

export async function dropChange(work: Work, { id, userId }: RequestRow): Promise<void> {
  await storeChange(work, id, null);
  audit(work, { action: 'leave_change.cancelled', recordId: id, subjectId: userId });
}

/** Records an approver's answer and, if it is yes, gives the days back. */
export async function decideChange(
  work: Work,
  employee: Employee,
  request: RequestRow,
  change: Change,
): Promise<void> {
  const { id, userId } = request;
  const { end, reason, comment } = change;
  const about = { recordId: id, subjectId: userId };
  const tell = (text: string): void =>
    notify(work, { userIds: [userId], kind: 'leave_decided', refId: id, text });
  await storeChange(work, id, change);

  if (change.state === 'rejected') {
    audit(work, { ...about, action: 'leave_change.rejected', after: { comment } });
    tell(`Your request to ${end ? 'shorten' : 'withdraw'} your ${inWords(request)} was rejected.`);
    return;
  }
  const cut: Partial<RequestRow> = end ? { end } : { state: 'cancelled' };
  const after = { ...request, ...cut };
  const held = await holdingsOf(work, [request]);
  await work.db.run(
    sql`update leave_requests set state = ${after.state}, ends_on = ${after.end} where id = ${id}`,
  );
  await recount(work, [employee], [after], { held, note: end ? 'Shortened' : 'Withdrawn' });
  audit(work, {
    ...about,
    action: end ? 'leave.shortened' : 'leave.withdrawn',
    before: edited(request, cut).before,
    after: { ...cut, reason },
  });
  tell(`Your ${inWords(request)} ${end ? `now ends on ${formatDate(end)}` : 'was withdrawn'}.`);
}

export async function withdrawLeave(
  work: ScopedWork,
  { id, end = null, reason }: InputOf<typeof leaveRoutes.withdraw>,
): Promise<LeaveRequest> {
  const { request, employee } = await lockRequest(work, id);
  const isOwn = employee.userId === work.actor.userId;
  if (!isOwn) {
    await assertMayDecide(work, [employee], 'leave');
  }
  if (request.state !== 'approved') {
    throw conflict('Only approved leave can be withdrawn or shortened.');
  }
  if (request.change?.state === 'pending') {
    throw conflict('A change to this leave is already waiting for a decision.');
  }
  if (end && (end < request.start || end >= request.end)) {
    throw invalid('end', `Choose a day of this leave before ${formatDate(request.end)}.`);
  }

  const change = { end, reason, comment: null };
  if (isOwn) {
    await storeChange(work, id, { ...change, state: 'pending' });
    audit(work, {
      action: 'leave_change.requested',
      recordId: id,
      subjectId: employee.userId,
      after: { end, reason },
    });
    notify(work, {
      userIds: (await loadDeciders(work))(employee),
      kind: 'leave_requested',
      refId: id,
      text: `${employee.name} asked to ${end ? 'shorten' : 'withdraw'} their ${inWords(request)}.`,
    });
  } else {
    await decideChange(work, employee, request, { ...change, state: 'approved' });
  }
  return readRequest(work, id);
}
