import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newSchool, readingAt, server } from '../../../test/harness';
import { sql } from '../../db/sql';

async function teacherAt(time, options = {}) {
  const school = await newSchool(options);
  const teacher = await school.hire();
  school.setClock(time);
  const attempt = (fields = {}, way = 'in') =>
    teacher.try.post(`/attendance/check-${way}`, readingAt(50, fields));
  return { school, teacher, attempt };
}

test.each([
  ['2027-02-01 09:10:59', { lat: 24 }, 'present', 0],
  ['2027-02-01 09:11:00', { lat: 24 }, 'late', 0],
  ['2027-02-01 09:00', { lat: 24.0018 }, 'present', 200],
  ['2027-02-01 09:00', { lat: 24.00181 }, 'outside', 201],
  ['2027-02-06 09:30', { lat: 24 }, 'late', 0],
])('at %s from %o is %s at %i m', async (time, place, status, distanceM) => {
  const { attempt } = await teacherAt(time);
  expect((await attempt(place)).body).toMatchObject({ status, distanceM });
});

test.each([
  ['2027-03-26T08:15:00Z', 'present'],
  ['2027-03-29T08:15:00Z', 'late'],
])('in London, %s is %s', async (instant, status) => {
  const { attempt } = await teacherAt('2027-03-01', { timezone: 'Europe/London' });
  server.setClock(instant);
  expect((await attempt()).body.status).toBe(status);
});

test('the phone’s clock decides nothing', async () => {
  const { attempt } = await teacherAt('2027-02-01 09:25');
  const { body } = await attempt({ deviceTime: '2027-02-01T08:55:00+05:30' });
  expect(body).toMatchObject({ status: 'late', checkInTime: '09:25' });
});

test.each([
  [{ accuracyM: 101 }, 'weak_location'],
  [{ mocked: true }, 'mocked_location'],
])('%o is refused and makes no record', async (fields, code) => {
  const { attempt, teacher } = await teacherAt('2027-02-01 09:00');
  expect(await attempt(fields)).toMatchObject({ status: 422, body: { code } });
  expect((await teacher.get('/attendance/today')).record).toBeNull();
});

test('a retry returns the first result, and any other second check-in is refused', async () => {
  const { attempt, school } = await teacherAt('2027-02-01 09:10');
  const id = randomUUID();
  const first = await attempt({ id });
  school.setClock('2027-02-01 09:12');
  expect((await attempt({ id })).body).toEqual(first.body);
  expect((await attempt()).status).toBe(409);
});

test('yesterday’s id cannot make today’s record', async () => {
  const { attempt, school } = await teacherAt('2027-02-01 09:00');
  const { id } = (await attempt()).body;
  school.setClock('2027-02-02 09:00');
  expect((await attempt({ id })).status).toBe(409);
});

test('twenty check-ins at once make one record and one audit row', async () => {
  const { attempt, teacher } = await teacherAt('2027-02-01 09:00');
  const replies = await Promise.all(Array.from({ length: 20 }, () => attempt()));
  expect(replies.map(reply => reply.status).sort()).toEqual([200, ...Array(19).fill(409)]);
  const trail = await server.db.all(sql`
    select action from audit_log where actor_id = ${teacher.userId} and action like 'attendance.%'`);
  expect(trail).toEqual([{ action: 'attendance.checked_in' }]);
});

test('check-out follows check-in once, and a forgotten one leaves the next day alone', async () => {
  const { attempt, school } = await teacherAt('2027-02-01 09:00');
  await attempt();
  school.setClock('2027-02-02 08:50');
  expect((await attempt({}, 'out')).status).toBe(409);
  expect((await attempt()).body.status).toBe('present');
  school.setClock('2027-02-02 16:05');
  expect((await attempt({}, 'out')).body.checkOutTime).toBe('16:05');
  expect((await attempt({}, 'out')).status).toBe(409);
});

test('a new start time applies from its date', async () => {
  const { attempt, school } = await teacherAt('2027-02-01 09:00');
  await school.admin.patch(`/branches/${school.branch.id}`, {
    workStart: '08:00',
    from: '2027-02-02',
  });
  expect((await attempt()).body.status).toBe('present');
  school.setClock('2027-02-02 09:00');
  expect((await attempt()).body.status).toBe('late');
});

test('someone with hours of their own is judged by them', async () => {
  const school = await newSchool();
  const teacher = await school.hire({ workStart: '10:00' });
  school.setClock('2027-02-01 10:05');
  expect((await teacher.post('/attendance/check-in', readingAt(50))).status).toBe('present');
});

test('a half day in someone’s own week puts half a day at stake', async () => {
  const school = await newSchool();
  const teacher = await school.hire({ week: [0.5, 1, 1, 1, 1, 0, 0] });
  school.setClock('2027-02-01 09:00');
  const { id } = await teacher.post('/attendance/check-in', readingAt(900));
  expect(await server.db.one(sql`select at_stake from attendance where id = ${id}`)).toEqual({
    atStake: 0.5,
  });
});
