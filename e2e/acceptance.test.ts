import { addInstitution } from '../server/src/features/accounts';
import { uniqueEmail } from '../server/test/school';
import { button, expect, fill, openTab, press, seen, standAt, test } from './support/fixtures';

test('1. Empty start: the first teacher is in People, and the Dashboard shows 1 absent', async ({
  server,
  signIn,
}) => {
  const email = uniqueEmail();
  server.setClock('2027-02-01T10:00Z');
  await addInstitution(server.runtime, {
    name: 'New School',
    timezone: 'UTC',
    currency: 'INR',
    adminName: 'Asha',
    adminEmail: email,
  });
  const page = await signIn({ email });

  await press(page, 'Add the first branch');
  await fill(page, { Name: 'Main Campus', 'Campus centre': '13.08, 80.27' });
  await press(page, 'Save');
  await press(page, 'Add the first teacher');
  await fill(page, {
    Name: 'Kavitha Raman',
    'E-mail': uniqueEmail(),
    'Employee code': 'T1',
    'Monthly gross salary (INR)': '30000',
  });
  await press(page, 'Save');

  await expect(button(page, '1 Absent')).toBeVisible();
  await openTab(page, 'People');
  await expect(seen(page, 'Kavitha Raman')).toBeVisible();
});

test('2. Late check-in: 50 m from campus at 09:15 is Late', async ({ school, signIn }) => {
  const teacher = await school.hire();
  school.setClock('2027-02-01 09:15');
  const page = await signIn(teacher);
  await standAt(page, 50);

  await press(page, 'Check in');

  await expect(page.getByRole('dialog', { name: 'Late' })).toContainText('09:15, 50 m');
});

test('3. Outside campus: 800 m away is Outside campus, with a correction on offer', async ({
  school,
  signIn,
}) => {
  const teacher = await school.hire();
  school.setClock('2027-02-01 09:00');
  const page = await signIn(teacher);
  await standAt(page, 800);

  await press(page, 'Check in');

  await expect(page.getByRole('dialog', { name: 'Outside campus' })).toContainText('800 m');
  await press(page, /Tap to continue/);
  await expect(button(page, 'Request a correction')).toBeVisible();
});

test('4. Location denied: an explanation, a settings link and no record', async ({
  school,
  signIn,
}) => {
  const teacher = await school.hire();
  school.setClock('2027-02-01 09:00');
  const page = await signIn(teacher);
  await page.context().grantPermissions([]);

  await press(page, 'Check in');

  await expect(seen(page, /Check-in needs your position/)).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
  expect((await teacher.get('/attendance/today')).record).toBeNull();
});

test('9. Branch limits: a link to another branch’s employee is denied', async ({
  school,
  signIn,
}) => {
  const elsewhere = await school.hire({ branchId: (await school.addBranch('Branch B')).id });
  const page = await signIn(await school.hire({ role: 'branch_admin' }));

  await page.goto(`/people/${elsewhere.id}`);

  await expect(seen(page, 'Access denied')).toBeVisible();
  await expect(page.getByText(elsewhere.name)).toHaveCount(0);
});

test('11. Student notices: a notice to teachers is not listed', async ({ school, signIn }) => {
  const email = uniqueEmail();
  await school.admin.post('/students', {
    name: 'Ishaan',
    rollNo: '1',
    className: '7A',
    branchId: school.branch.id,
    email,
  });
  await school.admin.post('/notices', {
    title: 'Staff meeting',
    body: 'At three.',
    audience: 'teachers',
  });
  await school.admin.post('/notices', { title: 'Sports day', body: 'On Friday.', audience: 'all' });
  const page = await signIn({ email });

  await openTab(page, 'Notices');

  await expect(seen(page, 'Sports day')).toBeVisible();
  await expect(page.getByText('Staff meeting')).toHaveCount(0);
});
