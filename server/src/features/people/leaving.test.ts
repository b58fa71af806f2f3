import { setTimeout } from 'node:timers/promises';
import { beforeEach, expect, test } from 'vitest';
import { newSchool } from '../../../test/harness';
import { payrollOf } from '../../../test/payroll';

let school, admin;
beforeEach(async () => {
  school = payrollOf(await newSchool());
  admin = school.admin;
});

const edit = (person, fields) => admin.patch(`/people/${person.id}`, fields);
const recordsOf = async (person, month) =>
  (await admin.get(`/attendance?month=${month}&employeeId=${person.id}`)).items;

test('the months between leaving and coming back are neither paid nor recovered', async () => {
  const driver = await school.employ({ exitDate: '2027-02-12' });
  await school.close('2027-02');
  await school.close('2027-03');
  await school.advanceTo('2027-05-17');
  expect(await edit(driver, { status: 'active' })).toMatchObject({
    status: 'active',
    joinDate: '2026-01-01',
    exitDate: null,
  });

  expect((await school.draft('2027-04')).headcount).toBe(0);
  const may = await school.draft('2027-05');
  expect(may.totals).toMatchObject({ gross: '15714.29', net: '15714.29' });
  expect((await school.read(may, 'loose-ends')).missedMonths.count).toBe(0);
});

test('a break in service has no absences and costs no leave', async () => {
  const teacher = await school.hire();
  school.setClock('2027-02-01');
  await edit(teacher, { status: 'inactive' });
  await school.advanceTo('2027-02-10');
  await edit(teacher, { status: 'active', from: '2027-02-22' });

  expect(await recordsOf(teacher, '2027-02')).toEqual([]);
  expect((await admin.get('/dashboard')).absent).toBe(0);
  expect((await school.askUnpaidLeave(teacher, '2027-02-18', '2027-02-22')).days).toBe(1);
  expect(await school.payslips(await school.draft())).toMatchObject([
    { workingDays: 20, paidDays: 6, net: '9000.00' },
  ]);
});

test('an exit or a return that was entered by mistake can be undone', async () => {
  const [first, second] = [await school.employ(), await school.employ()];
  school.setClock('2027-02-22');
  for (const fields of [{ exitDate: '2027-02-05' }, { exitDate: null }]) {
    await edit(first, fields);
  }
  for (const from of ['2027-02-22', '2027-02-06']) {
    await edit(second, { exitDate: '2027-02-05' });
    await edit(second, { status: 'active', from });
  }
  expect((await school.draft()).totals.net).toBe('60000.00');
});

test('a return is refused as a new join date, which would take back all earlier pay', async () => {
  const { id } = await school.enter({ exitDate: '2027-01-15' });
  const reply = await admin.try.patch(`/people/${id}`, {
    status: 'active',
    joinDate: '2027-02-01',
  });
  expect(reply).toMatchObject({ status: 422, body: { fields: { joinDate: expect.any(String) } } });
});

test('someone deactivated before their join date is paid nothing', async () => {
  const recruit = await school.employ({ joinDate: '2027-02-15' });
  await edit(recruit, { status: 'inactive' });
  const run = await school.draft();
  expect(run.headcount).toBe(0);
  await edit(recruit, { status: 'active' });
  expect((await school.step(run, 'recalculate')).totals.net).toBe('15000.00');
});

test('sending a leaver’s record back unchanged does not make their last day an absence', async () => {
  const teacher = await school.hire();
  school.setClock('2027-02-01');
  const record = await edit(teacher, { status: 'inactive' });
  await school.advanceTo('2027-02-03');
  await edit(teacher, record);
  expect(await recordsOf(teacher, '2027-02')).toEqual([]);
});

test.each([0, 2, 5, 10])(
  'a holiday declared %i ms after deleting someone on leave is saved',
  async delay => {
    const teacher = await school.employ();
    await school.takeUnpaidLeave(teacher, '2027-02-08', '2027-02-12');
    const holiday = { name: 'Founders’ Day', start: '2027-02-10', end: '2027-02-10' };
    const replies = await Promise.all([
      admin.try.delete(`/people/${teacher.id}`),
      setTimeout(delay).then(() => admin.try.post('/holidays', holiday)),
    ]);
    expect(replies.map(reply => reply.status)).toEqual([200, 200]);
  },
);
