import { uniqueEmail } from '../server/test/school';
import { choose, expect, fill, openTab, press, seen, test } from './support/fixtures';

test('a vacancy’s applicant is hired into a filled-in employee form', async ({
  school,
  signIn,
}) => {
  const email = uniqueEmail();
  const page = await signIn(await school.hire({ role: 'branch_admin' }));
  await press(page, /Open vacancies/);
  await press(page, 'Add vacancy');
  await fill(page, {
    Title: 'Physics teacher',
    Department: 'Science',
    'Closing date': '2027-02-20',
  });
  await press(page, 'Save');
  await press(page, /Physics teacher/);

  await press(page, 'Add applicant');
  await fill(page, { Name: 'Meera Nair', 'E-mail or phone': email, 'Résumé link': 'ftp://cv' });
  await press(page, 'Save');
  await expect(seen(page, /Enter a link that starts with/)).toBeVisible();
  await fill(page, { 'Résumé link': 'https://files.test/cv.pdf' });
  await press(page, 'Save');

  await press(page, /Meera Nair/);
  await choose(page, /^Hired$/);
  await press(page, 'Add as an employee');
  await fill(page, { 'Employee code': 'P1', 'Monthly gross salary (INR)': '41000' });
  await press(page, 'Save');

  await press(page, 'Back');
  await press(page, 'Back');
  await openTab(page, 'People');
  await expect(seen(page, 'P1 · Physics teacher · Science')).toBeVisible();
  expect((await school.admin.get('/people?q=Meera')).items).toMatchObject([{ email }]);
});
