import { readSheet } from 'read-excel-file/node';
import { beforeEach, describe, expect, test } from 'vitest';
import { newSchool } from '../../../test/harness';
import { payMonth } from '../../../test/payday';
import { payrollOf } from '../../../test/payroll';

let school;
let admin;
let ana;
let ben;
let fund;
beforeEach(async () => {
  school = await newSchool({ at: '2027-02-01' });
  admin = school.admin;
  ana = await school.hire({ name: '=Ana', code: '007' });
  ben = await school.hire({ name: 'Ben', code: '012', department: 'Arts', grossMonthly: '20000' });
  fund = await admin.post('/pay-rules', {
    name: 'Fund',
    kind: 'deduction',
    firstMonth: '2027-02',
    formula: { type: 'percent', percent: 10 },
  });
  await payrollOf(school).takeUnpaidLeave(ana, '2027-02-09', '2027-02-10');
});

const linesOf = async (path, client = admin) =>
  String(await client.get(path))
    .trim()
    .split('\r\n');

test('the register has a column for each rule, in CSV and xlsx', async () => {
  const { path } = await payMonth(school, '2027-02', []);
  expect(await linesOf(`${path}/register.csv`)).toEqual([
    'Code,Name,Branch,Department,Designation,Working days,Paid days,Unpaid days,Gross,Allowances,Leave without pay,Fund (deduction),Other deductions,Net pay,Employer contributions',
    "007,'=Ana,Main Campus,Science,Teacher,20,18,2,30000.00,0.00,3000.00,2700.00,2700.00,24300.00,0.00",
    '012,Ben,Main Campus,Arts,Teacher,20,20,0,20000.00,0.00,0.00,2000.00,2000.00,18000.00,0.00',
  ]);
  const [, row] = await readSheet(await admin.get(`${path}/register.xlsx`));
  expect([row[0], row[1], row.at(-2)]).toEqual(['007', '=Ana', 24300]);
});

test('totals by department end with the whole run', async () => {
  const { path } = await payMonth(school, '2027-02');
  expect((await linesOf(`${path}/totals-by-department.csv`)).slice(1)).toEqual([
    'Arts,1,20000.00,0.00,0.00,2000.00,18000.00,0.00',
    'Science,1,30000.00,0.00,3000.00,2700.00,24300.00,0.00',
    'All departments,2,50000.00,0.00,3000.00,4700.00,42300.00,0.00',
  ]);
});

test('totals by rule set a refund against its own rule', async () => {
  await payMonth(school, '2027-02');
  await admin.patch(`/pay-rules/${fund.id}`, {
    formula: { type: 'percent', percent: 8 },
    from: '2027-02',
  });
  const { path } = await payMonth(school, '2027-03');
  expect(await linesOf(`${path}/totals-by-rule.csv`)).toEqual([
    'Part of,Line,People,This month,Arrears,Total',
    'Gross,Salary,2,50000.00,0.00,50000.00',
    'Other deductions,Fund,2,4000.00,-940.00,3060.00',
  ]);
});

test('a Branch Admin’s files hold only their branch, and a teacher gets none', async () => {
  const branchId = (await school.addBranch('North')).id;
  const head = await school.hire({ name: 'Head', role: 'branch_admin', branchId });
  const { path } = await payMonth(school, '2027-02');
  expect((await linesOf(`${path}/register.csv`, head)).slice(1)).toEqual([
    expect.stringContaining('Head'),
  ]);
  expect((await head.get(`${path}/bank-transfer`)).unbanked).toMatchObject([{ name: 'Head' }]);
  expect((await ana.try.get(`${path}/register.csv`)).status).toBe(403);
});

describe('the bank transfer file', () => {
  const giveAccount = ({ id }, accountNumber) =>
    admin.put(`/people/${id}/bank-details`, {
      accountHolder: 'Holder',
      accountNumber,
      bankCode: 'CORO1',
      bankName: 'Coromandel',
    });

  test('waits for the run to be finalized', async () => {
    const { path } = await payMonth(school, '2027-02', []);
    expect((await admin.try.get(`${path}/bank-transfer.csv?skipUnbanked=true`)).status).toBe(409);
  });

  test('leaves nobody out without saying so', async () => {
    await giveAccount(ana, '000123456');
    const { path } = await payMonth(school, '2027-02', ['finalize']);
    expect(await admin.get(`${path}/bank-transfer`)).toMatchObject({
      people: 1,
      total: '24300.00',
      unbanked: [{ name: 'Ben', net: '18000.00' }],
    });
    expect((await admin.try.get(`${path}/bank-transfer.csv`)).body.message).toBe(
      'There are no bank details for Ben (012).',
    );
    expect((await linesOf(`${path}/bank-transfer.csv?skipUnbanked=true`)).slice(1)).toEqual([
      "007,'=Ana,Holder,000123456,CORO1,Coromandel,24300.00,INR,Salary February 2027",
    ]);
    await giveAccount(ben, '000999999');
    expect(await linesOf(`${path}/bank-transfer.csv`)).toHaveLength(3);
  });
});
