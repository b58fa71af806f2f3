import { expect, test } from 'vitest';
import { february, hireSeveral, notificationsOf } from '../../../test/attendance';
import { newSchool, server } from '../../../test/harness';
import { startScheduler } from '../../jobs/scheduler';

test('a day without a check-in becomes absent at midnight in the school’s zone, and says so', async () => {
  const school = await newSchool({ timezone: 'Pacific/Auckland' });
  const [came, missing] = await hireSeveral(school, 2);
  await school.advanceTo('2027-02-01 09:00');
  await came.checkIn();
  await school.advanceTo('2027-02-01 23:59');
  expect(await february(school, missing)).toEqual({});

  await school.advanceTo('2027-02-02 00:00');
  expect(await february(school, came)).toEqual({ 1: 'present' });
  const { items } = await missing.get('/attendance?month=2027-02');
  expect(items).toMatchObject([
    { date: '2027-02-01', status: 'absent', checkIn: null, corrected: false },
  ]);
  expect(await notificationsOf(missing, 'marked_absent')).toMatchObject([{ refId: items[0].id }]);
});

test('ten days off are closed once, by two processes together', async () => {
  const school = await newSchool();
  const teacher = await school.hire();
  school.setClock('2027-02-11');
  const processes = [startScheduler(server.runtime), startScheduler(server.runtime)];
  await Promise.all(processes.map(scheduler => scheduler.catchUp(school.id)));
  await Promise.all(processes.map(scheduler => scheduler.stop()));

  expect(Object.keys(await february(school, teacher)).join()).toBe('1,2,3,4,5,8,9,10');
  expect(await notificationsOf(teacher, 'marked_absent')).toHaveLength(8);
});

test('staff entered on the 15th have no absences up to the 15th', async () => {
  const school = await newSchool({ at: '2027-02-15' });
  const teacher = await school.hire();
  await school.advanceTo('2027-02-17');
  expect(await february(school, teacher)).toEqual({ 16: 'absent' });
});

test.each([
  ['joins on the 4th', { joinDate: '2027-02-04' }, '4,5'],
  ['leaves on the 2nd', { exitDate: '2027-02-02' }, '1,2'],
  ['works Monday to Wednesday', { week: [1, 1, 1, 0, 0, 0, 0] }, '1,2,3'],
  ['need not check in', { checkInRequired: false }, ''],
])('someone who %s is absent only when expected', async (_, fields, days) => {
  const school = await newSchool();
  const teacher = await school.hire(fields);
  await school.advanceTo('2027-02-08');
  expect(Object.keys(await february(school, teacher)).join()).toBe(days);
});

test('someone deactivated today is not marked absent for it', async () => {
  const school = await newSchool();
  const teacher = await school.hire();
  await school.advanceTo('2027-02-01');
  await school.admin.patch(`/people/${teacher.id}`, { status: 'inactive' });
  await school.advanceTo('2027-02-03');
  expect(await february(school, teacher)).toEqual({});
});

test('a position is erased after 90 days, and its distance and status stay', async () => {
  const school = await newSchool();
  const teacher = await school.hire();
  await school.advanceTo('2027-02-01 09:00');
  await teacher.checkIn();
  const record = async () => (await teacher.get('/attendance/day?date=2027-02-01')).record;

  await school.advanceTo('2027-05-02');
  expect((await record()).inLng).toBe(72);
  await school.advanceTo('2027-05-03');
  expect(await record()).toMatchObject({
    inLat: null,
    inLng: null,
    distanceM: 50,
    status: 'present',
  });
});

async function afterAnOutage() {
  const school = await newSchool();
  const [came, ...missing] = await hireSeveral(school, 5);
  const head = await school.hire({ role: 'branch_admin' });
  const elsewhere = await school.hire({ branchId: (await school.addBranch('North')).id });
  await school.advanceTo('2027-02-01 09:00');
  await came.checkIn();
  await school.advanceTo('2027-02-02');
  const decide = (user, decision) =>
    user.try.post('/attendance/held/decide', { dates: ['2027-02-01'], decision });
  return { school, teacher: missing[0], head, elsewhere, decide };
}

test('a date that most of a branch missed is held there, and notifies nobody', async () => {
  const { school, teacher, elsewhere } = await afterAnOutage();
  expect(await february(school, teacher)).toEqual({ 1: 'held' });
  expect(await february(school, elsewhere)).toEqual({ 1: 'absent' });
  expect(await notificationsOf(teacher, 'marked_absent')).toEqual([]);
  expect((await teacher.get('/attendance/today')).unsettled).toEqual([]);
  expect((await school.admin.get('/attendance/held')).items).toMatchObject([
    { date: '2027-02-01', branchName: 'Main Campus', count: 5, cause: 'low_turnout' },
  ]);
});

test.each([
  ['excuse', 'holiday', 0],
  ['confirm', 'absent', 1],
])('to %s a held date makes its absences %s, once', async (decision, status, notified) => {
  const { school, teacher, decide } = await afterAnOutage();
  expect((await decide(school.admin, decision)).body).toEqual({ changed: 5 });
  expect((await decide(school.admin, decision)).status).toBe(409);
  expect(await february(school, teacher)).toEqual({ 1: status });
  expect(await notificationsOf(teacher, 'marked_absent')).toHaveLength(notified);
});

test('a Branch Admin’s own held absence is left for an Admin', async () => {
  const { school, head, decide } = await afterAnOutage();
  expect((await decide(head, 'excuse')).body).toEqual({ changed: 4 });
  expect((await head.get('/attendance/held')).items).toEqual([]);
  expect((await school.admin.get('/attendance/held')).items).toMatchObject([
    { names: [head.name] },
  ]);
});

test('absences from before a first sign-in are held, and stay held after it', async () => {
  const school = await newSchool();
  const teacher = await school.enter();
  await school.advanceTo('2027-02-03');
  await teacher.get('/me');
  await school.advanceTo('2027-02-04');
  expect(await february(school, teacher)).toEqual({ 1: 'held', 2: 'held', 3: 'absent' });

  const page = await school.admin.get('/attendance/held?limit=1');
  const next = await school.admin.get(`/attendance/held?cursor=${page.nextCursor}`);
  expect([...page.items, ...next.items]).toMatchObject([
    { date: '2027-02-02', cause: 'before_first_sign_in' },
    { date: '2027-02-01' },
  ]);
});

test('a first sign-in after hours comes too late for that day, whose absence is held', async () => {
  const school = await newSchool();
  const teacher = await school.enter();
  school.setClock('2027-02-01 17:00');
  await teacher.get('/me');
  await school.advanceTo('2027-02-03');
  expect(await february(school, teacher)).toEqual({ 1: 'held', 2: 'absent' });
});
