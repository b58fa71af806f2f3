import type { Reading } from '@school-hr/core/contract/attendance';
import type { Correction, correctionRoutes } from '@school-hr/core/contract/corrections';
import type { InputOf } from '@school-hr/core/contract/route';
import { formatDate, formatDistance } from '@school-hr/core/rules/format';
import { distanceBetween } from '@school-hr/core/rules/geofence';
import { assertMayDecide, loadDeciders } from '../../access/admins';
import { ownEmployeeId, type ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { conflict, invalid } from '../../errors';
import { audit } from '../../work/audit';
import { createOnce } from '../../work/createOnce';
import { notify } from '../../work/notifications';
import type { Work } from '../../work/work';
import { assertTrustworthy } from './checkIn';
import { corrected, readCorrection, requireCorrection } from './correctionList';
import { loadDay, type Day } from './days';
import { lockAttendance, settle } from './settle';

type Request = InputOf<typeof correctionRoutes.request>;
type Ending = Exclude<Correction['state'], 'pending'>;

function assertCorrectable({ today, time }: Work, day: Day, request: Request): void {
  if (day.date > today) {
    throw invalid('date', 'A day that has not come cannot be corrected.');
  }
  if (!day.isEmployed) {
    throw invalid('date', 'You were not employed on that date.');
  }
  for (const field of ['checkInTime', 'checkOutTime'] as const) {
    if (day.date === today && (request[field] ?? '') > time) {
      throw invalid(field, `It is only ${time} now.`);
    }
  }
  const arrival = request.checkInTime ?? day.ruledInTime ?? day.arrival?.time;
  if (arrival && request.checkOutTime && request.checkOutTime <= arrival) {
    throw invalid('checkOutTime', `Must be after your arrival at ${arrival}.`);
  }
}

function distanceOnCampus({ today }: Work, { date, terms }: Day, reading: Reading): number {
  if (date !== today) {
    throw invalid('reading', 'A position can only be sent with today’s correction.');
  }
  assertTrustworthy(reading);
  const distanceM = distanceBetween(reading, terms);
  if (distanceM > terms.radiusM) {
    throw invalid(
      'reading',
      `You are still outside the campus, ${formatDistance(distanceM)} from its centre.`,
    );
  }
  return distanceM;
}

export async function requestCorrection(work: ScopedWork, request: Request): Promise<Correction> {
  const { actor } = work;
  const { date, reason, checkInTime, checkOutTime, reading } = request;
  const employeeId = ownEmployeeId(work);
  const correctionId = await createOnce(work, 'corrections', request.id, async id => {
    const day = await loadDay(work, employeeId, date);
    assertCorrectable(work, day, request);
    const distanceM = reading && distanceOnCampus(work, day, reading);
    await work.db.run(sql`
      insert into corrections (id, institution_id, employee_id, date, reason,
        check_in_time, check_out_time, reading_distance_m, created_at)
      values (${id}, ${work.institution.id}, ${employeeId}, ${date}, ${reason},
        ${checkInTime}, ${checkOutTime}, ${distanceM}, ${work.now})`);
    audit(work, {
      action: 'correction.requested',
      recordId: id,
      subjectId: actor.userId,
      after: { date, reason, checkInTime, checkOutTime, distanceM },
    });
    notify(work, {
      userIds: (await loadDeciders(work))(actor),
      kind: 'correction_requested',
      refId: id,
      text: `${actor.name} asked for a correction on ${formatDate(date)}.`,
    });
  });
  return readCorrection(work, correctionId);
}

/** Of two people who act at once, one ends the correction and the other is told how it ended. */
async function end(
  work: ScopedWork,
  id: string,
  state: Ending,
  comment?: string | null,
): Promise<void> {
  const reviewerId = state === 'cancelled' ? null : work.actor.userId;
  const ended = await work.db.run(sql`
    update corrections set state = ${state}, reviewer_id = ${reviewerId}, comment = ${comment || null},
      decided_at = ${work.now}
    where id = ${id} and state = 'pending'`);
  if (ended === 0) {
    const current = await requireCorrection(work, id);
    throw conflict(
      current.state === 'cancelled'
        ? 'This correction has been withdrawn.'
        : `${current.reviewerName ?? 'An admin'} has already ${current.state} this correction.`,
    );
  }
}

export async function decideCorrection(
  work: ScopedWork,
  state: 'approved' | 'rejected',
  { id, comment, status }: InputOf<typeof correctionRoutes.approve>,
): Promise<Correction> {
  const subject = await requireCorrection(work, id);
  const { employeeId, userId, date } = subject;
  await assertMayDecide(work, [subject], 'correction');
  await lockAttendance(work);
  await end(work, id, state, comment);

  const day = await loadDay(work, employeeId, date);
  const decided =
    state === 'approved'
      ? corrected(day, await readCorrection(work, id), status)
      : { ...day, ruling: day.ruling ?? (day.arrival?.wasOutside ? ('upheld' as const) : null) };
  const [change] = await settle(work, [decided]);
  audit(work, {
    action: `correction.${state}`,
    recordId: id,
    subjectId: userId,
    before: change && { status: day.record?.status },
    after: { date, comment, status: change?.settlement.status },
  });
  notify(work, {
    userIds: [userId],
    kind: 'correction_decided',
    refId: id,
    text: `Your correction for ${formatDate(date)} was ${state}.`,
  });
  return readCorrection(work, id);
}

export async function cancelCorrection(
  work: ScopedWork,
  { id }: { id: string },
): Promise<Correction> {
  const { userId, date } = await requireCorrection(work, id);
  await end(work, id, 'cancelled');
  audit(work, { action: 'correction.cancelled', recordId: id, subjectId: userId, after: { date } });
  return readCorrection(work, id);
}
