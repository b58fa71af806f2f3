import { addInstitution } from '../server/src/features/accounts';
import { withLeave } from '../server/test/leave';
import { payrollOf } from '../server/test/payroll';
import { uniqueEmail } from '../server/test/school';
import { button, expect, fill, openTab, press, seen, standAt, test } from './support/fixtures';
import { openLeave, typeRequest } from './support/leave';
import { withPatience } from './support/patience';
import { give } from './support/scores';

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
  const page = await withPatience(await signIn(teacher));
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
  const page = await withPatience(await signIn(teacher));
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

test('5. Leave approval: three approved days leave 7, are on leave and notify the teacher', async ({
  school,
  signIn,
}) => {
  const { teacher, head, daysMarked } = await withLeave(school);
  const page = await openLeave(await signIn(teacher));
  await expect(button(page, /^Casual 10 days left/)).toBeVisible();
  await typeRequest(page, 8, 10);
  await expect(seen(page, '10 → 7 days')).toBeVisible();
  await press(page, 'Submit');
  await expect(seen(page, 'Pending')).toBeVisible();

  await withPatience(page);
  const office = await signIn(head);
  await openTab(office, 'Approvals');
  await press(office, /Kavitha Raman/);
  await expect(seen(office, '10 → 7 days')).toBeVisible();
  await press(office, 'Approve');

  await expect(seen(page, 'Your leave for 8 Feb – 10 Feb 2027 was approved.')).toBeVisible();
  await expect(button(page, /^Casual 7 days left/)).toBeVisible();
  expect(await daysMarked('on_leave')).toEqual([8, 9, 10]);
});

test('6. Overlapping leave: the request is refused, and keeps what was typed', async ({
  school,
  signIn,
}) => {
  const { teacher, apply } = await withLeave(school);
  await apply('2027-03-03', '2027-03-05');
  const page = await openLeave(await signIn(teacher));
  await typeRequest(page, '2027-03-05', '2027-03-06');
  const reply = page.waitForResponse(response => response.url().endsWith('/leave'));
  await press(page, 'Submit');

  expect((await reply).status()).toBe(409);
  await expect(
    seen(page, 'These dates overlap the pending leave for 3 Mar – 5 Mar 2027.'),
  ).toBeVisible();
  await expect(page.getByLabel('Reason')).toHaveValue('My sister’s wedding');
  expect((await teacher.get('/leave')).items).toHaveLength(1);
});

test('7. Payroll draft: two unpaid days of twenty take 3,000 from 30,000', async ({
  school,
  signIn,
}) => {
  const payroll = payrollOf(school);
  const teacher = await payroll.employ({ name: 'Meera Nair' });
  await payroll.takeUnpaidLeave(teacher, '2027-02-09', '2027-02-10');
  school.setClock('2027-02-26');

  const page = await signIn(school.admin);
  await openTab(page, 'Payroll');
  await press(page, 'Generate draft');
  await expect(button(page, /Meera Nair/)).toContainText(/₹27,000.00.*Leave without pay−₹3,000.00/);
  await press(page, /Meera Nair/);
  await press(page, /^Leave without pay/);
  await expect(seen(page, '30,000 ÷ 20 days × 2: 9 and 10 February, unpaid leave')).toBeVisible();
});

test('8. Finalized run: a line cannot be edited', async ({ school, signIn }) => {
  const payroll = payrollOf(school);
  await payroll.employ({ name: 'Meera Nair' });
  const run = await payroll.draft();
  const page = await signIn(school.admin);
  await page.goto(`/payroll/runs/${run.id}`);
  await press(page, /Meera Nair/);
  await press(page, 'Edit lines');
  await fill(page, { 'What for': 'Bonus', 'Amount (INR)': '500' });

  await payroll.step(run, 'finalize');
  await press(page, 'Save');
  await expect(seen(page, /This run is finalized and cannot be changed/)).toBeVisible();
  await expect(page.getByLabel('What for')).toHaveValue('Bonus');

  await page.reload();
  await press(page, /Meera Nair/);
  await expect(seen(page, /its lines cannot be edited/)).toBeVisible();
  await expect(button(page, 'Edit lines')).toHaveCount(0);
  expect(await payroll.payslips(run)).toMatchObject([{ net: '30000.00' }]);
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

test('10. Evaluation score: 4 and 5, weighted 60 and 40, total 4.4', async ({ school, signIn }) => {
  await school.enter({ name: 'Meera Nair' });
  const page = await signIn(school.admin);
  await openTab(page, 'More');
  await press(page, 'Evaluations');
  await press(page, 'New cycle');
  await fill(page, {
    Name: 'Spring review',
    'Criterion 1': 'Teaching',
    'Weight 1': '60',
    'Criterion 2': 'Conduct',
  });
  await press(page, 'Save');
  await expect(seen(page, 'The weights must sum to 100')).toBeVisible();
  await fill(page, { 'Weight 2': '40' });
  await expect(seen(page, /must sum/)).toHaveCount(0);
  await press(page, 'Save');

  await press(page, /1 form for you to fill/);
  await press(page, /Meera Nair/);
  await give(page, { Teaching: 4, Conduct: 5 });
  await expect(seen(page, '4.4')).toBeVisible();
  await press(page, 'Submit');
  await expect(seen(page, '1 of 1 submitted')).toBeVisible();
  await expect(button(page, /Meera Nair.*4\.4/)).toBeVisible();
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
