import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { button, choose, expect, fill, press, seen, test, WIDE } from './support/fixtures';

async function upload(page: Page, file: Buffer | string[], opener = 'Choose a file') {
  const chooser = page.waitForEvent('filechooser');
  await press(page, opener);
  const buffer = Array.isArray(file) ? Buffer.from(file.join('\r\n')) : file;
  await (await chooser).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
}

async function giveValue(page: Page, field: RegExp, enter: () => Promise<void>) {
  await press(page, field);
  await choose(page, 'One value');
  await enter();
  await press(page, 'Apply');
}

/** A hundred each on 30,000, 120,000, 30,000.50 and 45,000. The first joins in mid-February. */
function untidySheet() {
  const salaries = ['Rs. 30,000/-', '1,20,000', '30.000,50', ' 45000 '];
  const dates = ['03/06/2021', '5-Jan-19', '1.2.98', 'March 4, 2015'];
  const rows = Array.from({ length: 400 }, (_, index) =>
    [
      index + 1,
      index === 0 ? ' José;Müller ' : `Teacher;No ${index}`,
      salaries[index % 4],
      index === 0 ? '15 Feb 27' : dates[index % 4],
      String(index + 1).padStart(3, '0'),
      index % 50 === 49 ? '\r\n;;;;;;' : '',
    ].join(';'),
  );
  const lines = [
    'Hillside School, staff',
    '',
    'S.No;First Name;SURNAME;Gross Pay;DOJ;Emp No;',
    ...rows,
  ];
  return Buffer.from([...lines, 'Total;;;2,25,00,050;;;'].join('\r\n'), 'latin1');
}

test('an untidy sheet of 400 staff becomes a correct payroll draft', async ({ school, signIn }) => {
  school.setClock('2027-02-26');
  const page = await signIn(school.admin, WIDE);
  await page.goto('/import');
  await upload(page, untidySheet());
  await expect(seen(page, /Is “1.2.98” 1 Feb 1998/)).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
  await choose(page, 'Day first');
  await expect(
    seen(page, /^400 people without an e-mail cannot sign in: José Müller/),
  ).toBeVisible();
  await press(page, 'Import 400 rows');
  await expect(seen(page, '400 added, 0 changed, 0 left alone.')).toBeVisible();

  await upload(page, untidySheet());
  await choose(page, 'Day first');
  await expect(seen(page, 'This file changes nothing.')).toBeVisible();

  await press(page, 'Payroll');
  await press(page, 'Generate draft');
  await expect(seen(page, '₹2,24,85,050.00')).toBeVisible();
  await expect(button(page, /José Müller/)).toContainText('₹15,000.00');
});

test('errors name their cell, and missing columns are supplied on screen', async ({
  school,
  signIn,
}) => {
  const north = await school.addBranch('North');
  const page = await signIn(school.admin);
  await page.goto('/import');
  await upload(page, ['Ref,Name,Salary', 'A1,Ana Rao,lots']);
  await expect(seen(page, 'Row 2, Salary')).toBeVisible();

  await upload(page, ['Ref,Name,Salary', 'A1,Ana Rao,500'], 'Change file');
  await expect(seen(page, 'Put 3 problems right first.')).toBeVisible();
  await press(page, /Employee code/);
  await choose(page, 'Ref');
  await press(page, 'Apply');
  await giveValue(page, /Join date/, () => fill(page, { 'For every row': '2026-06-01' }));
  await giveValue(page, /Branch/, () => choose(page, 'North'));
  await press(page, 'Import 1 row');
  await press(page, 'Open People');
  await expect(seen(page, 'Ana Rao')).toBeVisible();
  expect((await school.admin.get('/people')).items).toMatchObject([
    { code: 'A1', joinDate: '2026-06-01', branchId: north.id },
  ]);

  await page.goto('/import');
  await upload(page, ['Code,Salary', 'A1,600']);
  await expect(seen(page, '₹500.00 → ₹600.00')).toBeVisible();
  await fill(page, { 'Paid from': '2027-01-01' });
  await press(page, 'Import 1 row');
  await expect(seen(page, '0 added, 1 changed, 0 left alone.')).toBeVisible();
});

test('only the ticked events of a calendar become holidays', async ({ school, signIn }) => {
  const events = [
    ['Pancake Day', '20270209'],
    ['Holi', '20270322'],
  ].flatMap(([name, date]) => [
    'BEGIN:VEVENT',
    `SUMMARY:${name}`,
    `DTSTART;VALUE=DATE:${date}`,
    'END:VEVENT',
  ]);
  const page = await signIn(school.admin);
  await page.goto('/import?kind=holidays');
  await upload(page, ['BEGIN:VCALENDAR', ...events, 'END:VCALENDAR']);
  await page.getByRole('checkbox', { name: /Pancake Day/ }).click();
  await press(page, 'Import 1 row');
  await expect(seen(page, 'Imported')).toBeVisible();
  expect((await school.admin.get('/holidays')).items).toMatchObject([
    { name: 'Holi', end: '2027-03-22' },
  ]);
});

test('a filled template imports, and its export changes nothing', async ({ school, signIn }) => {
  const page = await signIn(school.admin);
  async function download(format: string) {
    const started = page.waitForEvent('download');
    await press(page, format);
    return readFile(await (await started).path());
  }
  await page.goto('/import?kind=students');
  await upload(page, [`${await download('CSV')}கவிதா,007,7 A,,`]);
  await press(page, 'Import 1 row');
  await press(page, 'Open Students');
  await press(page, 'Export');
  const exported = await download('Excel');
  await press(page, 'Import');
  await upload(page, exported);
  await expect(seen(page, 'This file changes nothing.')).toBeVisible();
});
