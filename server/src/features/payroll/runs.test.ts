import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { newSchool, server } from '../../../test/harness';
import { manualLine, payrollOf } from '../../../test/payroll';

let school, admin, teacher;
beforeEach(async () => {
  school = payrollOf(await newSchool());
  admin = school.admin;
  teacher = await school.employ({ name: 'Meera Nair' });
});

test('two unpaid days of twenty cost 3,000, and only publishing shows the payslip', async () => {
  await school.takeUnpaidLeave(teacher, '2027-02-09', '2027-02-10');
  const run = await school.draft();
  expect(run).toMatchObject({
    state: 'draft',
    branchId: null,
    headcount: 1,
    totals: { net: '27000.00' },
  });
  const [payslip] = await school.payslips(run);
  expect(payslip).toMatchObject({
    runId: run.id,
    employeeId: teacher.id,
    gross: '30000.00',
    allowances: '0.00',
    lopDays: 2,
    lopDeduction: '3000.00',
    otherDeductions: '0.00',
    net: '27000.00',
    flagged: false,
  });

  expect((await school.tryStep(run, 'publish')).status).toBe(409);
  await school.step(run, 'finalize');
  expect((await teacher.get('/payslips')).items).toEqual([]);
  await Promise.all([school.step(run, 'publish'), school.step(run, 'publish')]);
  const { items } = await teacher.get('/notifications');
  expect(items.filter(item => item.kind === 'payslip_published')).toMatchObject([
    { refId: payslip.id },
  ]);
});

test('a month is generated once, and a retry with the same id answers with that run', async () => {
  const request = { id: randomUUID(), month: '2027-02', branchId: school.branch.id };
  await admin.post('/payroll/runs', request);
  expect((await admin.post('/payroll/runs', request)).id).toBe(request.id);
  for (const branchId of [school.branch.id, null]) {
    expect(await admin.try.post('/payroll/runs', { month: '2027-02', branchId })).toMatchObject({
      status: 409,
      body: { message: 'Payroll for February 2027 has already been generated.' },
    });
  }
  expect((await admin.get('/payroll/runs')).items).toHaveLength(1);
});

test('recalculating keeps a payslip’s id and manual lines; discarding drops them', async () => {
  const run = await school.draft();
  const [{ id }] = await school.payslips(run);
  const edited = await admin.patch(
    `/payslips/${id}`,
    manualLine('allowance', '600', { quantity: 14 }),
  );
  expect(edited).toMatchObject({
    allowances: '8400.00',
    manualLines: [{ amount: '600.00', quantity: 14 }],
  });

  await school.raise(teacher, '2027-02-15', '36000');
  expect((await school.step(run, 'recalculate')).totals.net).toBe('41400.00');
  expect(await school.payslips(run)).toMatchObject([{ id, gross: '33000.00' }]);

  await admin.delete(`/payroll/runs/${run.id}`);
  expect((await school.draft()).totals.net).toBe('33000.00');
});

test.each([
  ['-5', {}, 'amount'],
  ['1.005', {}, 'amount'],
  ['99999999999', { quantity: 10_000 }, 'amount'],
  ['600', { quantity: 1.005 }, 'quantity'],
  ['600', { label: ' ' }, 'label'],
])('a manual line of %s with %j is refused beside its %s', async (amount, fields, field) => {
  const [{ id }] = await school.payslips(await school.draft());
  const { body } = await admin.try.patch(
    `/payslips/${id}`,
    manualLine('allowance', amount, fields),
  );
  expect(Object.keys(body.fields)).toEqual([`manualLines.0.${field}`]);
});

test('a negative net is flagged and stops Finalize until it is put right', async () => {
  const run = await school.draft();
  const [{ id }] = await school.payslips(run);
  const payslip = await admin.patch(`/payslips/${id}`, manualLine('deduction', '31000'));
  expect(payslip).toMatchObject({ net: '-1000.00', flagged: true });
  expect((await school.tryStep(run, 'finalize')).body.code).toBe('negative_net');
  await admin.patch(`/payslips/${id}`, manualLine('deduction', '30000'));
  expect(await school.step(run, 'finalize')).toMatchObject({
    state: 'finalized',
    totals: { net: '0.00' },
  });
});

test.each([
  ['leave is approved', () => school.takeUnpaidLeave(teacher, '2027-02-09')],
  ['someone joins', () => school.employ({ joinDate: '2027-02-15' })],
  [
    'someone turns out to have left',
    () => admin.patch(`/people/${teacher.id}`, { exitDate: '2027-01-20' }),
  ],
  ['a rule is added', () => school.addRule({ type: 'fixed', amount: '200' })],
  [
    'an advance is entered',
    () =>
      admin.post('/advances', {
        employeeId: teacher.id,
        amount: '900',
        instalment: '300',
        firstMonth: '2027-02',
        note: '',
      }),
  ],
  [
    'the salary is split',
    () =>
      admin.patch('/payroll/settings', {
        split: [{ id: crypto.randomUUID(), name: 'Basic', percent: 100 }],
      }),
  ],
])('a draft is outdated, and not finalized, once %s', async (_, change) => {
  const run = await school.draft();
  await change();
  expect((await school.read(run, 'review')).outdated).toBe(true);
  expect(await school.tryStep(run, 'finalize')).toMatchObject({
    status: 409,
    body: { code: 'outdated' },
  });
  await school.step(run, 'recalculate');
  expect((await school.read(run, 'review')).outdated).toBe(false);
  expect((await school.step(run, 'finalize')).state).toBe('finalized');
});

test('a finalized run refuses every change, and keeps the names that it was finalized with', async () => {
  const run = await school.draft();
  await admin.patch(`/people/${teacher.id}`, { name: 'Meera Nayar' });
  await school.step(run, 'finalize');
  await admin.patch(`/people/${teacher.id}`, { name: 'Meera Rao' });
  const [payslip] = await school.payslips(run);
  expect(payslip).toMatchObject({ name: 'Meera Nayar', canEdit: false });

  const replies = [
    await admin.try.patch(`/payslips/${payslip.id}`, manualLine('allowance', '1')),
    await school.tryStep(run, 'recalculate'),
    await school.tryStep(run, 'finalize'),
    await school.tryStep(run, 'pay-open-items'),
    await admin.try.delete(`/payroll/runs/${run.id}`),
    await admin.try.patch(`/people/${teacher.id}`, { grossMonthly: '31000' }),
    await admin.try.delete(`/people/${teacher.id}`),
  ];
  expect(replies.map(reply => reply.status)).toEqual(Array(7).fill(409));
});

test('the database itself refuses to change a finalized run', async () => {
  const { id } = await school.close();
  const march = await school.draft('2027-03');
  for (const statement of [
    `update payslips set gross = gross + 1, net = net + 1 where run_id = '${id}'`,
    `update payslips set run_id = '${march.id}' where run_id = '${id}'`,
    `update payslips set run_id = '${id}' where run_id = '${march.id}'`,
    `delete from payslips where run_id = '${id}'`,
    `delete from employees where id = '${teacher.id}'`,
    `delete from payroll_run_branches where run_id = '${id}'`,
    `update payroll_runs set state = 'draft', finalized_at = null, policy = null where id = '${id}'`,
    `delete from payroll_runs where id = '${id}'`,
  ]) {
    await expect(server.db.script(statement)).rejects.toThrow('A finalized run never changes');
  }
});

test('someone entered by mistake leaves the draft and its totals when they are deleted', async () => {
  const mistake = await school.employ();
  const run = await school.draft();
  await admin.delete(`/people/${mistake.id}`);
  expect(await school.step(run, 'finalize')).toMatchObject({
    headcount: 1,
    totals: { net: '30000.00' },
  });
});

test('an advance of 20,000 is recovered by finalized runs as 6,000 three times and 2,000', async () => {
  await admin.post('/advances', {
    employeeId: teacher.id,
    amount: '20000',
    instalment: '6000',
    firstMonth: '2027-02',
  });
  await admin.delete(`/payroll/runs/${(await school.draft()).id}`);
  const recovered = [];
  for (const month of ['02', '03', '04', '05', '06']) {
    recovered.push(Number((await school.close(`2027-${month}`)).totals.otherDeductions));
  }
  expect(recovered).toEqual([6000, 6000, 6000, 2000, 0]);
});

test('a yearly amount spreads what is left, without arrears, and starts again each year', async () => {
  await admin.patch('/payroll/settings', { financialYearStart: 4 });
  const tax = await school.addRule({ type: 'yearly', amount: '9000' }, { firstMonth: '2027-01' });
  const takenIn = async month => Number((await school.close(month)).totals.otherDeductions);
  expect(await takenIn('2027-01')).toBe(3000);
  await admin.patch(`/pay-rules/${tax.id}`, {
    from: '2027-01',
    formula: { type: 'yearly', amount: '12000' },
  });
  expect([await takenIn('2027-02'), await takenIn('2027-03'), await takenIn('2027-04')]).toEqual([
    4500, 4500, 1000,
  ]);
});

test('a yearly amount is taken once when months are finalized out of order', async () => {
  await school.addRule({ type: 'yearly', amount: '12000' }, { firstMonth: '2027-11' });
  expect((await school.close('2027-12')).totals.otherDeductions).toBe('12000.00');
  expect((await school.close('2027-11')).totals.otherDeductions).toBe('0.00');
});
