import { addInstitution, issueSetupLink } from '../server/src/features/accounts';
import { uniqueEmail } from '../server/test/school';
import { startServer } from '../server/test/server';
import {
  button,
  choose,
  expect,
  fill,
  openTab,
  press,
  seen,
  standAt,
  test,
  WIDE,
} from './support/fixtures';

test('the one-time link sets up an institution and signs its Admin in', async ({ page }) => {
  const fresh = await startServer();
  await page.goto(await issueSetupLink(fresh.runtime));
  await fill(page, {
    'Institution name': 'Lakeview College',
    'Time zone': 'Mars/Olympus',
    Currency: 'gbp',
    'Your name': 'Ada',
    'Your e-mail': 'ada@lakeview.test',
  });
  await press(page, 'Create institution');
  await expect(seen(page, /Enter a time zone such as/)).toBeVisible();
  await fill(page, { 'Time zone': 'Europe/London' });
  await press(page, 'Create institution');

  await press(page, 'Add the first branch');
  await standAt(page, 0);
  await press(page, 'Use my current position');
  await expect(page.getByLabel('Campus centre')).toHaveValue('24, 72');
  expect(await issueSetupLink(fresh.runtime)).toBeNull();
  await fresh.stop();
});

test('an Admin finds, edits, invites, deactivates and deletes an employee', async ({
  school,
  server,
  signIn,
}) => {
  await school.enter({ name: 'Arjun Rao', code: 'A1' });
  const { email } = await school.enter({ name: 'Meera Nair' });
  const page = await signIn(school.admin, WIDE);
  await press(page, 'People');
  await page.getByRole('searchbox').fill('meera');
  await expect(page).toHaveURL(/q=meera/);
  await seen(page, 'Meera Nair').click();
  await expect(seen(page, 'Arjun Rao')).toHaveCount(0);

  await press(page, 'Edit');
  await fill(page, { 'Employee code': 'a1', 'Monthly gross salary (INR)': '36000' });
  await choose(page, 'Corrects the last entry');
  await press(page, 'Save');
  await expect(page.getByLabel('Employee code')).toHaveAttribute('aria-invalid', 'true');
  await fill(page, { 'Employee code': 'M1' });
  await press(page, 'Save');
  await expect(seen(page, '₹36,000.00')).toBeVisible();

  await press(page, 'Invite');
  await expect.poll(() => server.mails.at(-1).to).toBe(email);
  await press(page, 'Deactivate');
  await page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();
  await press(page, 'Reactivate');
  await page.getByRole('dialog').getByRole('button', { name: 'Reactivate' }).click();
  await expect(button(page, 'Deactivate')).toBeVisible();
  await press(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('radio', { name: 'Inactive 0' })).toBeVisible();
});

test('an Admin who begins with People adds the branch on the way, and is reminded to invite', async ({
  server,
  signIn,
}) => {
  const [adminEmail, email] = [uniqueEmail(), uniqueEmail()];
  await addInstitution(server.runtime, {
    name: 'New School',
    timezone: 'UTC',
    currency: 'INR',
    adminName: 'Asha',
    adminEmail,
  });
  const page = await signIn({ email: adminEmail });
  await openTab(page, 'People');
  await press(page, 'Add employee');
  await fill(page, {
    Name: 'Meera Nair',
    'E-mail': email,
    'Employee code': 'T1',
    'Monthly gross salary (INR)': '30,000',
  });

  await press(page, 'Add the first branch');
  await fill(page, { 'Campus centre': '13.08, 80.27', Name: 'Main Campus' });
  await press(page, 'Save');
  await expect(page.getByLabel('Campus centre')).toHaveCount(0);
  await expect(page.getByRole('radio', { name: 'Main Campus' })).toBeChecked();
  await press(page, 'Save');
  await expect(button(page, /Meera Nair/)).toBeVisible();

  await openTab(page, 'Dashboard');
  await expect(seen(page, '1 person has yet to sign in')).toBeVisible();
  await press(page, 'Invite');
  await press(page, 'Send');
  await expect.poll(() => server.mails.at(-1).to).toBe(email);
});

test('a Branch Admin’s own record offers only what they may change', async ({ school, signIn }) => {
  const head = await school.hire({ role: 'branch_admin' });
  const page = await signIn(head);
  await page.goto(`/people/${head.id}`);
  await press(page, 'Edit');
  await fill(page, { Designation: 'Principal' });
  await expect(page.getByLabel(/salary|E-mail|Join date|Status/)).toHaveCount(0);
  await press(page, 'Save');

  await expect(seen(page, 'Principal')).toBeVisible();
  await expect(button(page, /^(Deactivate|Delete)$/)).toHaveCount(0);
});
