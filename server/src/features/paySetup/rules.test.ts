import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { newSchool } from '../../../test/harness';
import { payMonth } from '../../../test/payday';

let school;
let admin;
let teacher;
beforeEach(async () => {
  school = await newSchool({ at: '2027-02-01' });
  admin = school.admin;
  teacher = await school.hire();
});

const fixed = amount => ({ type: 'fixed', amount });
const TRAVEL = { name: 'Travel', kind: 'allowance', firstMonth: '2027-02', formula: fixed('1000') };
const addRule = (fields = {}) => admin.post('/pay-rules', { ...TRAVEL, ...fields });
const payFor = async month => (await payMonth(school, month)).payslips[0];

describe('pay rules', () => {
  const basic = { id: randomUUID(), name: 'Basic', percent: 50 };
  const split = [basic, { id: randomUUID(), name: 'Rest', percent: 50 }];

  test('the manual’s four recipes give its figures', async () => {
    await admin.patch('/payroll/settings', { split, financialYearStart: 4 });
    await admin.patch(`/people/${teacher.id}`, { grossMonthly: '20500' });
    const slabs = [
      { from: '15000', amount: '150' },
      { from: '25000', amount: '200' },
    ];
    for (const [name, formula] of Object.entries({
      Fund: { type: 'percent', percent: 12, partId: basic.id, cap: '1800', rounding: 'nearest' },
      Insurance: { type: 'percent', percent: 0.75, ceiling: '21000', rounding: 'up' },
      Slab: { type: 'slab', slabs },
      Withholding: { type: 'yearly', amount: '6000' },
    })) {
      await addRule({ name, kind: 'deduction', formula, firstMonth: '2027-04' });
    }
    const { lines } = await payFor('2027-04');
    expect(lines.slice(2).map(line => line.amount)).toEqual([
      '1230.00',
      '154.00',
      '150.00',
      '500.00',
    ]);
  });

  test('a change holds from its month, and the rule stops after its last', async () => {
    const { id } = await addRule();
    const edited = await admin.patch(`/pay-rules/${id}`, {
      formula: fixed('1500'),
      from: '2027-03',
      lastMonth: '2027-03',
    });
    expect(edited.versions.map(version => version.formula.amount)).toEqual(['1000.00', '1500.00']);
    expect((await payFor('2027-02')).allowances).toBe('1000.00');
    expect((await payFor('2027-03')).allowances).toBe('1500.00');
    expect((await payFor('2027-04')).allowances).toBe('0.00');
  });

  test('a back-dated change is settled as arrears, and a new name makes no version', async () => {
    const { id } = await addRule();
    await payFor('2027-02');
    await admin.patch(`/pay-rules/${id}`, { formula: fixed('1200'), from: '2027-02' });
    const renamed = await admin.patch(`/pay-rules/${id}`, {
      name: 'Bus',
      formula: fixed('1200.00'),
      from: '2027-03',
    });
    expect(renamed.versions).toHaveLength(1);
    expect((await payFor('2027-03')).allowances).toBe('1400.00');
  });

  test('a rule can be deleted only until a finalized payslip has used it', async () => {
    const [used, unused] = [await addRule(), await addRule({ firstMonth: '2027-03' })];
    await payFor('2027-02');
    await admin.delete(`/pay-rules/${unused.id}`);
    expect((await admin.try.delete(`/pay-rules/${used.id}`)).status).toBe(409);
    expect((await admin.get('/pay-rules')).items).toEqual([used]);
  });

  test('a part stays in the split while a month to be finalized needs it', async () => {
    await admin.patch('/payroll/settings', { split });
    const { id } = await addRule({
      firstMonth: '2027-01',
      formula: { type: 'percent', percent: 12, partId: basic.id },
    });
    await admin.patch(`/pay-rules/${id}`, { lastMonth: '2027-01' });
    expect((await admin.try.patch('/payroll/settings', { split: [] })).status).toBe(409);
    await payFor('2027-01');
    expect((await admin.patch('/payroll/settings', { split: [] })).split).toEqual([]);
  });

  test.each([
    ['lastMonth', { lastMonth: '2027-01' }],
    ['formula.amount', { formula: fixed('1.005') }],
    ['formula.percent', { formula: { type: 'percent', percent: 101 } }],
    ['formula.partId', { formula: { type: 'percent', percent: 1, partId: randomUUID() } }],
    ['formula.slabs', { formula: { type: 'slab', slabs: [] } }],
  ])('a bad %s is refused by name', async (field, fields) => {
    const { status, body } = await admin.try.post('/pay-rules', { ...TRAVEL, ...fields });
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  });

  test('a Branch Admin reads the shared rules of their branch, and sets none', async () => {
    const head = await school.hire({ role: 'branch_admin' });
    const north = await school.addBranch('North');
    const far = await school.enter({ branchId: north.id });
    const { id } = await addRule();
    await addRule({ branchId: north.id });
    await addRule({ employeeId: far.id });
    await addRule({ employeeId: teacher.id });

    expect((await head.get('/pay-rules')).items).toMatchObject([{ id, canManage: false }]);
    expect((await head.get('/pay-rules?personal=true')).items).toMatchObject([
      { employeeId: teacher.id, canManage: true },
    ]);
    const replies = [
      await head.try.post('/pay-rules', { ...TRAVEL, branchId: school.branch.id }),
      await head.try.patch(`/pay-rules/${id}`, { name: 'Mine' }),
      await head.try.delete(`/pay-rules/${id}`),
    ];
    expect(replies.map(reply => reply.status)).toEqual([403, 403, 403]);
  });
});

describe('advances', () => {
  const addAdvance = (fields = {}) =>
    admin.post('/advances', {
      employeeId: teacher.id,
      amount: '20000',
      instalment: '6000',
      firstMonth: '2027-02',
      ...fields,
    });
  const owed = async () => (await teacher.get('/advances')).items[0].owed;

  test('what is owed falls with each finalized run', async () => {
    const id = randomUUID();
    expect(await addAdvance({ id })).toEqual(await addAdvance({ id }));
    const balances = [];
    for (const month of ['2027-02', '2027-03', '2027-04', '2027-05']) {
      await payFor(month);
      balances.push(await owed());
    }
    expect(balances).toEqual(['14000.00', '8000.00', '2000.00', '0.00']);
    expect((await admin.get('/advances?status=open')).items).toEqual([]);
  });

  test('once partly recovered it can be settled, but not deleted or cut below that', async () => {
    const { id } = await addAdvance({ note: 'House move' });
    await payFor('2027-02');
    expect((await admin.try.delete(`/advances/${id}`)).status).toBe(409);
    expect(
      (await admin.try.patch(`/advances/${id}`, { amount: '5000' })).body.fields,
    ).toHaveProperty('amount');
    expect(await admin.patch(`/advances/${id}`, { settled: true })).toMatchObject({
      owed: '0.00',
      note: 'House move',
    });
    expect((await payFor('2027-03')).net).toBe('30000.00');
    expect((await admin.patch(`/advances/${id}`, { settled: false })).owed).toBe('14000.00');
  });

  test('a teacher sees no colleague’s', async () => {
    await addAdvance();
    const colleague = await school.hire();
    expect((await colleague.get('/advances')).items).toEqual([]);
    expect((await colleague.try.get(`/advances?employeeId=${teacher.id}`)).status).toBe(403);
  });
});
