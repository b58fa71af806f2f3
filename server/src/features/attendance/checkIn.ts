import { randomUUID } from 'node:crypto';
import type { Attempt, AttendanceRecord, Reading } from '@school-hr/core/contract/attendance';
import { judgeCheckIn } from '@school-hr/core/rules/checkIn';
import { judgeDay } from '@school-hr/core/rules/dayStatus';
import { distanceBetween, readingFault } from '@school-hr/core/rules/geofence';
import { ownEmployeeId, type ScopedWork } from '../../access/scope';
import { sql, type Sql } from '../../db/sql';
import { conflict, Refusal } from '../../errors';
import { withAudit } from '../../work/audit';
import { assumeOrdinaryDay, loadDay, type Day } from './days';
import { presentRecord, RECORD_COLUMNS, type RecordRow } from './records';

const READING_FAULTS = {
  weak: 'Weak location, retry',
  mocked: 'This position comes from a mock location app. Switch it off and retry.',
};

export function assertTrustworthy(reading: Reading): void {
  const fault = readingFault(reading);
  if (fault) {
    throw new Refusal(422, `${fault}_location`, READING_FAULTS[fault]);
  }
}

/** One write, under no lock. Nothing is written unless the day is still as given. */
async function writeCheckIn(
  work: ScopedWork,
  attempt: Attempt,
  { day, isSo = sql`true` }: { day: Day; isSo?: Sql },
): Promise<RecordRow | undefined> {
  const { employeeId, record } = day;
  if (record?.checkIn) {
    if (record.inAttemptId !== attempt.id) {
      throw conflict('You have already checked in today.');
    }
    return record;
  }

  const attemptId = attempt.id ?? randomUUID();
  const distanceM = distanceBetween(attempt, day.terms);
  const judged = judgeCheckIn(work.time, distanceM, day);
  const arrival = { time: work.time, wasOutside: judged === 'outside' };
  const { status, atStake } = judgeDay({ ...day, arrival });
  const columns = sql`status, held, judged_status, check_in, in_attempt_id,
    in_lat, in_lng, in_accuracy_m, in_device_time, distance_m`;
  const values = sql`${status}, false, ${judged}, ${work.now}, ${attemptId},
    ${attempt.lat}, ${attempt.lng}, ${attempt.accuracyM}, ${attempt.deviceTime}, ${distanceM}`;
  // Leave or an admin may have made the day's record before the person arrived.
  const write = record
    ? sql`update attendance a set (${columns}) = (${values})
        where id = ${record.id} and check_in is null
          and at_stake = ${record.atStake} and ruling is not distinct from ${record.ruling}`
    : sql`insert into attendance as a
          (id, institution_id, employee_id, date, branch_id, leave_days, at_stake, ${columns})
        select ${attemptId}, ${work.institution.id}, ${employeeId}, ${work.today}, ${day.branchId},
          ${day.leaveDays}, ${atStake}, ${values}
        where ${isSo} on conflict do nothing`;
  return work.db.first<RecordRow>(
    withAudit(work, sql`${write} returning ${RECORD_COLUMNS}`, {
      action: 'attendance.checked_in',
      recordId: record?.id ?? attemptId,
      subjectId: work.actor.userId,
      after: { status, distanceM },
    }),
  );
}

export async function checkIn(work: ScopedWork, attempt: Attempt): Promise<AttendanceRecord> {
  assertTrustworthy(attempt);
  const employeeId = ownEmployeeId(work);
  const { userId, branchId } = work.actor;
  const ordinary = branchId && (await assumeOrdinaryDay(work, { employeeId, userId, branchId }));
  let record = ordinary ? await writeCheckIn(work, attempt, ordinary) : undefined;
  // Read again if leave or an admin changed the day between the read and the write.
  for (let reads = 0; !record && reads < 2; reads++) {
    const day = await loadDay(work, employeeId, work.today);
    record = await writeCheckIn(work, attempt, { day });
  }
  if (!record) {
    throw conflict('That id belongs to another check-in.');
  }
  return presentRecord(work, record);
}

export async function checkOut(work: ScopedWork, attempt: Attempt): Promise<AttendanceRecord> {
  const employeeId = ownEmployeeId(work);
  assertTrustworthy(attempt);
  const { record, terms } = await loadDay(work, employeeId, work.today);
  if (!record?.checkIn) {
    throw conflict('Check in before you check out.');
  }
  if (record.checkOut) {
    if (record.outAttemptId !== attempt.id) {
      throw conflict('You have already checked out today.');
    }
    return presentRecord(work, record);
  }

  const distanceM = distanceBetween(attempt, terms);
  const update = sql`
    update attendance a
    set check_out = ${work.now}, out_attempt_id = ${attempt.id}, out_distance_m = ${distanceM}
    where id = ${record.id} and check_out is null
    returning ${RECORD_COLUMNS}`;
  const written = await work.db.first<RecordRow>(
    withAudit(work, update, {
      action: 'attendance.checked_out',
      recordId: record.id,
      subjectId: work.actor.userId,
      after: { distanceM },
    }),
  );
  return written ? presentRecord(work, written) : checkOut(work, attempt);
}
