import type { Page } from '@playwright/test';
import { on, withLeave } from '../server/test/leave';
import {
  button,
  choose,
  expect,
  fill,
  goOffline,
  press,
  seen,
  test,
  WIDE,
} from './support/fixtures';
import { openLeave, typeRequest } from './support/leave';

async function submitOffline(page: Page, start: number, end: number) {
  await goOffline(page);
  await typeRequest(page, start, end);
  await press(page, 'Submit');
  await expect(seen(page, 'Not sent')).toBeVisible();
}

test('the form shows days off, unpaid days and their cost, and survives a restart', async ({
  school,
  signIn,
}) => {
  const { teacher } = await withLeave(school, { annualQuota: 2 });
  const page = await openLeave(await signIn(teacher));
  await typeRequest(page, 11, 16);
  await expect(seen(page, '2 days: Weekly off')).toBeVisible();
  await expect(seen(page, '2 days: 15 Feb – 16 Feb 2027')).toBeVisible();
  await expect(seen(page, 'About ₹3,000.00')).toBeVisible();

  await page.goto('/leave');
  await press(page, /Unfinished request/);
  await expect(page.getByLabel('End date')).toHaveValue(on(16));
  await page.getByRole('switch', { name: 'Half day' }).click();
  await choose(page, 'Second half');
  await press(page, 'Submit');
  await expect(seen(page, '11 Feb 2027, second half')).toBeVisible();
  await expect(seen(page, 'Unfinished request')).toHaveCount(0);
});

test('a request submitted offline survives a restart and a lost reply, and is made once', async ({
  school,
  signIn,
}) => {
  const { teacher } = await withLeave(school);
  const page = await openLeave(await signIn(teacher));
  await submitOffline(page, 8, 10);
  await page.reload();
  await expect(seen(page, 'Not sent')).toBeVisible();

  await page.context().route('**/api/v1/leave', route => route.fetch().then(() => route.abort()));
  await page.context().setOffline(false);
  await expect.poll(async () => (await teacher.get('/leave')).items).toHaveLength(1);
  await expect(seen(page, 'Not sent')).toBeVisible();

  await page.context().unrouteAll({ behavior: 'wait' });
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(seen(page, 'Sent')).toBeVisible();
  expect((await teacher.get('/leave')).items).toMatchObject([{ days: 3, state: 'pending' }]);
});

test('a refused draft keeps its text and can be put right', async ({ school, signIn }) => {
  const { teacher, apply } = await withLeave(school);
  const page = await openLeave(await signIn(teacher));
  await submitOffline(page, 8, 10);
  await apply(10);
  await page.context().setOffline(false);
  await expect(seen(page, 'Refused')).toBeVisible();
  await expect(seen(page, /overlap the pending leave/)).toBeVisible();

  await press(page, 'Edit');
  await expect(page.getByLabel('Reason')).toHaveValue('My sister’s wedding');
  await fill(page, { 'End date': on(9) });
  await press(page, 'Submit');
  await expect(seen(page, 'Casual · 2 days')).toBeVisible();
  await expect(seen(page, 'Refused')).toHaveCount(0);
});

test('a teacher cancels one request and, with consent, shortens another', async ({
  school,
  signIn,
}) => {
  const { teacher, apply, take, approve } = await withLeave(school);
  const approved = await take(8, 12);
  await apply(15);
  const page = await openLeave(await signIn(teacher));
  await press(page, /Casual · 1 day/);
  await press(page, 'Cancel request');
  await press(page, 'Yes, cancel it');
  await expect(seen(page, 'Cancelled')).toBeVisible();

  await page.goBack();
  await press(page, /Casual · 5 days/);
  await press(page, 'Shorten');
  await fill(page, { 'New last day': on(9), Reason: 'Back early' });
  await press(page, 'Send request');
  await expect(seen(page, '5 → 8 days')).toBeVisible();
  await approve(approved);

  await page.goto('/leave');
  await press(page, /^Casual 8 days left/);
  await expect(button(page, /^Returned.*Shortened \+3/)).toBeVisible();
});

test('an Admin adds a type, adjusts a balance, enters leave and exports the report', async ({
  school,
  signIn,
}) => {
  await withLeave(school);
  const page = await signIn(school.admin, WIDE);
  await page.goto('/leave/types');
  await press(page, 'Add type');
  await fill(page, { Name: 'Study', 'Days a year': '4' });
  await press(page, 'Save');
  await expect(seen(page, '4 days a year')).toBeVisible();

  await page.goto('/leave/balances');
  const download = page.waitForEvent('download');
  await press(page, 'CSV');
  expect((await download).suggestedFilename()).toBe('leave-balances-2027-01-31.csv');
  await press(page, /Kavitha Raman/);
  await press(page, /^Study 4 days left/);
  await press(page, 'Adjust');
  await choose(page, 'Take days away');
  await fill(page, { Days: '1.5', Reason: 'Taken before the app' });
  await press(page, 'Save');
  await expect(seen(page, '2.5 left')).toBeVisible();

  await page.goto(`/leave/away?date=${on(8)}`);
  await press(page, 'Enter leave');
  await page.getByRole('searchbox').fill('kavitha');
  await press(page, /Kavitha Raman/);
  await choose(page, 'Study');
  await fill(page, { Reason: 'Phoned the office' });
  await press(page, 'Save');
  await expect(button(page, 'Mon 8 Feb 2027, 1 away')).toBeVisible();
  await expect(seen(page, 'Study · 8 Feb 2027')).toBeVisible();
});
