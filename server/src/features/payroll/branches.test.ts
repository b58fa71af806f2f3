import { beforeEach, expect, test } from 'vitest';
import { newSchool } from '../../../test/harness';
import { manualLine, payrollOf } from '../../../test/payroll';

let school, admin, main, north, meera, arjun;
beforeEach(async () => {
  school = payrollOf(await newSchool());
  ({ admin, branch: main } = school);
  north = await school.addBranch('North Campus');
  meera = await school.employ({ name: 'Meera' });
  arjun = await school.employ({ name: 'Arjun', branchId: north.id });
});

const namesIn = async run => (await school.payslips(run)).map(payslip => payslip.name);
const transferMeera = () =>
  admin.patch(`/people/${meera.id}`, { branchId: north.id, from: '2027-02-15' });

test('an all-branch run takes the branches that have no run yet', async () => {
  const own = await school.draft('2027-02', main.id);
  const rest = await school.draft();
  expect([await namesIn(own), await namesIn(rest)]).toEqual([['Meera'], ['Arjun']]);
  await admin.delete(`/payroll/runs/${own.id}`);
  expect(await namesIn(await school.step(rest, 'recalculate'))).toEqual(['Arjun', 'Meera']);
});

test('the branch at the month’s end takes a transferred person’s line from the old draft', async () => {
  const old = await school.draft('2027-02', main.id);
  await admin.patch(
    `/payslips/${(await school.payslips(old))[0].id}`,
    manualLine('allowance', '500'),
  );
  await transferMeera();
  const taken = await school.draft('2027-02', north.id);
  expect(await school.payslips(taken, 'q=meera')).toMatchObject([
    { branchName: 'North Campus', net: '30500.00' },
  ]);
  expect(await school.step(old, 'finalize')).toMatchObject({
    headcount: 0,
    totals: { net: '0.00' },
  });
});

test('someone whose old branch has finalized their month is not paid for it again', async () => {
  await school.close('2027-02', main.id);
  await transferMeera();
  expect(await namesIn(await school.close('2027-02', north.id))).toEqual(['Arjun']);
  expect((await school.draft('2027-03')).totals.net).toBe('60000.00');
});

test('a transfer into a finalized branch is a missed month, which is never paid twice', async () => {
  const old = await school.draft('2027-02', main.id);
  await school.close('2027-02', north.id);
  await transferMeera();
  const march = await school.step(await school.draft('2027-03'), 'missed-months', { pay: true });
  expect((await school.step(march, 'finalize')).totals.net).toBe('90000.00');

  await admin.patch(`/people/${meera.id}`, { branchId: main.id, from: '2027-02-15' });
  expect(await namesIn(await school.step(old, 'recalculate'))).toEqual([]);
});

test('a rule reaches everyone, a branch or a person', async () => {
  const fixed = amount => ({ type: 'fixed', amount });
  await school.addRule(fixed('1'), { name: 'All' });
  await school.addRule(fixed('20'), { name: 'North', branchId: north.id });
  await school.addRule(fixed('300'), { name: 'Own', employeeId: meera.id });
  const payslips = await school.payslips(await school.draft());
  expect(payslips.map(payslip => payslip.otherDeductions)).toEqual(['21.00', '301.00']);
});

test('a Branch Admin runs their own branch, but edits neither their own line nor another branch’s', async () => {
  const head = await school.employ({ name: 'Daniel', role: 'branch_admin' });
  const generate = branchId => head.try.post('/payroll/runs', { month: '2027-02', branchId });
  expect([(await generate(null)).status, (await generate(north.id)).status]).toEqual([403, 403]);
  const run = (await generate(main.id)).body;
  const other = await school.draft('2027-02', north.id);

  const { items } = await head.get(`/payroll/runs/${run.id}/payslips`);
  expect(items.map(payslip => payslip.canEdit)).toEqual([false, true]);
  const statuses = [];
  for (const { id } of [...items, ...(await school.payslips(other))]) {
    statuses.push((await head.try.patch(`/payslips/${id}`, manualLine('allowance', '1'))).status);
  }
  expect(statuses).toEqual([403, 200, 403]);
  expect((await head.try.get(`/payroll/runs/${other.id}/payslips`)).status).toBe(403);
  expect((await head.get('/payroll/runs')).items).toMatchObject([{ id: run.id }]);
  expect((await head.post(`/payroll/runs/${run.id}/finalize`)).state).toBe('finalized');
});

test('a Branch Admin sees only their part of an all-branch run, and cannot finalize it', async () => {
  const head = await school.employ({ name: 'Daniel', role: 'branch_admin', branchId: north.id });
  const { id } = await school.draft();
  const part = { id, headcount: 2, totals: { net: '60000.00' }, canManage: false };
  expect(await head.get(`/payroll/runs/${id}`)).toMatchObject(part);
  expect((await head.get('/payroll/runs')).items).toMatchObject([part]);
  const { items } = await head.get(`/payroll/runs/${id}/payslips`);
  expect(items.map(payslip => payslip.employeeId)).toEqual([arjun.id, head.id]);
  expect((await head.try.post(`/payroll/runs/${id}/finalize`)).status).toBe(403);
});

test('a run is forbidden to a teacher and unknown to another institution', async () => {
  const { id } = await school.draft();
  const stranger = (await newSchool()).admin;
  for (const part of ['', '/payslips', '/review', '/loose-ends']) {
    expect((await meera.try.get(`/payroll/runs/${id}${part}`)).status).toBe(403);
    expect((await stranger.try.get(`/payroll/runs/${id}${part}`)).status).toBe(404);
  }
});
