import type { LeaveRequest, leaveRoutes } from '@school-hr/core/contract/leave';
import type { InputOf, ReplyOf } from '@school-hr/core/contract/route';
import { plural } from '@school-hr/core/rules/format';
import { charge, unpaidDays } from '@school-hr/core/rules/leave/charging';
import { totalDays } from '@school-hr/core/rules/leave/ledger';
import { assertMayDecide, loadDeciders } from '../../access/admins';
import type { ScopedWork } from '../../access/scope';
import { rowsOf, sql } from '../../db/sql';
import { conflict, invalid, type Refusal } from '../../errors';
import { audit } from '../../work/audit';
import { createOnce } from '../../work/createOnce';
import { notify } from '../../work/notifications';
import type { Work } from '../../work/work';
import { holdCalendar } from '../calendar';
import { requireEmployee, type Employee } from '../people';
import { openBooks } from './books';
import { effectOf, type Case } from './effect';
import { requireType } from './policy';
import { recount } from './recount';
import { BOOKING_COLUMNS, inWords, readRequest, standsBetween, type Booking } from './requests';

type Plan = InputOf<typeof leaveRoutes.preview>;

export type NewRequest = Booking &
  Pick<LeaveRequest, 'reason' | 'reviewerId' | 'comment' | 'createdAt'>;

export async function insertRequests(work: Work, requests: readonly NewRequest[]): Promise<void> {
  await work.db.run(sql`
    insert into leave_requests (institution_id, id, employee_id, type_id, starts_on, ends_on, half,
      state, days, unpaid_days, reason, reviewer_id, comment, created_at)
    select ${work.institution.id}, given.*
    from ${rowsOf(requests, { id: 'uuid', employeeId: 'uuid', typeId: 'uuid', start: 'date', end: 'date', half: 'text', state: 'text', days: 'numeric', unpaidDays: 'numeric', reason: 'text', reviewerId: 'uuid', comment: 'text', createdAt: 'timestamptz' })}`);
}

export function announceRequest(
  work: Work,
  userIds: readonly string[],
  employee: Employee,
  request: Booking,
): void {
  const text = `${employee.name} requested ${plural(request.days, 'day')} of ${inWords(request)}.`;
  notify(work, { userIds, kind: 'leave_requested', refId: request.id, text });
}

async function obstacleTo(
  work: Work,
  { books, employee, type, span }: Case,
): Promise<Refusal | null> {
  const clash = await work.db.first<Booking>(sql`
    select ${BOOKING_COLUMNS} from leave_requests r
    where r.employee_id = ${employee.id} and ${standsBetween(span.start, span.end)}
      and (r.half <> ${span.half}) is not true`);
  if (clash) {
    return conflict(`These dates overlap the ${clash.state} ${inWords(clash)}.`);
  }
  if (type.archived) {
    return invalid('typeId', `${type.name} is no longer offered. Choose another type.`);
  }
  const dates = books.datesOf(employee, type, span);
  if (totalDays(dates) > 0) {
    return null;
  }
  const causes = new Set(dates.map(({ off }) => off ?? 'Work ends at midday'));
  return invalid('start', `There is no working day in these dates (${[...causes].join(', ')}).`);
}

async function caseOf(work: Work, employee: Employee, plan: Plan): Promise<Case> {
  const { typeId, start, end, halfDay, half = 'first' } = plan;
  return {
    employee,
    span: { start, end, half: halfDay ? half : null },
    type: await requireType(work, typeId),
    books: await openBooks(work, [employee]),
  };
}

export async function previewLeave(
  work: ScopedWork,
  plan: Plan,
): Promise<ReplyOf<typeof leaveRoutes.preview>> {
  const asked = await caseOf(work, await requireEmployee(work, plan.employeeId), plan);
  const obstacle = await obstacleTo(work, asked);
  return { ...(await effectOf(work, asked)), obstacle: obstacle?.message ?? null };
}

async function addRequest(
  work: ScopedWork,
  id: string,
  { reason, ...plan }: InputOf<typeof leaveRoutes.apply>,
): Promise<void> {
  const { actor } = work;
  await holdCalendar(work);
  const employee = await requireEmployee(work, plan.employeeId, { lock: true });
  const isOwn = employee.userId === actor.userId;
  if (!isOwn) {
    await assertMayDecide(work, [employee], 'leave');
  }
  const asked = await caseOf(work, employee, plan);
  const obstacle = await obstacleTo(work, asked);
  if (obstacle) {
    throw obstacle;
  }

  const { books, type, span } = asked;
  const dates = books.datesOf(employee, type, span);
  const days = totalDays(dates);
  const request: NewRequest = {
    ...span,
    id,
    employeeId: employee.id,
    typeId: type.id,
    state: isOwn ? 'pending' : 'approved',
    days,
    unpaidDays: unpaidDays(charge(books.accountOf(employee, type), dates).charges),
    reason,
    reviewerId: isOwn ? null : actor.userId,
    comment: null,
    createdAt: work.now.toISOString(),
  };
  await insertRequests(work, [request]);
  audit(work, {
    action: isOwn ? 'leave.requested' : 'leave.entered',
    recordId: id,
    subjectId: employee.userId,
    after: { ...span, type: type.name, days },
  });

  if (isOwn) {
    announceRequest(work, (await loadDeciders(work))(employee), employee, request);
  } else {
    await recount(work, [employee], [request]);
    notify(work, {
      userIds: [employee.userId],
      kind: 'leave_decided',
      refId: id,
      text: `${actor.name} entered your ${inWords(span)}.`,
    });
  }
}

export async function applyForLeave(
  work: ScopedWork,
  input: InputOf<typeof leaveRoutes.apply>,
): Promise<LeaveRequest> {
  const id = await createOnce(work, 'leave_requests', input.id, newId =>
    addRequest(work, newId, input),
  );
  return readRequest(work, id);
}
