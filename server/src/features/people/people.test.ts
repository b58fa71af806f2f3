import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { CAMPUS, newSchool, server } from '../../../test/harness';
import { sql } from '../../db/sql';

let school;
let admin;
beforeEach(async () => {
  school = await newSchool({ at: '2027-02-01' });
  admin = school.admin;
});
const names = async (query, client = admin) =>
  (await client.get(`/people?${query}`)).items.map(person => person.name);

describe('the list', () => {
  test.each([
    ['jose', ['José O’Neil']],
    ['MATHS rao', ['Priya Rao']],
    ['%', []],
  ])('searched for %j gives %j', async (q, found) => {
    await school.enter({ name: 'José O’Neil' });
    await school.enter({ name: 'Priya Rao', department: 'Maths' });
    expect(await names(`q=${encodeURIComponent(q)}`)).toEqual(found);
  });

  test('pages by name without a gap or a repeat', async () => {
    for (const name of ['c', 'A', 'b', 'b']) {
      await school.enter({ name });
    }
    const { items, nextCursor } = await admin.get('/people?limit=2');
    expect([...items.map(person => person.name), ...(await names(`cursor=${nextCursor}`))]).toEqual(
      ['A', 'b', 'b', 'c'],
    );
  });
});

describe('adding', () => {
  test('codes, e-mails and branch names clash whatever their case and spaces', async () => {
    const first = await school.enter({ code: 'ab1' });
    await expect(school.enter({ code: ' AB1 ' })).rejects.toThrow(/409.*"code":"Another/);
    await expect(school.enter({ email: ` ${first.email.toUpperCase()}` })).rejects.toThrow(
      /409.*"email"/,
    );
    expect((await admin.try.post('/branches', { ...CAMPUS, name: ' main CAMPUS' })).status).toBe(
      409,
    );
  });

  test('names each bad field', async () => {
    const { status, body } = await admin.try.post('/people', { name: '', joinDate: '2027-02-30' });
    expect(status).toBe(422);
    expect(body.fields).toMatchObject({ name: 'Required', joinDate: 'Enter a date' });
  });

  test('the same id twice adds one person', async () => {
    const id = randomUUID();
    await Promise.all([school.enter({ id, name: 'Once' }), school.enter({ id, name: 'Once' })]);
    expect(await names('')).toEqual(['Once']);
  });

  test('the first Admin becomes an employee through their e-mail', async () => {
    const { id } = await school.enter({ email: admin.email, role: 'admin' });
    expect(await admin.get('/me')).toMatchObject({ employeeId: id, role: 'admin' });
  });
});

describe('leaving', () => {
  test('today ends sign-in at once and is not an absence', async () => {
    const teacher = await school.hire();
    const left = await admin.patch(`/people/${teacher.id}`, { status: 'inactive' });
    expect(left).toMatchObject({ status: 'inactive', exitDate: '2027-02-01' });
    expect((await teacher.try.get('/me')).status).toBe(401);
    expect((await admin.get('/dashboard')).absent).toBe(0);
  });

  test('on a later date ends sign-in after it', async () => {
    const teacher = await school.hire();
    await admin.patch(`/people/${teacher.id}`, { exitDate: '2027-02-03' });
    school.setClock('2027-02-03 23:59');
    expect((await teacher.try.get('/me')).status).toBe(200);
    school.setClock('2027-02-04 00:00');
    expect((await teacher.try.get('/me')).status).toBe(401);
  });
});

test('a Branch Admin sees only their branch, and another institution nothing', async () => {
  const head = await school.hire({ name: 'Head', role: 'branch_admin' });
  const other = await school.enter({ branchId: (await school.addBranch('North')).id });
  expect(await names('', head)).toEqual(['Head']);
  expect((await head.try.get(`/people/${other.id}`)).status).toBe(403);
  expect((await (await newSchool()).admin.try.get(`/people/${other.id}`)).status).toBe(404);
});

test('inviting everyone mails those who have never signed in', async () => {
  await school.hire();
  await school.enter({ email: null });
  const { email } = await school.enter();
  expect(await admin.post('/invitations')).toEqual({ invited: 1 });
  expect(server.mails.at(-1).to).toBe(email);
});

test('every change writes an audit row', async () => {
  const { id } = await school.enter({ designation: 'Teacher' });
  await admin.patch(`/people/${id}`, { designation: 'Dean' });
  await admin.post(`/people/${id}/salaries`, { from: '2027-03-01', grossMonthly: '36000' });
  await admin.delete(`/people/${id}`);
  expect(
    await server.db.all(sql`select * from audit_log where record_id = ${id} order by seq`),
  ).toMatchObject([
    { action: 'employee.added' },
    {
      action: 'employee.edited',
      before: { designation: 'Teacher' },
      after: { designation: 'Dean' },
    },
    {
      action: 'salary.revised',
      before: { grossMonthly: '30000.00' },
      after: { grossMonthly: '36000.00' },
    },
    { action: 'employee.deleted' },
  ]);
});

test('sending a record back as it was read leaves a rise to come alone', async () => {
  const { id } = await school.enter();
  await admin.post(`/people/${id}/salaries`, { from: '2027-03-01', grossMonthly: '36000' });
  await admin.patch(`/people/${id}`, await admin.get(`/people/${id}`));
  school.setClock('2027-03-01');
  expect((await admin.get(`/people/${id}`)).grossMonthly).toBe('36000.00');
});

test('a record says what its reader may change', async () => {
  const head = await school.hire({ role: 'branch_admin' });
  const teacher = await school.hire();
  const otherAdmin = await school.hire({ role: 'admin' });
  for (const [reader, { id }, mayDecide, mayManageAccount] of [
    [admin, head, true, true],
    [head, teacher, true, true],
    [head, head, false, false],
    [head, otherAdmin, true, false],
    [otherAdmin, otherAdmin, false, true],
    [teacher, teacher, false, false],
  ]) {
    expect(await reader.get(`/people/${id}`)).toMatchObject({ mayDecide, mayManageAccount });
  }
});
