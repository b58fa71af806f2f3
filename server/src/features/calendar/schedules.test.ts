import { describe, expect, test } from 'vitest';
import { newSchool, server } from '../../../test/harness';

const MONDAY_TO_WEDNESDAY = [1, 1, 1, 0, 0, 0, 0];
const SIX_DAYS = [1, 1, 1, 1, 1, 1, 0];

async function schoolWithTeacher(fields = {}) {
  const school = await newSchool();
  const teacher = await school.hire(fields);
  const workingDays = async () =>
    (await teacher.get(`/people/${teacher.id}/working-days?month=2027-02`)).workingDays;
  const statusAt = async (time: string, metres?: number) => {
    await school.advanceTo(time);
    return (await teacher.checkIn(metres)).status;
  };
  return { school, admin: school.admin, teacher, workingDays, statusAt };
}

test('today is the institution’s, whatever the server’s own zone', async () => {
  const { admin } = await newSchool({ timezone: 'Pacific/Auckland' });
  server.setClock('2027-02-01T11:00:00Z');
  expect((await admin.get('/me')).today).toBe('2027-02-02');
});

describe('a branch', () => {
  test('works 22 days with the 2nd and 4th Saturday off', async () => {
    const { school, admin } = await schoolWithTeacher();
    const weekdayOffs = [2, 4].map(nth => ({ nth, weekday: 6 }));
    const { id } = await school.addBranch('North', { week: SIX_DAYS, weekdayOffs });

    const { workingDays, days } = await admin.get(`/branches/${id}/working-days?month=2027-02`);

    expect(workingDays).toBe(22);
    expect([days[5], days[12]]).toMatchObject([{ kind: 'working' }, { kind: 'weekly_off' }]);
  });

  test('takes a new week from today by default, and keeps the old one for earlier days', async () => {
    const { school, admin, workingDays } = await schoolWithTeacher();
    school.setClock('2027-02-15');

    await admin.patch(`/branches/${school.branch.id}`, { week: SIX_DAYS });

    expect(await workingDays()).toBe(22);
    expect((await admin.get(`/branches/${school.branch.id}/terms`)).timeline).toMatchObject([
      { week: [1, 1, 1, 1, 1, 0, 0] },
      { week: SIX_DAYS, startsOn: '2027-02-15' },
    ]);
  });

  test('takes a new fence from its date', async () => {
    const { school, admin, statusAt } = await schoolWithTeacher();
    await admin.patch(`/branches/${school.branch.id}`, { radiusM: 100, from: '2027-02-02' });

    expect(await statusAt('2027-02-01 09:00', 150)).toBe('present');
    expect(await statusAt('2027-02-02 09:00', 150)).toBe('outside');
  });

  test.each([
    [{ week: [0, 0, 0, 0, 0, 0, 0] }, 'week'],
    [{ workEnd: '08:00' }, 'workEnd'],
  ])('refuses %o', async (change, field) => {
    const { school, admin } = await schoolWithTeacher();
    const { status, body } = await admin.try.patch(`/branches/${school.branch.id}`, change);
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });
});

describe('an employee', () => {
  test('who works Monday to Wednesday has 12 working days and is never absent on a Thursday', async () => {
    const { school, teacher, workingDays } = await schoolWithTeacher({ week: MONDAY_TO_WEDNESDAY });

    await school.advanceTo('2027-02-06');

    const { items } = await teacher.get('/attendance?month=2027-02');
    const absences = items.filter(record => record.status === 'absent').map(record => record.date);
    expect(absences.sort()).toEqual(['2027-02-01', '2027-02-02', '2027-02-03']);
    expect(await workingDays()).toBe(12);
  });

  test('is judged on their own start time from its date', async () => {
    const { admin, teacher, statusAt } = await schoolWithTeacher();
    await admin.patch(`/people/${teacher.id}`, { workStart: '11:00', from: '2027-02-02' });

    expect(await statusAt('2027-02-01 11:10')).toBe('late');
    expect(await statusAt('2027-02-02 11:10')).toBe('present');
  });

  test('is not expected once exempt from check-in', async () => {
    const { school, admin, teacher } = await schoolWithTeacher();
    await admin.patch(`/people/${teacher.id}`, { checkInRequired: false, from: '2027-02-02' });

    await school.advanceTo('2027-02-01 12:00');
    expect((await admin.get('/dashboard')).absent).toBe(1);
    await school.advanceTo('2027-02-02 12:00');
    expect((await admin.get('/dashboard')).absent).toBe(0);
  });

  test('follows each branch’s calendar on either side of a transfer', async () => {
    const { school, admin, teacher, workingDays } = await schoolWithTeacher();
    const north = await school.addBranch('North', { week: SIX_DAYS });
    await admin.patch(`/people/${teacher.id}`, { branchId: north.id, from: '2027-02-15' });
    await admin.patch(`/people/${teacher.id}`, { workStart: '10:00', from: '2027-02-08' });

    expect(await workingDays()).toBe(22);
    expect((await admin.get(`/people/${teacher.id}/postings`)).timeline).toMatchObject([
      { branchName: 'Main Campus', workStart: null },
      { branchName: 'Main Campus', workStart: '10:00', startsOn: '2027-02-08' },
      { branchName: 'North', workStart: '10:00', startsOn: '2027-02-15' },
    ]);
    expect((await teacher.get('/me')).branchName).toBe('Main Campus');
    await school.advanceTo('2027-02-15');
    expect((await teacher.get('/me')).branchName).toBe('North');
  });
});

test('schedules are closed to other branches and institutions, and nobody edits their own', async () => {
  const { school, teacher } = await schoolWithTeacher();
  const head = await school.hire({
    role: 'branch_admin',
    branchId: (await school.addBranch('North')).id,
  });
  const stranger = (await newSchool()).admin;

  for (const path of [
    `/branches/${school.branch.id}/terms`,
    `/branches/${school.branch.id}/working-days?month=2027-02`,
    `/people/${teacher.id}/postings`,
    `/people/${teacher.id}/working-days?month=2027-02`,
  ]) {
    expect([(await head.try.get(path)).status, (await stranger.try.get(path)).status]).toEqual([
      403, 404,
    ]);
  }
  expect((await head.get(`/people/${head.id}/postings`)).mayEdit).toBe(false);
  expect((await school.admin.get(`/people/${head.id}/postings`)).mayEdit).toBe(true);
});
