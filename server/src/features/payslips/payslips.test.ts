import { beforeEach, describe, expect, test } from 'vitest';
import { newSchool } from '../../../test/harness';
import { payMonth } from '../../../test/payday';
import { payrollOf } from '../../../test/payroll';

let school;
let admin;
let teacher;
beforeEach(async () => {
  school = await newSchool({ at: '2027-02-01' });
  admin = school.admin;
  teacher = await school.hire({ name: 'Ana <b>கவிதா</b>' });
});

const statusesFor = (client, { id }) =>
  Promise.all(
    ['', '/print', '/pdf'].map(
      async view => (await client.try.get(`/payslips/${id}${view}`)).status,
    ),
  );

test('staff see nothing of a run until it is published', async () => {
  const { path, payslips } = await payMonth(school, '2027-02', []);
  for (const step of ['finalize', 'publish']) {
    expect((await teacher.get('/payslips')).items).toEqual([]);
    expect(await statusesFor(teacher, payslips[0])).toEqual([404, 404, 404]);
    await admin.post(`${path}/${step}`);
  }
  expect((await teacher.get('/payslips')).items).toMatchObject([
    { net: '30000.00', flagged: false },
  ]);
  expect(await statusesFor(teacher, payslips[0])).toEqual([200, 200, 200]);
});

test('a payslip is closed to colleagues, other branches and other institutions', async () => {
  const [payslip] = (await payMonth(school, '2027-01')).payslips;
  const north = await school.addBranch('North');
  const northHead = await school.hire({ role: 'branch_admin', branchId: north.id });
  for (const [client, status] of [
    [await school.hire({ role: 'branch_admin' }), 200],
    [await school.hire(), 403],
    [northHead, 403],
    [(await newSchool({ at: '2027-02-01' })).admin, 404],
  ]) {
    const list = await client.try.get(`/payslips?employeeId=${teacher.id}`);
    const forecast = await client.try.get(`/pay-forecast?employeeId=${teacher.id}`);
    expect([list.status, forecast.status, ...(await statusesFor(client, payslip))]).toEqual(
      Array(5).fill(status),
    );
  }

  await admin.patch(`/people/${teacher.id}`, { branchId: north.id });
  expect((await northHead.get(`/payslips?employeeId=${teacher.id}`)).items).toEqual([]);
  expect((await teacher.get('/payslips')).items).toHaveLength(1);
});

test('the printable page explains each line, and a long payslip is still one PDF page', async () => {
  await payrollOf(school).takeUnpaidLeave(teacher, '2027-02-09', '2027-02-10');
  const [{ id }] = (await payMonth(school, '2027-02', [])).payslips;
  const manualLines = Array(18).fill({ kind: 'allowance', label: 'Lecture', amount: '100' });
  await admin.patch(`/payslips/${id}`, { manualLines });

  const { html } = await admin.get(`/payslips/${id}/print`);
  expect(html).toContain('30,000 ÷ 20 days × 2: 9 and 10 February, unpaid leave');
  expect(html).toMatch(/Draft payslip.*Ana &#60;b&#62;கவிதா.*₹28,800\.00/s);
  const { headers, body } = await admin.try.get(`/payslips/${id}/pdf`);
  expect(headers.get('Content-Disposition')).toContain('payslip-2027-02-T1.pdf');
  expect(body.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

describe('year to date', () => {
  const yearOf = async ({ payslips }) =>
    (await teacher.get(`/payslips/${payslips[0].id}`)).yearToDate;

  test('counts up to the payslip, and starts again with the financial year', async () => {
    await admin.patch('/payroll/settings', { financialYearStart: 4 });
    const runs = [];
    for (const month of ['2027-02', '2027-03', '2027-04']) {
      runs.push(await payMonth(school, month));
    }
    expect(await Promise.all(runs.map(yearOf))).toMatchObject([
      { firstMonth: '2026-04', net: '30000.00' },
      { firstMonth: '2026-04', net: '60000.00' },
      { firstMonth: '2027-04', net: '30000.00' },
    ]);
    const page = await teacher.get('/payslips?limit=2');
    const rest = await teacher.get(`/payslips?cursor=${page.nextCursor}`);
    expect([...page.items, ...rest.items].map(({ month }) => month)).toEqual([
      '2027-04',
      '2027-03',
      '2027-02',
    ]);
  });

  test('gives away no month that is unpublished', async () => {
    await payMonth(school, '2027-01', ['finalize']);
    expect((await yearOf(await payMonth(school, '2027-02'))).net).toBe('30000.00');
  });

  test('takes opening pay in place of the months that it covers', async () => {
    await payMonth(school, '2027-01');
    const february = await payMonth(school, '2027-02');
    await admin.put(`/people/${teacher.id}/opening-pay`, {
      throughMonth: '2027-01',
      gross: '28000',
      allowances: '500',
      lopDeduction: '0',
      otherDeductions: '1500',
      employerContributions: '900',
    });
    expect(await yearOf(february)).toMatchObject({
      openingThrough: '2027-01',
      gross: '58000.00',
      net: '57000.00',
    });
    await admin.delete(`/people/${teacher.id}/opening-pay`);
    expect(await yearOf(february)).toMatchObject({ openingThrough: null, net: '60000.00' });
  });
});

describe('this month so far', () => {
  const months = async () => (await teacher.get('/pay-forecast')).months;

  test('prices each unpaid day, and reveals nothing of a draft’s manual lines', async () => {
    await school.advanceTo('2027-02-03');
    await payrollOf(school).takeUnpaidLeave(teacher, '2027-02-09', '2027-02-09');
    const [{ id }] = (await payMonth(school, '2027-02', [])).payslips;
    await admin.patch(`/payslips/${id}`, {
      manualLines: [{ kind: 'allowance', label: 'Bonus', amount: '777' }],
    });
    expect(await months()).toEqual([
      {
        month: '2027-02',
        lopDays: 2,
        lopDeduction: '3000.00',
        net: '27000.00',
        unpaidDays: [
          { date: '2027-02-02', days: 1, cause: 'absent', cost: '1500.00' },
          { date: '2027-02-09', days: 1, cause: 'unpaid_leave', cost: '1500.00' },
        ],
      },
    ]);
  });

  test('keeps last month’s unpaid days in view until its payslip is published', async () => {
    await payrollOf(school).takeUnpaidLeave(teacher, '2027-02-09', '2027-02-09');
    const { path } = await payMonth(school, '2027-02', ['finalize']);
    school.setClock('2027-03-02');
    expect(await months()).toMatchObject([{ month: '2027-02' }, { month: '2027-03' }]);
    await admin.post(`${path}/publish`);
    expect(await months()).toMatchObject([{ month: '2027-03', lopDays: 0 }]);
  });
});
