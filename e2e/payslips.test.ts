import { readFile } from 'node:fs/promises';
import { payMonth } from '../server/test/payday';
import { payrollOf } from '../server/test/payroll';
import { expect, fill, openTab, press, seen, test, WIDE } from './support/fixtures';
import { withPatience } from './support/patience';

const WORKING = '30,000 ÷ 20 days × 2: 9 and 10 February, unpaid leave';

async function downloaded(page, start) {
  const [file] = await Promise.all([page.waitForEvent('download'), start()]);
  return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
}

test('from unpaid leave to the teacher’s banner, payslip, print view and PDF', async ({
  school,
  signIn,
}) => {
  const teacher = await school.hire({ name: 'கவிதா Raman' });
  school.setClock('2027-02-01');
  await payrollOf(school).takeUnpaidLeave(teacher, '2027-02-09', '2027-02-10');
  const page = await signIn(teacher);
  const complaints = [];
  page.on('console', message => message.type() === 'error' && complaints.push(message.text()));

  await openTab(page, 'Payslips');
  await expect(seen(page, '2 unpaid days')).toBeVisible();
  await expect(seen(page, 'No payslips yet')).toBeVisible();
  await withPatience(page);
  await payMonth(school, '2027-02');
  await seen(page, /payslip.*February 2027|February 2027.*payslip/i).click();

  await press(page, /Leave without pay.*−₹3,000\.00/);
  await expect(seen(page, WORKING)).toBeVisible();
  await expect(seen(page, '₹27,000.00')).toBeVisible();

  await press(page, 'Print view');
  const paper = page.frameLocator('iframe');
  await expect(paper.getByText('கவிதா Raman')).toBeVisible();
  await expect(paper.getByText(WORKING)).toHaveCSS('display', 'block');
  await page.evaluate(() =>
    frames[0].addEventListener('beforeprint', () => (document.title = 'Printing')),
  );
  await press(page, 'Print');
  await expect(page).toHaveTitle('Printing');

  const pdf = await downloaded(page, () => press(page, 'Save PDF'));
  expect([pdf.name, pdf.text.slice(0, 5)]).toEqual(['payslip-2027-02-T1.pdf', '%PDF-']);
  expect(complaints).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('27000.00');
});

test('an absence that will cost pay leads to its correction', async ({ school, signIn }) => {
  const teacher = await school.hire();
  await school.advanceTo('2027-02-02');
  const page = await signIn(teacher);
  await openTab(page, 'Payslips');
  await press(page, /Mon 1 Feb 2027.*Absent.*−₹1,500\.00/);
  await expect(page.getByRole('dialog').getByRole('button', { name: /correction/i })).toBeVisible();
});

test('before payday, last month’s unpaid days come first', async ({ school, signIn }) => {
  const teacher = await school.hire();
  await payrollOf(school).takeUnpaidLeave(teacher, '2027-02-09', '2027-02-10');
  school.setClock('2027-03-01');
  const page = await signIn(teacher);
  await openTab(page, 'Payslips');
  await expect(seen(page, 'February 2027 so far')).toBeVisible();
  await expect(seen(page, '2 unpaid days')).toBeVisible();
});

test('a bursar downloads the register, mends missing bank details and takes the bank file', async ({
  school,
  signIn,
}) => {
  await school.enter({ name: 'Meera Nair', code: '007' });
  await payMonth(school, '2027-01', ['finalize']);
  const page = await signIn(school.admin, WIDE);
  await press(page, 'Payroll');
  await press(page, /January 2027.*₹30,000\.00/);
  await press(page, /^Bank file and reports/);

  const register = page.getByRole('group', { name: 'Salary register' });
  expect((await downloaded(page, () => press(register, 'CSV'))).text).toContain('007,Meera Nair');

  await press(
    page.getByRole('alert').filter({ hasText: '1 person has no bank details' }),
    /Meera Nair/,
  );
  await press(page, 'Add account');
  await fill(page, { 'Account number or IBAN': '0012 3456 7890' });
  await press(page, 'Save');
  await expect(seen(page, '•••• 7890')).toBeVisible();
  await page.goBack();
  expect((await downloaded(page, () => press(page, 'Bank file'))).text).toContain(
    '001234567890,,,30000.00',
  );
});
