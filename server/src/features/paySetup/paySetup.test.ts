import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { newSchool, server } from '../../../test/harness';
import { sql } from '../../db/sql';

let school;
let admin;
let teacher;
beforeEach(async () => {
  school = await newSchool({ at: '2027-02-01' });
  admin = school.admin;
  teacher = await school.hire();
});
const payOf = (person, client = admin) => client.get(`/people/${person.id}/pay`);

describe('settings', () => {
  const part = (name, percent) => ({ id: randomUUID(), name, percent });

  test('start as one salary line, a calendar year and deducted absence, and change singly', async () => {
    const defaults = { financialYearStart: 1, deductAbsence: true, split: [] };
    expect(await admin.get('/payroll/settings')).toEqual(defaults);
    await admin.patch('/payroll/settings', { financialYearStart: 4 });
    expect(await admin.get('/payroll/settings')).toEqual({ ...defaults, financialYearStart: 4 });
  });

  test('the parts of a split add up to the gross', async () => {
    const split = [part('Basic', 33.3333), part('Rent', 33.3333), part('Rest', 33.3334)];
    await admin.patch('/payroll/settings', { split });
    expect((await payOf(teacher)).parts.map(({ amount }) => amount)).toEqual([
      '9999.99',
      '9999.99',
      '10000.02',
    ]);
  });

  test.each([
    [[part('Basic', 50), part('Rest', 40)], 'The parts must add up to 100%'],
    [[part('Basic', 50), part('basic', 50)], 'Give each part its own name'],
  ])('split %# is refused', async (split, message) => {
    const reply = await admin.try.patch('/payroll/settings', { split });
    expect(reply.body.fields).toEqual({ split: message });
  });
});

describe('salary revisions', () => {
  const rise = { from: '2027-03-01', percent: 10 };
  const newest = async person => (await payOf(person)).salaries[0].grossMonthly;

  test('are listed newest first, hidden from the employee while planned, and can be withdrawn', async () => {
    await admin.post(`/people/${teacher.id}/salaries`, {
      from: '2027-03-01',
      grossMonthly: '36000',
    });
    const starting = { from: null, grossMonthly: '30000.00' };
    expect(await payOf(teacher)).toMatchObject({
      grossMonthly: '30000.00',
      salaries: [{ from: '2027-03-01', grossMonthly: '36000.00' }, starting],
      canManage: true,
    });
    expect(await payOf(teacher, teacher)).toMatchObject({ salaries: [starting], canManage: false });

    await admin.delete(`/people/${teacher.id}/salaries/2027-03-01`);
    expect((await admin.try.delete(`/people/${teacher.id}/salaries/1900-01-01`)).status).toBe(422);
    expect((await payOf(teacher)).salaries).toEqual([starting]);
  });

  test('a rise is previewed, then given to the department’s staff of that date', async () => {
    const others = [
      await school.enter({ department: 'Arts' }),
      await school.enter({ exitDate: '2027-02-28' }),
      await school.enter({ joinDate: '2027-03-01' }),
    ];
    const outcome = { revised: 1, monthlyBefore: '30000.00', monthlyAfter: '33000.00' };
    const query = new URLSearchParams({ ...rise, department: 'Science' });
    expect(await admin.get(`/salary-revisions/preview?${query}`)).toMatchObject(outcome);
    expect(await newest(teacher)).toBe('30000.00');

    expect(await admin.post('/salary-revisions', { ...rise, department: 'Science' })).toMatchObject(
      outcome,
    );
    expect(await Promise.all([teacher, ...others].map(newest))).toEqual([
      '33000.00',
      '30000.00',
      '30000.00',
      '30000.00',
    ]);
  });

  test('a rise never compounds, and replaces one of the same date only when asked', async () => {
    await admin.post('/salary-revisions', rise);
    expect(await admin.post('/salary-revisions', rise)).toMatchObject({
      revised: 0,
      alreadyRevised: 1,
    });
    await admin.post('/salary-revisions', { ...rise, percent: 3.7, roundTo: 100, replace: true });
    expect(await newest(teacher)).toBe('31100.00');
  });

  test('a Branch Admin’s rise leaves out themselves and other branches', async () => {
    const head = await school.hire({ role: 'branch_admin', name: 'Daniel' });
    const far = await school.enter({ branchId: (await school.addBranch('North')).id });
    expect(await head.post('/salary-revisions', rise)).toMatchObject({
      needAnotherAdmin: ['Daniel'],
    });
    expect(await Promise.all([teacher, head, far].map(newest))).toEqual([
      '33000.00',
      '30000.00',
      '30000.00',
    ]);
  });
});

describe('bank details', () => {
  const account = {
    accountHolder: 'K Raman',
    accountNumber: '0012 3456 7890',
    bankCode: 'coro0001',
    bankName: 'Coromandel',
  };

  test('are masked in every reply and in the audit trail', async () => {
    const replies = [
      await admin.put(`/people/${teacher.id}/bank-details`, account),
      (await payOf(teacher, teacher)).bank,
    ];
    await admin.delete(`/people/${teacher.id}/bank-details`);
    const trail = await server.db.all(sql`
      select action, before, after from audit_log
      where record_id = ${teacher.id} and action like 'bank%' order by seq`);

    expect(replies[1]).toMatchObject({ accountEnding: '7890', bankCode: 'CORO0001' });
    expect(trail.map(row => row.action)).toEqual(['bank_details.added', 'bank_details.removed']);
    expect(JSON.stringify([replies, trail])).not.toContain('3456');
    expect((await payOf(teacher)).bank).toBeNull();
  });

  test('keep the date of their last real change', async () => {
    const save = fields =>
      admin.put(`/people/${teacher.id}/bank-details`, { ...account, ...fields });
    await save({});
    school.setClock('2027-02-10');
    expect((await save({})).changedOn).toBe('2027-02-01');
    expect((await save({ accountNumber: '999999997890' })).changedOn).toBe('2027-02-10');
  });
});

test('a Branch Admin sets pay only for others in their own branch', async () => {
  const head = await school.hire({ role: 'branch_admin' });
  const far = await school.enter({ branchId: (await school.addBranch('North')).id });
  const stranger = await (await newSchool({ at: '2027-02-01' })).enter();
  const body = {
    accountHolder: 'A',
    accountNumber: '12345678',
    bankCode: '',
    bankName: '',
    throughMonth: '2027-01',
    gross: '1',
    allowances: '0',
    lopDeduction: '0',
    otherDeductions: '0',
    employerContributions: '0',
    amount: '100',
    instalment: '10',
    firstMonth: '2027-02',
    name: 'Bonus',
    kind: 'allowance',
    formula: { type: 'fixed', amount: '1' },
  };
  for (const [{ id }, status] of [
    [teacher, 200],
    [head, 403],
    [far, 403],
    [stranger, 404],
  ]) {
    const replies = await Promise.all([
      head.try.put(`/people/${id}/bank-details`, body),
      head.try.put(`/people/${id}/opening-pay`, body),
      head.try.post('/advances', { ...body, employeeId: id }),
      head.try.post('/pay-rules', { ...body, employeeId: id }),
    ]);
    expect(replies.map(reply => reply.status)).toEqual(Array(4).fill(status));
  }
});
