import { payrollOf } from '../server/test/payroll';
import { choose, expect, fill, openTab, press, seen, test, WIDE } from './support/fixtures';
import { withPatience } from './support/patience';

async function confirm(page, action: string) {
  await press(page, action);
  await page.getByRole('dialog', { name: /\?$/ }).getByRole('button', { name: action }).click();
}

test('a bursar decides what is open, adds lectures, finalizes and publishes', async ({
  school,
  signIn,
}) => {
  const payroll = payrollOf(school);
  const meera = await payroll.employ({ name: 'Meera Nair' });
  const arjun = await payroll.employ({ name: 'Arjun Rao' });
  await payroll.close('2027-01');
  await payroll.askUnpaidLeave(meera, '2027-02-09');
  await payroll.askUnpaidLeave(arjun, '2027-02-10');
  school.setClock('2027-03-01');
  const page = await signIn(school.admin, WIDE);
  await press(page, 'Payroll');
  await press(page, 'Generate draft');

  await press(page, /2 open items/);
  await press(page, /Meera Nair Leave request/);
  await press(page, 'Approve');
  await press(page, 'Pay them for now');
  await expect(seen(page, '1 open item paid for now')).toBeVisible();

  await press(page, /Arjun Rao/);
  await press(page, 'Edit lines');
  await fill(page, { 'What for': 'Lectures', Quantity: '14', 'Rate (INR)': '600' });
  await expect(seen(page, '₹8,400.00')).toBeVisible();
  await press(page, 'Save');
  await expect(seen(page, '₹8,400.00 more than last month')).toBeVisible();
  await press(page, 'Close');

  await choose(page, 'Differs from last month');
  await expect(page).toHaveURL(/concern=changed/);
  await expect(seen(page, '−₹1,500.00 · Leave without pay')).toBeVisible();
  await confirm(page, 'Finalize');
  await withPatience(page);
  await confirm(page, 'Publish');
  await expect(seen(page, 'February 2027 is published')).toBeVisible();
  expect((await arjun.get('/payslips')).items).toMatchObject([{ net: '38400.00' }]);
});

test('a negative net stops Finalize, and a discarded month can be generated again', async ({
  school,
  signIn,
}) => {
  const payroll = payrollOf(school);
  const head = await payroll.employ({ role: 'branch_admin', grossMonthly: '50000' });
  await payroll.employ({ name: 'Meera Nair' });
  await payroll.addRule({ type: 'fixed', amount: '31000' });
  school.setClock('2027-02-26');
  const page = await signIn(head);
  await openTab(page, 'Payroll');
  await press(page, 'Generate draft');
  await press(page, /1 negative net/);
  await expect(seen(page, '−₹1,000.00')).toBeVisible();
  await press(page, 'Finalize');
  await expect(seen(page, 'A net is negative')).toBeVisible();
  await press(page, 'OK');

  await press(page, 'Discard draft');
  await press(page, 'Discard');
  await expect(seen(page, 'No payroll yet')).toBeVisible();
  await press(page, 'Generate draft');
  await expect(seen(page, '1 negative net')).toBeVisible();
});

test('an Admin pays a missed month and settles what a leaver owes', async ({ school, signIn }) => {
  const payroll = payrollOf(school);
  const leaver = await payroll.employ({ name: 'Arjun Rao' });
  await payroll.close();
  school.setClock('2027-03-26');
  await school.admin.patch(`/people/${leaver.id}`, { exitDate: '2027-02-12' });
  await payroll.employ({ name: 'Meera Nair', joinDate: '2027-02-22' });
  const page = await signIn(school.admin);
  await page.goto(`/payroll/runs/${(await payroll.draft('2027-03')).id}`);

  await press(page, /1 person missed an earlier run/);
  await confirm(page, 'Pay');
  await expect(seen(page, 'All settled')).toBeVisible();
  await press(page, 'Close');
  await expect(seen(page, '₹37,500.00')).toBeVisible();

  await press(page, /1 leaver was overpaid/);
  await expect(seen(page, '₹15,000.00')).toBeVisible();
  await confirm(page, 'Mark as settled');
  await press(page, 'Close');
  await expect(seen(page, 'Nothing is waiting')).toBeVisible();
});

test('a draft leads to the advance that a leaver still owes', async ({ school, signIn }) => {
  const payroll = payrollOf(school);
  const { id: employeeId } = await payroll.employ({ exitDate: '2027-02-26' });
  await school.admin.post('/advances', {
    employeeId,
    amount: '20000',
    instalment: '6000',
    firstMonth: '2027-02',
  });
  const page = await signIn(school.admin);
  await page.goto(`/payroll/runs/${(await payroll.draft()).id}`);
  await press(page, /1 leaver still owes an advance/);
  await expect(seen(page, '₹20,000.00 owed')).toBeVisible();
});
