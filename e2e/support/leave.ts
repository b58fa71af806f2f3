import type { Page } from '@playwright/test';
import { on } from '../../server/test/leave';
import { choose, expect, fill, openTab, press, seen } from './fixtures';

export async function typeRequest(page: Page, start: number | string, end = start) {
  await press(page, 'Apply for leave');
  await choose(page, 'Casual');
  await fill(page, { 'Start date': on(start), 'End date': on(end), Reason: 'My sister’s wedding' });
}

export async function openLeave(page: Page) {
  await openTab(page, 'Leave');
  await expect(seen(page, 'Balances for 2027')).toBeVisible();
  return page;
}
