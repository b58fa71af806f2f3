import { randomUUID } from 'node:crypto';
import type { Attempt, AttendanceRecord, Reading } from '@school-hr/core/contract/attendance';
import { judgeCheckIn } from '@school-hr/core/rules/checkIn';
import { distanceBetween, readingFault } from '@school-hr/core/rules/geofence';
import { ownEmployeeId, type ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { conflict, Refusal } from '../../errors';
import { withAudit } from '../../work/audit';
import { planDay } from './dayPlan';
import { findRecord, presentRecord, RECORD_COLUMNS, type RecordRow } from './records';

const READING_FAULTS = {
  weak: 'Weak location, retry',
  mocked: 'This position comes from a mock location app. Switch it off and retry.',
};

function assertTrustworthy(reading: Reading): void {
  const fault = readingFault(reading);
  if (fault) {
    throw new Refusal(422, `${fault}_location`, READING_FAULTS[fault]);
  }
}

export async function checkIn(work: ScopedWork, attempt: Attempt): Promise<AttendanceRecord> {
  const employeeId = ownEmployeeId(work);
  assertTrustworthy(attempt);
  const plan = await planDay(work, employeeId, work.today);
  const distanceM = distanceBetween(attempt, plan.terms);
  const judged = judgeCheckIn(work.time, distanceM, plan);
  const status = plan.onLeave ? 'on_leave' : judged;
  const id = attempt.id ?? randomUUID();

  const insert = sql`
    insert into attendance (id, institution_id, employee_id, date, status, judged_status, check_in,
      in_lat, in_lng, in_accuracy_m, in_device_time, distance_m)
    values (${id}, ${work.institution.id}, ${employeeId}, ${work.today}, ${status}, ${judged}, ${work.now},
      ${attempt.lat}, ${attempt.lng}, ${attempt.accuracyM}, ${attempt.deviceTime}, ${distanceM})
    on conflict do nothing
    returning ${RECORD_COLUMNS}`;
  const entry = {
    action: 'attendance.checked_in',
    recordId: id,
    subjectId: work.actor.userId,
    after: { status, distanceM },
  };
  const row =
    (await work.db.first<RecordRow>(withAudit(work, insert, entry))) ??
    (await findRecord(work, employeeId, work.today));
  if (row?.id !== id) {
    throw conflict('You have already checked in today.');
  }
  return presentRecord(work, row);
}

export async function checkOut(work: ScopedWork, attempt: Attempt): Promise<AttendanceRecord> {
  const employeeId = ownEmployeeId(work);
  assertTrustworthy(attempt);
  const record = await findRecord(work, employeeId, work.today);
  if (!record?.checkIn) {
    throw conflict('Check in before you check out.');
  }
  const { terms } = await planDay(work, employeeId, work.today);
  const distanceM = distanceBetween(attempt, terms);
  const attemptId = attempt.id ?? randomUUID();

  const update = sql`
    update attendance set check_out = ${work.now}, out_attempt_id = ${attemptId}, out_distance_m = ${distanceM}
    where id = ${record.id} and check_out is null
    returning ${RECORD_COLUMNS}`;
  const entry = {
    action: 'attendance.checked_out',
    recordId: record.id,
    subjectId: work.actor.userId,
    after: { distanceM },
  };
  const row =
    (await work.db.first<RecordRow>(withAudit(work, update, entry))) ??
    (await findRecord(work, employeeId, work.today));
  if (row?.outAttemptId !== attemptId) {
    throw conflict('You have already checked out today.');
  }
  return presentRecord(work, row);
}
