import type { Locator, Page } from '@playwright/test';
import { test } from './support/demo';
import { button, choose, expect, openTab, press, seen } from './support/fixtures';

/** Answers with the names of the controls on the way. */
async function tabTo(page: Page, target: Locator) {
  const passed: string[] = [];
  while (!(await target.evaluate(element => element === document.activeElement))) {
    expect(passed.length, `Tab never reached ${target}`).toBeLessThan(60);
    await page.keyboard.press('Tab');
    passed.push(await page.evaluate(() => document.activeElement?.textContent ?? ''));
  }
  await expect(target).toHaveCSS('outline-style', 'solid');
  return passed;
}

test('a holiday is added with the keyboard alone', async ({ enter }) => {
  const page = await enter('admin');
  await page.goto('/holidays');
  const add = page.getByRole('main').getByRole('button', { name: 'Add', exact: true });
  const sheet = page.getByRole('dialog');
  await tabTo(page, add);
  await page.keyboard.press('Enter');
  await expect(sheet.locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Shift+Tab');
  await expect(button(page, 'Save')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(add).toBeFocused();

  await page.keyboard.press('Space');
  const name = sheet.getByLabel('Name');
  await tabTo(page, name);
  await page.keyboard.type('Founders Day');
  await page.keyboard.press('Escape');
  // A dialog is painted a moment before it takes the keyboard.
  const question = page.getByRole('dialog', { name: 'Discard changes?' });
  await expect(question.getByRole('button', { name: 'Close' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(name).toBeFocused();

  await tabTo(page, sheet.locator('input[type=date]').first());
  await page.keyboard.type('03032027');
  await page.keyboard.press('Enter');
  await expect(button(page, /Founders Day.*3 Mar 2027/)).toBeVisible();
  await expect(add).toBeFocused();
});

test('the focus follows the screen in front, and never enters a covered one', async ({ enter }) => {
  const page = await enter('teacher');
  await expect(button(page, 'Check in')).toBeVisible();
  const more = page.getByRole('tab', { name: 'More' });
  await tabTo(page, more);
  await page.keyboard.press('Space');

  const holidays = button(page, 'Holidays');
  await tabTo(page, holidays);
  const round = [...(await tabTo(page, more)), ...(await tabTo(page, holidays))];
  expect(round.filter(name => /^.?Check in$/.test(name))).toEqual([]);

  await page.keyboard.press('Enter');
  expect(await tabTo(page, button(page, 'Back'))).toHaveLength(1);
  await page.keyboard.press('Enter');
  await expect(holidays).toBeFocused();
});

test('Back and reload keep the screen and its filters, and Back leaves no sheet behind', async ({
  enter,
}) => {
  const page = await enter('admin');
  await openTab(page, 'People');
  const search = page.getByRole('searchbox');
  await search.fill('Kavitha');
  await expect(page).toHaveURL(/q=Kavitha/);
  await press(page, /Kavitha Raman/);
  await expect(page).toHaveURL(/people\/[\w-]{36}/);
  await page.reload();
  await expect(seen(page, 'Kavitha Raman')).toBeVisible();

  await page.goBack();
  await expect(search).toHaveValue('Kavitha');
  await choose(page, /Inactive/);
  await expect(page).toHaveURL(/inactive/);
  await page.reload();
  await expect(page.getByRole('radio', { name: /Inactive/ })).toBeChecked();

  await press(page, 'Add employee');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('Back returns to the same row of a list', async ({ enter }) => {
  const page = await enter('admin');
  await openTab(page, 'People');
  const row = button(page, /Kavitha Raman/);
  const list = page.getByTestId('list');
  await expect(async () => {
    await list.evaluate(element => element.scrollBy(0, 200));
    await expect(row).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
  await row.click();
  await expect(page).toHaveURL(/people\/[\w-]{36}/);
  await press(page, 'Back');

  await expect(row).toBeFocused();
  await expect(row).toBeInViewport();
  expect(await list.evaluate(({ scrollTop }) => scrollTop)).toBeGreaterThan(0);
});
