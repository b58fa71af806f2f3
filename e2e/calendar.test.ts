import { button, choose, expect, fill, openTab, press, seen, test, WIDE } from './support/fixtures';

test('an Admin opens Saturdays but for the 2nd and 4th, from a date, and can undo it', async ({
  school,
  signIn,
}) => {
  const page = await signIn(school.admin);
  await openTab(page, 'More');
  await press(page, 'Branches');
  await press(page, /^Main Campus/);

  await press(page, /^Working week/);
  await press(page, 'Saturday, off');
  await page.getByRole('checkbox', { name: '2nd Saturday off' }).click();
  await page.getByRole('checkbox', { name: '4th Saturday off' }).click();
  await fill(page, { 'Applies from': '2027-02-01' });
  await press(page, 'Save');

  await expect(seen(page, 'Monday to Saturday, 2nd and 4th Saturday off')).toBeVisible();
  await expect(seen(page, '21 working days')).toBeVisible();
  await press(page, 'Next month');
  await expect(seen(page, '22 working days')).toBeVisible();

  await press(page, 'Undo');
  await press(page, 'Undo change');
  await expect(seen(page, '20 working days')).toBeVisible();
  await expect(seen(page, 'Planned')).toHaveCount(0);
});

test('a long range becomes a vacation, which staff can read and only admins can change', async ({
  school,
  signIn,
}) => {
  const page = await signIn(await school.hire({ role: 'branch_admin' }), WIDE);
  await press(page, 'Holidays');
  await expect(seen(page, 'No holidays in 2027')).toBeVisible();

  await press(page, 'Add');
  await fill(page, { Name: 'Spring break', 'First day': '2027-03-08', 'Last day': '2027-03-05' });
  await press(page, 'Save');
  await expect(seen(page, 'The last day cannot be before the first.')).toBeVisible();
  await fill(page, { 'Last day': '2027-03-12' });
  await expect(page.getByRole('radio', { name: 'Vacation' })).toBeChecked();
  await press(page, 'Save');

  const staff = await signIn(await school.hire());
  await openTab(staff, 'More');
  await press(staff, 'Holidays');
  await expect(seen(staff, /^8 Mar – 12 Mar 2027 · Vacation/)).toBeVisible();
  await expect(button(staff, /^(Add|Spring break)/)).toHaveCount(0);

  await press(page, /^Spring break/);
  await choose(page, 'Holiday');
  await press(page, 'Save');
  await press(page, /^Spring break.*Holiday/);
  await press(page, 'Delete');
  await expect(seen(page, 'Delete Spring break?')).toBeVisible();
  await press(page, 'Delete');
  await expect(seen(page, 'No holidays in 2027')).toBeVisible();
});

test('an employee gets their own week, start time and exemption, and a dated transfer', async ({
  school,
  signIn,
}) => {
  await school.addBranch('North Campus');
  const { id } = await school.hire();
  school.setClock('2027-02-01');
  const page = await signIn(school.admin);
  await openTab(page, 'People');
  await press(page, /^Teacher 1/);
  await press(page, 'Schedule and branch');

  await press(page, /^Working week/);
  await page.getByRole('switch').click();
  for (const day of [
    'Thursday, full day',
    'Thursday, half day',
    'Friday, full day',
    'Friday, half day',
  ]) {
    await press(page, day);
  }
  await press(page, 'Save');
  await expect(seen(page, '12 working days')).toBeVisible();

  await press(page, /^Start time/);
  await page.getByRole('switch').click();
  await fill(page, { 'Work starts': '10:30' });
  await press(page, 'Save');

  await press(page, /^Check-in Required/);
  await page.getByRole('switch').click();
  await press(page, 'Save');

  await press(page, /^Branch Main Campus/);
  await choose(page, 'North Campus');
  await fill(page, { 'Applies from': '2027-03-01' });
  await press(page, 'Save');

  await expect(seen(page, 'Branch from 1 Mar 2027')).toBeVisible();
  expect(await school.admin.get(`/people/${id}`)).toMatchObject({
    branchName: 'Main Campus',
    week: [1, 1, 1, 0, 0, 0, 0],
    workStart: '10:30',
    checkInRequired: false,
  });
});
