import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { addMonths } from '@school-hr/core/rules/dates';
import { feb } from '@school-hr/core/test/pay';
import { newSchool, server } from '../../../test/harness';
import { manualLine, payrollOf } from '../../../test/payroll';
import { sql } from '../../db/sql';

let school, admin, teacher;
async function startAfresh() {
  school = payrollOf(await newSchool());
  admin = school.admin;
  teacher = await school.employ();
  school.setClock('2027-03-01');
}
beforeEach(startAfresh);

async function arrearsIn(run) {
  return (await school.payslips(run))
    .flatMap(payslip => payslip.lines.filter(line => line.source === 'arrears'))
    .map(({ kind, label, amount }) => [kind, label, amount]);
}

test('a February day forgiven is paid once, at February’s rate, with a line for each rule', async () => {
  await school.addRule({ type: 'percent', percent: 12 });
  await school.addRule({ type: 'percent', percent: 10 }, { name: 'Pension', kind: 'employer' });
  await school.addRule({ type: 'fixed', amount: '200' }, { name: 'Club' });
  await school.mark(teacher, 'absent', feb(9));
  const february = await school.close();
  await school.mark(teacher, 'present', feb(9));

  const march = await school.close('2027-03');
  expect(await arrearsIn(march)).toEqual([
    ['allowance', 'Salary arrears for February 2027', '1500.00'],
    ['employer', 'Pension for February 2027', '150.00'],
    ['deduction', 'Fund for February 2027', '180.00'],
  ]);
  expect((await school.payslips(march))[0].lines.find(line => line.forMonth).working).toBe(
    'February 2027 now comes to 30,000 (gross of 30,000 with no unpaid days), against 28,500 so far',
  );
  expect(
    await server.db.all(sql`select from unsettled_months where employee_id = ${teacher.id}`),
  ).toEqual([]);
  expect(await arrearsIn(await school.draft('2027-04'))).toEqual([]);
  expect(await admin.get(`/payroll/runs/${february.id}`)).toEqual(february);
});

test('of two drafts that carry the same arrears, only the first to be finalized pays them', async () => {
  await school.close();
  await school.takeUnpaidLeave(teacher, feb(9));
  const [march, april] = [await school.draft('2027-03'), await school.draft('2027-04')];
  expect((await school.step(march, 'finalize')).totals.net).toBe('28500.00');
  expect((await school.tryStep(april, 'finalize')).status).toBe(409);
  expect((await school.step(april, 'recalculate')).totals.net).toBe('30000.00');
});

test('a recovery shrinks to what the pay allows, and the rest carries on', async () => {
  await school.close();
  await school.mark(teacher, 'absent', feb(8), feb(12));
  const march = await school.draft('2027-03');
  const [{ id }] = await school.payslips(march);
  const payslip = await admin.patch(`/payslips/${id}`, manualLine('deduction', '28000'));
  expect(payslip).toMatchObject({ net: '0.00', flagged: false });
  await school.step(march, 'finalize');
  expect(await arrearsIn(await school.close('2027-04'))).toEqual([
    ['deduction', 'Salary overpaid for February 2027', '5500.00'],
  ]);
  expect(await arrearsIn(await school.draft('2027-05'))).toEqual([]);
});

test('a change of settings leaves a finalized month as it was calculated', async () => {
  const [basic, rest] = ['Basic', 'Rest'].map(name => ({ id: randomUUID(), name }));
  const splitAt = percent => [
    { ...basic, percent },
    { ...rest, percent: 100 - percent },
  ];
  await admin.patch('/payroll/settings', { split: splitAt(50) });
  await school.addRule({ type: 'percent', percent: 12, partId: basic.id });
  await school.mark(teacher, 'absent', feb(9), feb(10));
  expect((await school.close()).totals.otherDeductions).toBe('1620.00');

  await admin.patch('/payroll/settings', { split: splitAt(60), deductAbsence: false });
  await school.mark(teacher, 'present', feb(9));
  const arrears = await arrearsIn(await school.draft('2027-03'));
  expect(arrears.map(line => line.at(-1))).toEqual(['1500.00', '90.00']);
});

test('a leaver who is still owed gets a line, with none of the new month’s rules', async () => {
  await school.addRule({ type: 'fixed', amount: '200' });
  await admin.patch(`/people/${teacher.id}`, { exitDate: feb(26) });
  await school.close();
  await school.raise(teacher, feb(15), '36000');
  expect(await school.payslips(await school.close('2027-03'))).toMatchObject([
    { movement: 'former', gross: '0.00', net: '3000.00' },
  ]);
  expect((await school.draft('2027-04')).headcount).toBe(0);
});

test('what a leaver owes is listed in each run until it is settled outside the app', async () => {
  await school.close();
  await admin.patch(`/people/${teacher.id}`, { exitDate: feb(12) });
  expect((await school.close('2027-03')).headcount).toBe(0);
  const april = await school.draft('2027-04');
  expect((await school.read(april, 'loose-ends')).debts.items).toMatchObject([
    { employeeId: teacher.id, months: ['2027-02'], amount: '15000.00' },
  ]);
  await school.step(april, 'settle-debt', { employeeId: teacher.id });
  expect((await school.read(april, 'loose-ends')).debts.count).toBe(0);
  expect((await school.step(april, 'finalize')).headcount).toBe(0);
});

test('a finalized month without a payslip is paid only if an admin says so', async () => {
  await school.close('2027-01');
  await school.close();
  const { id: employeeId } = await school.employ({ joinDate: '2020-06-01', grossMonthly: '20000' });
  expect(await arrearsIn(await school.close('2027-03'))).toEqual([]);

  const april = await school.draft('2027-04');
  const missed = async run => (await school.read(run, 'loose-ends')).missedMonths.items;
  expect(await missed(april)).toMatchObject([
    { employeeId, months: ['2027-01', '2027-02'], amount: '40000.00' },
  ]);
  await school.step(april, 'missed-months', { pay: true, employeeId, month: '2027-02' });
  await school.step(april, 'missed-months', { pay: false });
  expect(await arrearsIn(await school.step(april, 'finalize'))).toEqual([
    ['allowance', 'Salary arrears for February 2027', '20000.00'],
  ]);

  await admin.post('/holidays', { name: 'Flood', start: '2027-01-29', end: feb(1) });
  const may = await school.draft('2027-05');
  expect([await missed(may), await arrearsIn(may)]).toEqual([[], []]);
});

const weekday = fc.tuple(fc.nat(3), fc.nat(4)).map(([week, day]) => feb(1 + week * 7 + day));
const CHANGES = {
  absence: date => school.mark(teacher, 'absent', date),
  pardon: date => school.mark(teacher, 'present', feb(1), date),
  leave: date => school.takeUnpaidLeave(teacher, date),
  rise: (date, size) => school.raise(teacher, date, String(28_000 + size * 777)),
  holiday: date => admin.post('/holidays', { name: 'Closed', start: date, end: date }),
  week: from => admin.patch(`/people/${teacher.id}`, { from, week: [1, 1, 1, 1, 1, 0.5, 0] }),
  joining: joinDate => admin.patch(`/people/${teacher.id}`, { joinDate }),
  rule: (name, size) =>
    school.addRule({ type: 'percent', percent: size, rounding: 'up' }, { name }),
};
const change = fc.tuple(
  fc.constantFrom(...Object.keys(CHANGES)),
  weekday,
  fc.integer({ min: 1, max: 9 }),
);

test('after any back-dated changes, February’s pay and its arrears equal a run made afterwards', async () => {
  async function apply(changes) {
    for (const [name, ...details] of changes) {
      // Both schools refuse the same changes, such as leave on a holiday.
      await CHANGES[name](...details).catch(({ message }) =>
        expect(message).toMatch(/answered (409|422)/),
      );
    }
  }
  const batches = fc.array(fc.array(change, { minLength: 1, maxLength: 3 }), {
    minLength: 2,
    maxLength: 3,
  });
  await fc.assert(
    fc.asyncProperty(batches, async byMonth => {
      await startAfresh();
      let paid = Number((await school.close()).totals.net);
      for (const [index, changes] of byMonth.entries()) {
        await apply(changes);
        for (const [kind, label, amount] of await arrearsIn(
          await school.close(addMonths('2027-03', index)),
        )) {
          paid += label.endsWith('February 2027') ? amount * (kind === 'allowance' ? 1 : -1) : 0;
        }
      }
      await startAfresh();
      await apply(byMonth.flat());
      expect(paid.toFixed(2)).toBe((await school.draft()).totals.net);
    }),
    { seed: 1, numRuns: 12 },
  );
});
