import type { Page } from '@playwright/test';
import { uniqueEmail } from '../server/test/school';
import { button, choose, expect, fill, press, seen, test } from './support/fixtures';

async function addAuthenticator(page: Page) {
  const chromium = await page.context().newCDPSession(page);
  await chromium.send('WebAuthn.enable');
  await chromium.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function fromAccountMenu(page: Page, line: string) {
  await press(page, 'Account menu');
  await press(page, line);
}

const agree = (page: Page, question: RegExp, action: string) =>
  page.getByRole('dialog', { name: question }).getByRole('button', { name: action }).click();

async function signOutAndUsePasskey(page: Page, email: string) {
  await page.goto('/');
  await fromAccountMenu(page, 'Sign out');
  await agree(page, /Sign out\?/, 'Sign out');
  await fill(page, { 'E-mail': email });
  await press(page, 'Use a passkey');
}

test('a teacher adds a passkey, signs in with it and no mail, and removes it', async ({
  school,
  server,
  signIn,
}) => {
  const teacher = await school.enter();
  const page = await signIn(teacher);
  await addAuthenticator(page);
  await fromAccountMenu(page, 'Passkeys and devices');
  await press(page, 'Add a passkey');
  await expect(seen(page, /Not used yet/)).toBeVisible();
  await press(page, 'Add a passkey');
  await expect(seen(page, /already has a passkey/)).toBeVisible();

  server.mails.length = 0;
  await signOutAndUsePasskey(page, teacher.email);
  await fromAccountMenu(page, 'Passkeys and devices');
  await expect(seen(page, /Used 31 Jan 2027/)).toBeVisible();
  expect(server.mails).toEqual([]);

  await press(page, /Remove the passkey/);
  await agree(page, /Remove/, 'Remove');
  await expect(button(page, /Remove the passkey/)).toBeHidden();
  await signOutAndUsePasskey(page, teacher.email);
  await expect(seen(page, /Sign in with a code instead/)).toBeVisible();
});

test('a student who signed in an hour ago enters a new code to add one', async ({
  school,
  server,
  signIn,
}) => {
  const email = uniqueEmail('student');
  await school.admin.post('/students', {
    name: 'Ishaan',
    rollNo: '1',
    className: '9A',
    branchId: school.branch.id,
    email,
  });
  const page = await signIn({ email });
  await addAuthenticator(page);
  await fromAccountMenu(page, 'Passkeys and devices');
  school.setClock('2027-01-31 09:00');
  await press(page, 'Add a passkey');
  await expect(seen(page, 'Confirm that it is you')).toBeVisible();
  await fill(page, { 'Sign-in code': server.codeFor(email) });
  await press(page, 'Continue');
  await expect(seen(page, /Not used yet/)).toBeVisible();
});

test('ending another device’s sign-in returns that device to sign-in', async ({
  school,
  signIn,
}) => {
  const teacher = await school.enter();
  const lost = await signIn(teacher, {
    userAgent: 'Mozilla/5.0 (Linux; Android 10) Chrome/120 Mobile',
  });
  const page = await signIn(teacher);
  await page.goto('/security');
  await press(page, 'Sign out Chrome on Android');
  await agree(page, /Android/, 'Sign out');
  await expect(seen(page, 'Chrome on Android')).toBeHidden();
  await expect(seen(page, 'This device')).toBeVisible();
  await lost.reload();
  await expect(button(lost, 'Send code')).toBeVisible();
});

test('an Admin filters the audit trail and reads a change, which the device does not keep', async ({
  school,
  signIn,
}) => {
  const { id, name } = await school.enter();
  await school.admin.patch(`/people/${id}`, { grossMonthly: '43210' });
  const page = await signIn(school.admin);
  await page.goto('/audit-trail');
  await expect(seen(page, 'Branch added: Main Campus')).toBeVisible();
  await press(page, 'Filter');
  await choose(page, 'Salary');
  await press(page, 'Show entries');
  await expect(page).toHaveURL(/kind=salary/);
  await seen(page, `Salary corrected: ${name}`).click();
  await expect(seen(page, '₹30,000.00 → ₹43,210.00')).toBeVisible();
  await expect(seen(page, 'Branch added: Main Campus')).toBeHidden();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('43,210');
});
