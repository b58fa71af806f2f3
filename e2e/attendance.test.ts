import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@school-hr/core/rules/dates';
import { february, hireSeveral } from '../server/test/attendance';
import {
  button,
  choose,
  expect,
  fill,
  goOffline,
  openTab,
  press,
  seen,
  standAt,
  test,
  WIDE,
} from './support/fixtures';
import { withPatience } from './support/patience';

test('an outside check-in is corrected and approved, and the teacher sees the banner and the day', async ({
  school,
  signIn,
}) => {
  const teacher = await school.hire({ name: 'Kavitha Raman' });
  const head = await school.hire({ role: 'branch_admin', name: 'Daniel' });
  school.setClock('2027-02-01 09:05');
  const page = await withPatience(await signIn(teacher));
  await standAt(page, 800);
  await press(page, 'Check in');
  await press(page, /Tap to continue/);

  await press(page, 'Request a correction');
  await fill(page, { Reason: 'The bus broke down' });
  await page.getByRole('switch', { name: 'I am on campus now' }).click();
  await press(page, 'Send');
  await expect(seen(page, /still outside the campus, 800 m/)).toBeVisible();
  school.setClock('2027-02-01 09:12');
  await standAt(page, 40);
  await press(page, 'Send');
  await openTab(page, 'Attendance');
  await expect(button(page, 'Mon 1 Feb 2027, Outside campus, correction waiting')).toBeVisible();

  const desk = await signIn(head);
  await openTab(desk, 'Approvals');
  await press(desk, /^Kavitha Raman/);
  await expect(seen(desk, '09:05, 800 m from the centre')).toBeVisible();
  await expect(seen(desk, '09:12, 40 m from the centre')).toBeVisible();
  await expect(desk.getByRole('radio', { name: 'Late' })).toBeChecked();
  await choose(desk, 'Present');
  await press(desk, 'Approve');

  await page.getByRole('status').getByText('Your correction for 1 Feb 2027 was approved.').click();
  await expect(seen(page, 'Correction approved by Daniel')).toBeVisible();
  await press(page, 'Close');
  await expect(button(page, 'Mon 1 Feb 2027, Present')).toBeVisible();
});

test('an absence leads from Home to a correction with times, which can be withdrawn', async ({
  school,
  signIn,
}) => {
  const teacher = await school.hire();
  await school.advanceTo('2027-02-02');
  const page = await signIn(teacher);

  await press(page, /Absent · Correct it/);
  await press(page, 'Request a correction');
  await fill(page, { Reason: 'Flat battery', 'Arrived at': '08:50', 'Left at': '08:00' });
  await press(page, 'Send');
  await expect(seen(page, 'Must be after the arrival')).toBeVisible();
  await fill(page, { 'Left at': '16:00' });
  await press(page, 'Send');
  await expect(button(page, 'Withdraw the correction')).toBeVisible();

  await page.reload();
  await press(page, 'Withdraw the correction');
  await press(page, 'Withdraw');
  await expect(seen(page, 'Correction withdrawn')).toBeVisible();
  expect((await teacher.get('/corrections')).items).toMatchObject([
    { state: 'cancelled', checkInTime: '08:50', checkOutTime: '16:00' },
  ]);
});

test('leave for a missed day is asked for from that day, or entered from the board', async ({
  school,
  signIn,
}) => {
  const teacher = await school.hire();
  await school.advanceTo('2027-02-02');
  const page = await signIn(teacher);
  await press(page, /Absent · Correct it, or take leave/);
  await press(page, 'Apply for leave');
  await expect(page.getByRole('radio', { name: 'Casual' })).toBeChecked();
  await choose(page, 'Sick');
  await fill(page, { Reason: 'A fever' });
  await press(page, 'Submit');
  await expect(button(page, 'Submit')).toHaveCount(0);

  const office = await signIn(school.admin);
  await press(office, '1 Absent');
  await press(office, /Teacher 1/);
  await press(office, 'Enter leave');
  await choose(office, 'Sick');
  await fill(office, { Reason: 'Phoned in' });
  await press(office, 'Save');

  await expect(office.getByRole('dialog', { name: 'Tue 2 Feb 2027' })).toContainText('On leave');
  expect((await teacher.get('/leave')).items).toMatchObject([
    { start: '2027-02-02', typeName: 'Sick', state: 'approved' },
    { start: '2027-02-01', typeName: 'Sick', state: 'pending' },
  ]);
});

test('an admin corrects a trip in bulk and one day directly, then exports the register', async ({
  school,
  signIn,
}) => {
  await hireSeveral(school, 3);
  await school.advanceTo('2027-02-03');
  const page = await signIn(school.admin, WIDE);
  await press(page, 'Attendance register');

  await page.getByRole('checkbox', { name: 'Select Teacher 1' }).click();
  await page.getByRole('checkbox', { name: 'Select Teacher 2' }).click();
  await press(page, 'Correct');
  await fill(page, { From: '2027-02-01', To: '2027-02-02', Reason: 'School trip' });
  await press(page, 'Save');
  await expect(button(page, 'Teacher 2, Tue 2 Feb 2027, Present')).toBeVisible();

  await press(page, 'Teacher 3, Tue 2 Feb 2027, Absent');
  await press(page, 'Correct this day');
  await choose(page, 'Excused');
  await fill(page, { Reason: 'Road closed' });
  await press(page, 'Save');
  await expect(seen(page, 'Marked excused by Asha Menon')).toBeVisible();
  await press(page, 'Close');

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'CSV')]);
  const file = await readFile(await download.path(), 'utf8');
  expect(file).toContain('Teacher 2,Teacher,Present,Present,');
  expect(file).toContain('Teacher 3,Teacher,Absent,Excused,');
});

test('a date on which nobody checked in is excused in one step', async ({ school, signIn }) => {
  const [teacher] = await hireSeveral(school, 5);
  await school.advanceTo('2027-02-02');
  const page = await signIn(school.admin);

  await press(page, /5 absences are on hold/);
  await press(page, 'Excuse');
  await expect(seen(page, 'Excuse 5 absences?')).toBeVisible();
  await press(page, 'Excuse');

  await expect(seen(page, 'Nothing on hold')).toBeVisible();
  expect(await february(school, teacher)).toEqual({ 1: 'holiday' });
});

test('a second tap asks before checking out, and next morning the button says Check in, even offline', async ({
  school,
  signIn,
}) => {
  const teacher = await school.hire();
  school.setClock('2027-02-01 09:00');
  await teacher.checkIn();
  const page = await signIn(teacher);
  await press(page, 'Check out');
  await expect(seen(page, 'Check out already?')).toBeVisible();
  await press(page, 'Cancel');

  await goOffline(page);
  await page.clock.install({ time: Date.now() + DAY_MS });
  await page.reload();

  await expect(button(page, 'Check in')).toBeVisible();
  await expect(seen(page, 'Tue 2 Feb 2027')).toBeVisible();
});
