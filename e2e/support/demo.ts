import type { BrowserContextOptions, Page } from '@playwright/test';
import { ROLE_NAMES, type Role } from '@school-hr/core/contract/actions';
import { makeUpSchool } from '../../server/src/demo/school';
import { DEMO_SHORTCUTS } from '../../server/src/demo/shortcuts';
import { startServer, type TestServer } from '../../server/test/server';
import { test as base, expect, press } from './fixtures';

interface Fixtures {
  /** Opens the demo as a role, or signed out. Any warning or error in the console fails the test. */
  enter(role: Role | null, options?: BrowserContextOptions): Promise<Page>;
}

/** For tests that need a school with something on every screen. They share it, so they change little. */
export const test = base.extend<Fixtures, { demo: TestServer }>({
  demo: [
    async ({}, provide) => {
      const server = await startServer({}, DEMO_SHORTCUTS);
      server.setClock('2027-01-20T05:00:00Z');
      await makeUpSchool(server.runtime, { employees: 40, months: 2, seed: 7 });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: ({ demo }, provide) => provide(demo.url),
  async enter({ browser }, provide) {
    const pages: Page[] = [];
    const complaints: string[] = [];
    await provide(async (role, options) => {
      const page = await (await browser.newContext(options)).newPage();
      pages.push(page);
      page.on('pageerror', error => complaints.push(`${page.url()}: ${error.message}`));
      page.on('console', message => {
        if (['warning', 'error'].includes(message.type())) {
          complaints.push(`${page.url()}: ${message.text()} ${message.location().url}`);
        }
      });
      await page.goto('/');
      if (role) {
        await press(page, ROLE_NAMES[role]);
        await page.getByRole('navigation').waitFor();
      }
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(complaints).toEqual([]);
  },
});
