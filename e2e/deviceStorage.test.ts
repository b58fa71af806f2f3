import type { Page } from '@playwright/test';
import { on, withLeave } from '../server/test/leave';
import { choose, expect, fill, goOffline, openTab, press, seen, test } from './support/fixtures';

function fillStorage(page: Page) {
  return page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.ballast = (localStorage.ballast ?? '') + 'x'.repeat(size);
      } catch {
        // The next piece is half the size.
      }
    }
  });
}

async function applyOnFullDevice(page: Page, day: number) {
  await press(page, 'Apply for leave');
  await choose(page, 'Casual');
  await fill(page, { 'Start date': on(day), 'End date': on(day), Reason: `Away on day ${day}` });
  await fillStorage(page);
  await press(page, 'Submit');
}

test('a full device gives up its offline copies to keep a queued request', async ({
  school,
  signIn,
}) => {
  const { teacher } = await withLeave(school);
  const page = await signIn(teacher);
  await openTab(page, 'Leave');
  await expect(seen(page, 'Casual')).toBeVisible();
  await goOffline(page);
  await applyOnFullDevice(page, 8);
  await expect(seen(page, 'Saved on this device')).toBeVisible();

  await page.reload();
  await expect(seen(page, 'Not sent')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(async () => (await teacher.get('/leave')).items).toHaveLength(1);
});

test('a device that stores nothing says so, and the form keeps its text', async ({
  school,
  signIn,
}) => {
  const page = await signIn((await withLeave(school)).teacher);
  await openTab(page, 'Leave');
  await expect(seen(page, 'Casual')).toBeVisible();
  await goOffline(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await applyOnFullDevice(page, 8);
  await expect(seen(page, /no room on this device/)).toBeVisible();
  await expect(page.getByLabel('Reason')).toHaveValue('Away on day 8');
  await expect(seen(page, 'Not sent')).toBeHidden();
});

test('a reload in the instant after signing in stays signed in', async ({ school, signIn }) => {
  const page = await signIn((await withLeave(school)).teacher);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
