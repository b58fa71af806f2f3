import type { LeaveRequest } from '@school-hr/core/contract/leave';
import { assertMayDecide } from '../../access/admins';
import type { ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { conflict, forbidden } from '../../errors';
import { audit } from '../../work/audit';
import { notify } from '../../work/notifications';
import { recount } from './recount';
import { inWords, lockRequest, readRequest } from './requests';
import { decideChange, dropChange } from './withdraw';

export async function decideRequest(
  work: ScopedWork,
  state: 'approved' | 'rejected',
  input: { id: string; comment?: string | null },
): Promise<LeaveRequest> {
  const { id } = input;
  const comment = input.comment || null;
  const { request, employee } = await lockRequest(work, id);
  await assertMayDecide(work, [employee], 'leave');

  if (request.change?.state === 'pending') {
    await decideChange(work, employee, request, { ...request.change, state, comment });
    return readRequest(work, id);
  }
  if (request.state !== 'pending') {
    throw conflict(`This request has already been ${request.state}.`);
  }
  await work.db.run(sql`
    update leave_requests set state = ${state}, reviewer_id = ${work.actor.userId}, comment = ${comment}
    where id = ${id}`);
  if (state === 'approved') {
    await recount(work, [employee], [{ ...request, state }]);
  }
  audit(work, {
    action: `leave.${state}`,
    recordId: id,
    subjectId: employee.userId,
    before: { state: request.state },
    after: { state, comment },
  });
  notify(work, {
    userIds: [employee.userId],
    kind: 'leave_decided',
    refId: id,
    text: `Your ${inWords(request)} was ${state}.`,
  });
  return readRequest(work, id);
}

export async function cancelRequest(work: ScopedWork, id: string): Promise<LeaveRequest> {
  const { request } = await lockRequest(work, id);
  if (request.userId !== work.actor.userId) {
    throw forbidden('Only the person who asked can cancel a request. Reject it instead.');
  }
  if (request.change?.state === 'pending') {
    await dropChange(work, request);
  } else if (request.state === 'pending') {
    await work.db.run(sql`update leave_requests set state = 'cancelled' where id = ${id}`);
    audit(work, { action: 'leave.cancelled', recordId: id, subjectId: request.userId });
  } else {
    const advice = request.state === 'approved' ? ' Ask to withdraw it instead.' : '';
    throw conflict(`This request has already been ${request.state}.${advice}`);
  }
  return readRequest(work, id);
}
