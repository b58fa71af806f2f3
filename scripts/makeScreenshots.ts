import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { ROLE_NAMES, type Role } from '@school-hr/core/contract/actions';
import { boot } from '../server/src/boot';
import { openInMemory } from '../server/src/db/embedded';
import { makeUpSchool } from '../server/src/demo/school';
import { DEMO_SHORTCUTS } from '../server/src/demo/shortcuts';
import { serve } from '../server/src/serve';
import { readSettings } from '../server/src/settings';
import { chromiumOptions } from './chromium';

const SCHOOL_MORNING = new Date('2027-01-20T03:28:00Z');
const PHONE = { viewport: { width: 390, height: 800 } };
const WIDE = { viewport: { width: 1280, height: 800 } };
const GAP = 16;

const runtime = await boot(readSettings({ PORT: '0', BACKUPS_KEPT: '0' }), {
  ...DEMO_SHORTCUTS,
  engine: await openInMemory(),
  clock: () => SCHOOL_MORNING,
});
await makeUpSchool(runtime, { employees: 40, months: 4, seed: 7 });
const { stop } = await serve(runtime);
const browser = await chromium.launch(chromiumOptions());

async function enter(role: Role, options: BrowserContextOptions): Promise<Page> {
  const page = await browser.newPage({ ...options, baseURL: runtime.publicUrl });
  await page.clock.setSystemTime(SCHOOL_MORNING);
  await page.goto('/');
  await page.getByRole('button', { name: ROLE_NAMES[role], exact: true }).click();
  await page.getByRole('navigation').waitFor();
  return page;
}

/** Opens an address, and from there the first button of that name. */
async function picture(page: Page, address: string, button?: RegExp): Promise<Buffer> {
  await page.goto(address);
  if (button) {
    await page.getByRole('button', { name: button }).first().click();
  }
  // A held notification poll keeps the network from ever falling idle.
  await page.waitForTimeout(2500);
  await page.mouse.move(0, 0);
  return page.screenshot();
}

async function saveSideBySide(name: string, pictures: Buffer[]): Promise<void> {
  const page = await browser.newPage();
  const images = pictures.map(
    png =>
      `<img style="border-radius: 14px" src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.setContent(
    `<main style="display: flex; gap: ${GAP}px; width: max-content">${images.join('')}</main>`,
  );
  await page
    .getByRole('main')
    .screenshot({ path: `docs/images/${name}.png`, omitBackground: true });
}

const teacher = await enter('teacher', PHONE);
await saveSideBySide('teacher', [
  await picture(teacher, '/home'),
  await picture(teacher, '/attendance'),
  await picture(teacher, '/leave'),
  await picture(teacher, '/payslips', /November/),
]);

const admin = await enter('admin', WIDE);
await admin.goto('/more');
await admin.getByRole('radio', { name: 'Light' }).click();
await admin.waitForFunction(() => JSON.stringify(localStorage).includes('light'));
await saveSideBySide('payroll', [await picture(admin, '/payroll', /December/)]);

await browser.close();
await stop();
