import { expect, test } from 'vitest';
import { february, hireSeveral } from '../../../test/attendance';
import { newSchool, server } from '../../../test/harness';
import { sql } from '../../db/sql';
import { beginWork, INSTITUTION, transact } from '../../work/work';
import { loadDay } from './days';
import { costingAbsences, openAttendanceItems } from './forPay';
import { settle } from './settle';

async function schoolWithLeave() {
  const school = await newSchool();
  const teacher = await school.hire();
  const type = await school.admin.post('/leave-types', {
    name: 'Study',
    annualQuota: 10,
    paid: true,
  });
  async function grantLeave(start, end = start, fields = {}) {
    const request = { typeId: type.id, start, end, halfDay: false, reason: 'Course', ...fields };
    const { id } = await teacher.post('/leave', request);
    return school.admin.post(`/leave/${id}/approve`);
  }
  return { school, teacher, grantLeave };
}

async function workAt(school) {
  const { institution } = await server.db.one<any>(
    sql`select ${INSTITUTION} as institution from institutions i where id = ${school.id}`,
  );
  return beginWork(server.runtime, institution);
}

test('approved leave shows at once, for days to come and in place of absences', async () => {
  const { school, teacher, grantLeave } = await schoolWithLeave();
  await school.advanceTo('2027-02-05');
  await grantLeave('2027-02-03', '2027-02-08');
  expect(await february(school, teacher)).toEqual({
    1: 'absent',
    2: 'absent',
    3: 'on_leave',
    4: 'on_leave',
    5: 'on_leave',
    8: 'on_leave',
  });
});

test('leave that is withdrawn gives back its absences and its days to come', async () => {
  const { school, teacher, grantLeave } = await schoolWithLeave();
  const { id } = await grantLeave('2027-02-01', '2027-02-04');
  await school.advanceTo('2027-02-02 09:00');
  await teacher.checkIn();
  await teacher.post(`/leave/${id}/withdraw`, { reason: 'Course cancelled' });
  await school.admin.post(`/leave/${id}/approve`);
  expect(await february(school, teacher)).toEqual({ 1: 'absent', 2: 'present' });
});

test.each(['before', 'after'])(
  'a check-in %s a whole day’s leave is approved is kept',
  async order => {
    const { school, teacher, grantLeave } = await schoolWithLeave();
    await school.advanceTo('2027-02-01 09:30');
    const steps = [() => teacher.checkIn(), () => grantLeave('2027-02-01')];
    for (const step of order === 'before' ? steps : steps.reverse()) {
      await step();
    }
    expect((await teacher.get('/attendance?month=2027-02')).items).toMatchObject([
      { status: 'on_leave', checkInTime: '09:30', distanceM: 50, inLng: 72 },
    ]);
  },
);

test('after first-half leave, lateness counts from mid-day, even if the leave comes later', async () => {
  const { school, teacher, grantLeave } = await schoolWithLeave();
  await grantLeave('2027-02-01', '2027-02-01', { halfDay: true });
  await school.advanceTo('2027-02-01 13:10');
  expect((await teacher.checkIn()).status).toBe('present');

  await school.advanceTo('2027-02-02 13:05');
  expect((await teacher.checkIn()).status).toBe('late');
  await grantLeave('2027-02-02', '2027-02-02', { halfDay: true });
  expect(await february(school, teacher)).toEqual({ 1: 'present', 2: 'present' });
});

test('a holiday declared late forgives the absence, and taking it back restores it', async () => {
  const { school, teacher } = await schoolWithLeave();
  await school.advanceTo('2027-02-03');
  const holiday = await school.admin.post('/holidays', {
    name: 'Flood',
    start: '2027-02-02',
    end: '2027-02-02',
  });
  expect(await february(school, teacher)).toEqual({ 1: 'absent', 2: 'holiday' });
  await school.admin.delete(`/holidays/${holiday.id}`);
  expect(await february(school, teacher)).toEqual({ 1: 'absent', 2: 'absent' });
});

test('a holiday inside leave still to come takes that day’s record away', async () => {
  const { school, teacher, grantLeave } = await schoolWithLeave();
  await grantLeave('2027-02-09', '2027-02-11');
  await school.admin.post('/holidays', { name: 'Fair', start: '2027-02-10', end: '2027-02-10' });
  expect(await february(school, teacher)).toEqual({ 9: 'on_leave', 11: 'on_leave' });
});

test('a past day off that becomes a working day is held, not charged to everyone', async () => {
  const school = await newSchool({ at: '2027-02-05' });
  const [teacher] = await hireSeveral(school, 5);
  await school.advanceTo('2027-02-08');
  await school.admin.post('/holidays', {
    name: 'Make-up',
    kind: 'makeup',
    start: '2027-02-06',
    end: '2027-02-06',
  });
  expect(await february(school, teacher)).toEqual({ 6: 'held' });
});

test.each([
  [{ joinDate: '2027-02-04' }, '4,5'],
  [{ exitDate: '2027-02-02' }, '1,2'],
  [{ week: [1, 1, 1, 0, 0, 0, 0], from: '2027-02-01' }, '1,2,3'],
  [{ checkInRequired: false, from: '2027-02-02' }, '1'],
  [{ checkInRequired: false }, '1,2,3,4,5'],
])('after %o, the absences are on days %s', async (change, days) => {
  const { school, teacher } = await schoolWithLeave();
  await school.advanceTo('2027-02-08');
  await school.admin.patch(`/people/${teacher.id}`, change);
  expect(Object.keys(await february(school, teacher)).join()).toBe(days);
});

test('a back-dated transfer to a new branch takes its absences into that branch’s trend', async () => {
  const { school, teacher } = await schoolWithLeave();
  await school.advanceTo('2027-02-03');
  const north = await school.addBranch('North');
  await school.admin.patch(`/people/${teacher.id}`, { branchId: north.id, from: '2027-02-02' });
  const trendOf = async ({ id }) =>
    (await school.admin.get(`/attendance/trend?branchId=${id}`)).days;
  expect(await trendOf(school.branch)).toMatchObject([{ date: '2027-02-01', absent: 1 }]);
  expect(await trendOf(north)).toMatchObject([{ date: '2027-02-02', absent: 1 }]);
});

test('a check-in that lands while its day is being settled is not overwritten', async () => {
  const { school, teacher } = await schoolWithLeave();
  school.setClock('2027-02-01 09:30');
  const work = await workAt(school);
  const stale = await loadDay(work, teacher.id, work.today);
  await teacher.checkIn(800);
  await transact(work, within => settle(within, [{ ...stale, ruling: 'on_times' }]));
  expect((await teacher.get('/attendance/today')).record).toMatchObject({
    status: 'late',
    corrected: true,
    distanceM: 800,
  });
});

test('payroll is told of the uncovered half of a day, and of each undecided day once', async () => {
  const { school, teacher, grantLeave } = await schoolWithLeave();
  await grantLeave('2027-02-01', '2027-02-01', { halfDay: true });
  await grantLeave('2027-02-04', '2027-02-05');
  for (const date of ['2027-02-02', '2027-02-03', '2027-02-06']) {
    await school.advanceTo(date);
    await teacher.checkIn(800);
  }
  await teacher.post('/corrections', { date: '2027-02-03', reason: 'Exam duty' });

  const [work, span] = [await workAt(school), { start: '2027-02-01', end: '2027-02-28' }];
  expect(await costingAbsences(work, span)).toEqual([
    { employeeId: teacher.id, date: '2027-02-01', days: 0.5 },
  ]);
  expect(await openAttendanceItems(work, span)).toMatchObject([
    { kind: 'outside', date: '2027-02-02' },
    { kind: 'correction', date: '2027-02-03' },
  ]);
});

test('a branch’s back-dated start time judges lateness again from that date', async () => {
  const school = await newSchool();
  const teacher = await school.hire();
  for (const date of ['2027-02-01', '2027-02-02']) {
    school.setClock(`${date} 09:30`);
    await teacher.checkIn();
  }
  await school.advanceTo('2027-02-03');
  await school.admin.patch(`/branches/${school.branch.id}`, {
    workStart: '09:30',
    from: '2027-02-02',
  });
  expect(await february(school, teacher)).toEqual({ 1: 'late', 2: 'present' });
});
