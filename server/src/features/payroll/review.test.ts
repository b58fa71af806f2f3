import { beforeEach, expect, test } from 'vitest';
import { newSchool } from '../../../test/harness';
import { manualLine, payrollOf } from '../../../test/payroll';

let school, admin;
beforeEach(async () => {
  school = payrollOf(await newSchool());
  admin = school.admin;
});

async function disputedAbsence(fields = {}) {
  const teacher = await school.employ(fields);
  school.setClock('2027-02-26');
  await school.mark(teacher, 'absent', '2027-02-09');
  const correction = await teacher.post('/corrections', { date: '2027-02-09', reason: 'I was in' });
  return { teacher, correction };
}

test('Finalize lists every kind of open item, and waits for a choice on those raised later too', async () => {
  const teacher = await school.hire();
  await school.enter();
  await school.enter();
  await school.advanceTo('2027-02-01 09:00');
  await teacher.checkIn(800);
  await school.advanceTo('2027-02-02 12:00');
  await teacher.post('/corrections', { date: '2027-02-02', reason: 'Flat battery' });
  await school.askUnpaidLeave(teacher, '2027-02-26', '2027-03-01');
  await school.askUnpaidLeave(teacher, '2027-03-08');

  const run = await school.draft();
  expect(run.totals.lopDeduction).toBe('0.00');
  const { undecided, openItems } = await school.read(run, 'review');
  expect(undecided).toBe(5);
  expect(openItems.map(item => `${item.people} ${item.kind}`).sort()).toEqual([
    '1 correction',
    '1 leave',
    '1 outside',
    '2 held',
  ]);
  expect(await school.tryStep(run, 'finalize')).toMatchObject({
    status: 409,
    body: {
      code: 'open_items',
      message: expect.stringMatching(/1 leave request.*2 held absences/),
    },
  });

  await school.step(run, 'pay-open-items');
  const late = await school.askUnpaidLeave(teacher, '2027-02-15');
  expect(await school.read(run, 'review')).toMatchObject({ undecided: 1, paidForNow: 5 });
  expect((await school.tryStep(run, 'finalize')).status).toBe(409);
  await admin.post(`/leave/${late.id}/reject`, { comment: 'Exams' });
  expect((await school.step(run, 'finalize')).state).toBe('finalized');
});

test.each([
  ['reject', '28500.00'],
  ['approve', '30000.00'],
])(
  'a disputed absence is paid for as long as it is open; on %s the next net is %s',
  async (decision, net) => {
    const { correction } = await disputedAbsence();
    const run = await school.draft();
    expect(run.totals.net).toBe('28500.00');
    expect((await school.step(run, 'pay-open-items')).totals.net).toBe('30000.00');
    await school.step(run, 'finalize');
    expect((await school.close('2027-03')).totals.net).toBe('30000.00');

    await admin.post(`/corrections/${correction.id}/${decision}`, { comment: 'Checked' });
    expect((await school.close('2027-04')).totals.net).toBe(net);
  },
);

test('an absence paid for now is recovered when the leave that would have covered it is cancelled', async () => {
  const teacher = await school.employ();
  school.setClock('2027-02-26');
  await school.mark(teacher, 'absent', '2027-02-09');
  const request = await school.askUnpaidLeave(teacher, '2027-02-09');
  await school.step(await school.step(await school.draft(), 'pay-open-items'), 'finalize');
  await teacher.post(`/leave/${request.id}/cancel`);
  expect((await school.draft('2027-03')).totals.otherDeductions).toBe('1500.00');
});

test('a Branch Admin cannot choose to pay an open item that is only their own', async () => {
  const { teacher: head } = await disputedAbsence({ role: 'branch_admin' });
  const { id } = await school.draft('2027-02', school.branch.id);
  expect((await head.try.post(`/payroll/runs/${id}/pay-open-items`)).status).toBe(403);
});

test('each concern is counted, and lists its payslips', async () => {
  const staff = {};
  for (const name of ['Absentee', 'Banker', 'Debtor', 'Leaver', 'Steady']) {
    staff[name] = await school.employ({ name });
  }
  await school.close('2027-01');
  school.setClock('2027-02-26');
  await school.employ({ name: 'Joiner', joinDate: '2027-02-15' });
  await school.mark(staff.Absentee, 'absent', '2027-02-09');
  await admin.patch(`/people/${staff.Leaver.id}`, { exitDate: '2027-02-12' });
  await admin.put(`/people/${staff.Banker.id}/bank-details`, {
    accountHolder: 'B',
    accountNumber: '00123456',
    bankCode: '',
    bankName: '',
  });
  const run = await school.draft();
  const [debtor] = await school.payslips(run, 'q=debtor');
  await admin.patch(`/payslips/${debtor.id}`, manualLine('deduction', '40000'));

  const { concerns } = await school.read(run, 'review');
  for (const [concern, names] of Object.entries({
    flagged: ['Debtor'],
    absences: ['Absentee'],
    arrears: [],
    movers: ['Joiner', 'Leaver'],
    bank: ['Banker'],
    changed: ['Absentee', 'Debtor', 'Leaver'],
  })) {
    expect(concerns[concern]).toBe(names.length);
    expect(await school.payslips(run, `concern=${concern}`)).toMatchObject(
      names.map(name => ({ name })),
    );
  }
  const [{ change }] = await school.payslips(run);
  expect(change).toEqual({
    amount: '-1500.00',
    reasons: [{ label: 'Leave without pay', effect: '-1500.00' }],
  });
});

test.each([
  ['6000', 0],
  ['20000', 1],
])('a leaver’s advance of %s at 6,000 a month leaves %i owing', async (amount, owing) => {
  const { id: employeeId } = await school.employ({ exitDate: '2027-02-26' });
  await admin.post('/advances', { employeeId, amount, instalment: '6000', firstMonth: '2027-02' });
  expect((await school.read(await school.draft(), 'review')).leaversWithAdvances).toBe(owing);
});
