import { expect, test } from 'vitest';
import { february, hireSeveral, notificationsOf } from '../../../test/attendance';
import { newSchool, readingAt } from '../../../test/harness';

/** On Monday the 8th: a week of present, late, absent, a holiday and outside. */
async function afterAWeek() {
  const school = await newSchool();
  const teacher = await school.hire({ name: '=Kavitha' });
  await school.admin.post('/holidays', {
    name: 'Founders’ Day',
    start: '2027-02-04',
    end: '2027-02-04',
  });
  await school.admin.post('/holidays', {
    name: 'Spring Fair',
    start: '2027-02-17',
    end: '2027-02-17',
  });
  for (const [time, metres] of [
    ['01 08:50:40', 50],
    ['02 09:30', 50],
    ['05 09:00', 800],
  ] as const) {
    await school.advanceTo(`2027-02-${time}`);
    await teacher.checkIn(metres);
    school.setClock(`2027-02-${time.slice(0, 2)} 16:00`);
    await teacher.post('/attendance/check-out', readingAt(50));
  }
  await school.advanceTo('2027-02-08');
  return { school, teacher };
}

const WEEK = ['present', 'late', 'absent', 'holiday', 'outside', 'off', 'off', null];
const TOTALS = { present: 2, late: 1, absent: 1, outside: 1, held: 0, onLeave: 0, minutes: 820 };

test('the teacher’s month and the admin’s register agree, day by day and in total', async () => {
  const { school, teacher } = await afterAWeek();
  const month = await teacher.get('/attendance/month?month=2027-02');
  const [row] = (await school.admin.get('/attendance/register?month=2027-02')).items;
  expect(row.states.slice(0, 8)).toEqual(WEEK);
  expect(month.days.map(day => day.state)).toEqual(row.states);
  expect([month.totals, row.totals]).toEqual([TOTALS, TOTALS]);
});

test('the register’s file has a column a day, and names stay text', async () => {
  const { school } = await afterAWeek();
  const [headings, row] = String(
    await school.admin.get('/attendance/register.csv?month=2027-02'),
  ).split('\r\n');
  expect(headings).toMatch(/Code,Name,Designation,2027-02-01,.*2027-02-28,Days present,.*,Hours$/);
  expect(row).toMatch(
    /^T1,'=Kavitha,Teacher,Present,Late,Absent,Holiday,Outside,Off,Off,,.*,2,1,1,1,0,0,13.67$/,
  );
});

test('Home has the week, the next holiday and the days to see to', async () => {
  const { teacher } = await afterAWeek();
  const home = await teacher.get('/attendance/today');
  expect(home.week.map(day => day.date.slice(8)).join()).toBe('08,09,10,11,12,13,14');
  expect(home.nextHoliday).toEqual({ name: 'Spring Fair', start: '2027-02-17', end: '2027-02-17' });
  expect(home.unsettled).toMatchObject([
    { date: '2027-02-05', state: 'outside' },
    { date: '2027-02-03', state: 'absent' },
  ]);
});

const mark = (user, people, as, start, end = start) =>
  user.try.post('/attendance/marks', {
    employeeIds: people.map(({ id }) => id),
    start: `2027-02-${start}`,
    end: `2027-02-${end}`,
    as,
    reason: 'School trip',
  });

test('the trend has each working day, and follows later corrections', async () => {
  const { school, teacher } = await afterAWeek();
  await mark(school.admin, [teacher], 'present', '03');
  expect((await school.admin.get('/attendance/trend')).days).toMatchObject([
    { date: '2027-02-01', present: 1, late: 0 },
    { date: '2027-02-02', present: 1, late: 1 },
    { date: '2027-02-03', present: 1, absent: 0 },
    { date: '2027-02-05', present: 0, outside: 1 },
  ]);
});

test('someone entered by mistake leaves the trend when deleted', async () => {
  const { school, teacher } = await afterAWeek();
  await school.admin.delete(`/people/${teacher.id}`);
  expect((await school.admin.get('/attendance/trend')).days).toEqual([]);
});

test('a bulk correction skips days off, tells each person once, and can be sent twice', async () => {
  const school = await newSchool({ at: '2027-02-04' });
  const party = await hireSeveral(school, 2);
  await school.advanceTo('2027-02-08');
  expect((await mark(school.admin, party, 'present', '05', '08')).body).toEqual({ changed: 4 });
  expect((await mark(school.admin, party, 'present', '05', '08')).body).toEqual({ changed: 0 });
  expect(await february(school, party[1])).toEqual({ 5: 'present', 8: 'present' });
  expect(await notificationsOf(party[1], 'attendance_changed')).toMatchObject([
    { text: 'Asha Menon changed your attendance for 5 Feb – 8 Feb 2027.' },
  ]);
  expect(await party[1].checkIn(9000)).toMatchObject({ status: 'present', distanceM: 9000 });
});

test('undoing a correction brings back what was recorded, and the history keeps both', async () => {
  const { school, teacher } = await afterAWeek();
  await mark(school.admin, [teacher], 'excused', '02');
  expect((await teacher.get('/attendance/day?date=2027-02-02')).state).toBe('excused');
  await mark(school.admin, [teacher], 'original', '02');
  const { record, history } = await teacher.get('/attendance/day?date=2027-02-02');
  expect(record).toMatchObject({ status: 'late', corrected: false });
  expect(history.slice(2)).toMatchObject([
    { title: 'Marked excused by Asha Menon', note: 'School trip' },
    { title: 'Corrections undone by Asha Menon' },
  ]);
});

test.each([
  ['a day to come', 'present', '09', '09', 'end'],
  ['an absence on a day off', 'absent', '06', '06', 'start'],
  ['a range backwards', 'present', '03', '02', 'end'],
  ['nothing to undo', 'original', '01', '05', 'as'],
])('%s is refused beside its field', async (_, as, start, end, field) => {
  const school = await newSchool({ at: '2027-02-08' });
  const { body } = await mark(school.admin, [await school.enter()], as, start, end);
  expect(Object.keys(body.fields)).toEqual([field]);
});

test('a Branch Admin marks a driver absent, but not themselves or another branch', async () => {
  const school = await newSchool({ at: '2027-02-01' });
  const head = await school.hire({ role: 'branch_admin', name: 'Head' });
  const driver = await school.enter({ email: null, name: 'Driver' });
  const elsewhere = await school.enter({ branchId: (await school.addBranch('North')).id });

  expect((await mark(head, [driver, head], 'absent', '01')).status).toBe(403);
  expect((await mark(head, [driver, elsewhere], 'absent', '01')).status).toBe(403);
  expect((await mark(head, [driver], 'absent', '01')).body).toEqual({ changed: 1 });
  expect((await head.get('/attendance/register?month=2027-02')).items).toMatchObject([
    { name: 'Driver', mayMark: true, totals: { absent: 1 } },
    { name: 'Head', mayMark: false },
  ]);
  expect((await head.get('/attendance/board?standing=absent')).items).toMatchObject([
    { name: 'Driver', hasRecord: true },
    { name: 'Head', hasRecord: false },
  ]);
});
