import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { foundSchool, readingAt, type School } from '../../server/test/school';
import { startServer, type TestServer } from '../../server/test/server';

export { expect };
export const PHONE = { viewport: { width: 390, height: 844 } };
export const WIDE = { viewport: { width: 1280, height: 800 } };

interface Fixtures {
  /** A new institution, founded on Sunday 31 January 2027. */
  school: School;
  /** Signs in through the screens, in a browser of the user's own. */
  signIn(user: { email: string }, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  async school({ server }, provide) {
    server.faults.length = 0;
    await provide(await foundSchool(server));
  },
  async signIn({ browser, server }, provide) {
    const contexts: BrowserContext[] = [];
    const crashes: Error[] = [];
    await provide(async ({ email }, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => crashes.push(error));
      await page.goto('/');
      await fill(page, { 'E-mail': email });
      await press(page, 'Send code');
      await page.getByLabel('Sign-in code').waitFor();
      await page.getByLabel('Sign-in code').fill(server.codeFor(email));
      await page
        .getByRole('navigation')
        .or(seen(page, /^Not registered/))
        .waitFor();
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(crashes).toEqual([]);
  },
});

/** Text that the user can see: covered screens stay in the page. */
export const seen = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).last();

/** Of two buttons with one name, the one in the topmost sheet. */
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();

export const press = (page: Page, name: string | RegExp) => button(page, name).click();
export const choose = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name }).last().click();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function fill(page: Page, fields: Record<string, string>) {
  for (const [label, value] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).last().fill(value);
  }
}

export async function standAt(page: Page, metres: number, accuracy = 10) {
  const { lat, lng } = readingAt(metres);
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

/** Cuts the connection once the app has stored its own files. */
export async function goOffline(page: Page) {
  await expect.poll(() => page.evaluate('Boolean(navigator.serviceWorker.controller)')).toBe(true);
  await page.context().setOffline(true);
}
