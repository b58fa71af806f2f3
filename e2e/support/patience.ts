import type { Page } from '@playwright/test';

/**
 * Banners and check-in results close by themselves after a few seconds, which a busy machine can
 * miss. Until the next reload, this makes the page's long timers wait for the test.
 */
export async function withPatience(page: Page) {
  await page.evaluate(`{
    const start = setTimeout;
    window.setTimeout = (run, ms, ...rest) => start(run, ms >= 4000 ? ms * 20 : ms, ...rest);
    undefined;
  }`);
  return page;
}
