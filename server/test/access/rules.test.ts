import { beforeEach, describe, expect, test } from 'vitest';
import { CYCLE } from '../evaluations';
import { newSchool, uniqueEmail } from '../harness';
import { PAY_RULE } from './records';

// The rules that turn on what a request says, or on what happened before it, and not only on its ids.

let school;
let admin;
let head;
let teacher;
beforeEach(async () => {
  school = await newSchool({ at: '2027-02-01 08:00' });
  admin = school.admin;
  head = await school.hire({ name: 'Daniel', role: 'branch_admin' });
  teacher = await school.hire();
});

const statusOf = async (reply: Promise<{ status: number }>) => (await reply).status;
const edit = (by, { id }, change) => statusOf(by.try.patch(`/people/${id}`, change));

describe('with the token already in hand', () => {
  test('a new role holds at the next request', async () => {
    await admin.patch(`/people/${head.id}`, { role: 'teacher' });
    await admin.patch(`/people/${teacher.id}`, { role: 'branch_admin' });
    expect(await statusOf(head.try.get('/people'))).toBe(403);
    expect(await statusOf(teacher.try.get('/people'))).toBe(200);
  });

  test.each(['head', 'teacher'])('so does the %s’s move to another branch', async mover => {
    const { id: branchId } = await school.addBranch('Lakeside');
    expect(await statusOf(head.try.get(`/people/${teacher.id}/pay`))).toBe(200);
    await admin.patch(`/people/${{ head, teacher }[mover].id}`, { branchId });
    expect(await statusOf(head.try.get(`/people/${teacher.id}/pay`))).toBe(403);
  });

  test('a new e-mail or a deletion ends the sign-in', async () => {
    await admin.patch(`/people/${head.id}`, { email: uniqueEmail() });
    await admin.delete(`/people/${teacher.id}`);
    expect(await statusOf(head.try.get('/me'))).toBe(401);
    expect(await statusOf(teacher.try.get('/me'))).toBe(401);
  });
});

describe('nobody decides what favours only themselves', () => {
  test.each([
    { week: [1, 1, 1, 0, 0, 0, 0] },
    { workStart: '11:00' },
    { checkInRequired: false },
    { joinDate: '2020-01-01' },
    { grossMonthly: '90000' },
    { grossMonthly: '90000', salaryFrom: '2027-03-01' },
  ])('%j, but for the sole Admin, of whom the trail says so', async change => {
    const own = await school.enter({ email: admin.email, role: 'admin' });
    const second = await school.hire({ role: 'admin' });
    expect(await edit(head, head, change)).toBe(403);
    expect(await edit(admin, own, change)).toBe(403);
    expect(await edit(admin, head, change)).toBe(200);
    expect((await admin.get('/audit')).items[0].bySoleAdmin).toBe(false);

    await admin.patch(`/people/${second.id}`, { status: 'inactive' });
    expect(await edit(admin, own, change)).toBe(200);
    expect((await admin.get('/audit')).items[0].bySoleAdmin).toBe(true);
  });

  test('a Branch Admin’s rise for the whole branch passes over their own salary', async () => {
    expect(await head.post('/salary-revisions', { from: '2027-03-01', percent: 10 })).toMatchObject(
      { revised: 1, needAnotherAdmin: ['Daniel'] },
    );
    expect((await admin.get(`/people/${head.id}/pay`)).salaries).toHaveLength(1);
  });

  test('excusing a held date passes over their own absence', async () => {
    const [newHead, newcomer] = [
      await school.enter({ role: 'branch_admin' }),
      await school.enter(),
    ];
    await school.advanceTo('2027-02-03');
    await newHead.post('/attendance/held/decide', { dates: ['2027-02-02'], decision: 'excuse' });
    expect((await newHead.get('/attendance/day?date=2027-02-02')).state).toBe('held');
    expect((await newcomer.get('/attendance/day?date=2027-02-02')).state).toBe('excused');
  });

  test('paying open items for now is refused when all of them are their own', async () => {
    await head.post('/corrections', { date: '2027-02-01', reason: 'Forgot' });
    const run = await head.post('/payroll/runs', { month: '2027-02' });
    expect(await statusOf(head.try.post(`/payroll/runs/${run.id}/pay-open-items`))).toBe(403);
    expect(await statusOf(admin.try.post(`/payroll/runs/${run.id}/pay-open-items`))).toBe(200);
  });

  test('their own missed month is an Admin’s to pay', async () => {
    const january = await admin.post('/payroll/runs', { month: '2027-01' });
    await admin.post(`/payroll/runs/${january.id}/finalize`);
    const lateEntry = await school.hire({ role: 'branch_admin' });
    const run = await lateEntry.post('/payroll/runs', { month: '2027-02' });
    const pay = by => statusOf(by.try.post(`/payroll/runs/${run.id}/missed-months`, { pay: true }));
    expect([await pay(lateEntry), await pay(head), await pay(admin)]).toEqual([403, 403, 200]);
  });
});

describe('only an Admin', () => {
  test.each(['admin', 'branch_admin'])(
    'grants the role %s, or changes its holder’s account',
    async role => {
      const newcomer = { ...(await admin.get(`/people/${teacher.id}`)), id: undefined, role };
      const add = by => statusOf(by.try.post('/people', { ...newcomer, code: 'N1', email: null }));
      expect([await add(head), await add(admin)]).toEqual([403, 200]);
      for (const change of [
        { role },
        { email: uniqueEmail() },
        { status: 'inactive' },
        { role: 'teacher' },
      ]) {
        expect(await edit(head, teacher, change)).toBe(403);
        expect(await edit(admin, teacher, change)).toBe(200);
      }
    },
  );

  test('puts the first Admin’s e-mail on an employee, and nobody puts it on a student', async () => {
    const { email } = admin;
    const employee = { ...(await admin.get(`/people/${teacher.id}`)), id: undefined, code: 'N1' };
    const student = { name: 'Nora', rollNo: '1', className: '8 A', branchId: school.branch.id };
    expect(await statusOf(head.try.post('/people', { ...employee, email }))).toBe(403);
    expect(await edit(head, teacher, { email })).toBe(409);
    expect(await statusOf(head.try.post('/students', { ...student, email }))).toBe(409);
    expect(await admin.get('/me')).toMatchObject({ role: 'admin', employeeId: null });
  });

  test.each([
    ['/holidays', { name: 'Founders’ Day', start: '2027-02-10', end: '2027-02-10' }],
    ['/notices', { title: 'Sports day', body: 'Bring a hat.', audience: 'all' }],
    ['/cycles', CYCLE],
    ['/pay-rules', { ...PAY_RULE, name: 'Fund' }],
  ])('changes, takes over or deletes what is in %s for every branch', async (list, fields) => {
    const path = `${list}/${(await admin.post(list, fields)).id}`;
    const change = { ...fields, branchId: school.branch.id };
    expect(await statusOf(head.try.patch(path, change))).toBe(403);
    expect(await statusOf(head.try.delete(path))).toBe(403);
    expect(await statusOf(admin.try.patch(path, change))).toBe(200);
  });
});

test.each([
  { role: 'teacher' },
  { status: 'inactive' },
  { exitDate: '2027-06-30' },
  { email: null },
])('the last Admin cannot be removed by %j', async change => {
  const own = await school.enter({ email: admin.email, role: 'admin' });
  expect(await edit(admin, own, change)).toBe(409);
  expect(await edit(await school.hire({ role: 'admin' }), own, change)).toBe(200);
});
