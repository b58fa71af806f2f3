import { payMonth } from '../server/test/payday';
import { button, choose, expect, fill, openTab, press, seen, test, WIDE } from './support/fixtures';
import { withPatience } from './support/patience';

test('an Admin splits gross and sets up a provident fund by its live example', async ({
  school,
  signIn,
}) => {
  await school.enter();
  const page = await signIn(school.admin, WIDE);
  await press(page, 'Pay set-up');

  await press(page, /Salary split/);
  await press(page, 'Add a part');
  await fill(page, { Part: 'Basic', '% of gross': '50' });
  await press(page, 'Save');
  await expect(seen(page, 'The parts must add up to 100%')).toBeVisible();
  await press(page, 'Add a part');
  await fill(page, { Part: 'Other pay' });
  await press(page, 'Save');
  await expect(seen(page, 'Basic 50% · Other pay 50%')).toBeVisible();

  await press(page, /Pay rules/);
  await press(page, 'Add rule');
  await choose(page, 'Percent');
  await fill(page, { 'Name on the payslip': 'Provident fund', Percentage: '12' });
  await choose(page, 'Basic');
  await expect(seen(page, 'Example: ₹1,800.00')).toBeVisible();
  await choose(page, '2 of 20 days unpaid');
  await expect(seen(page, 'Example: ₹1,620.00')).toBeVisible();
  await press(page, 'Save');

  await press(page, /Provident fund.*12% of earned Basic/);
  await fill(page, { 'Cap (INR)': '1500' });
  await press(page, 'Next month');
  await press(page, 'Save');
  await expect(seen(page, 'Before that, from January 2027: 12% of earned Basic')).toBeVisible();
  expect((await payMonth(school, '2027-02')).payslips[0].net).toBe('28500.00');
});

test('a rise for a department shows its cost first, and can be withdrawn', async ({
  school,
  signIn,
}) => {
  await school.enter({ name: 'Meera Nair' });
  await school.enter({ department: 'Arts' });
  const page = await signIn(school.admin);
  await openTab(page, 'More');
  await press(page, 'Pay set-up');
  await press(page, /Give a rise/);
  await fill(page, { 'Rise (%)': '5' });
  await choose(page, 'Science');
  await expect(seen(page, 'From ₹30,000.00 to ₹31,500.00 a month.')).toBeVisible();
  await withPatience(page);
  await press(page, 'Give the rise');
  await expect(seen(page, '1 salary revised')).toBeVisible();

  await page.getByRole('searchbox').fill('meera');
  await press(page, /Meera Nair/);
  await expect(seen(page, 'Planned for 1 Feb 2027 · +5%')).toBeVisible();
  await press(page, 'Withdraw the revision of 1 Feb 2027');
  await press(page, 'Withdraw');
  await expect(seen(page, '₹31,500.00')).toHaveCount(0);
});

test('a teacher reads, and cannot change, the pay that an Admin set for them', async ({
  school,
  signIn,
}) => {
  const teacher = await school.hire();
  const page = await signIn(school.admin);
  await openTab(page, 'People');
  await seen(page, teacher.name).click();
  await press(page, 'Salary and bank');
  await press(page, 'Revise salary');
  await fill(page, { 'New monthly gross (INR)': '36000' });
  await press(page, 'Save');
  await press(page, 'Enter figures');
  await fill(page, { 'Gross (INR)': '270000' });
  await press(page, 'Save');
  await press(page, 'Add advance');
  await fill(page, { 'Amount (INR)': '20000', 'Each month (INR)': '6000' });
  await expect(seen(page, '3 instalments of 6,000, then 2,000')).toBeVisible();
  await press(page, 'Save');
  await expect(seen(page, '₹20,000.00 owed')).toBeVisible();

  const own = await signIn(teacher);
  await openTab(own, 'Payslips');
  await press(own, 'Salary and bank');
  for (const text of ['₹36,000.00', '₹2,70,000.00', '₹20,000.00 owed']) {
    await expect(seen(own, text)).toBeVisible();
  }
  await expect(button(own, /Revise salary|Add advance|Add account/)).toHaveCount(0);
});
