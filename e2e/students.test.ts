import type { Page } from '@playwright/test';
import { DAY_MS } from '@school-hr/core/rules/dates';
import { uniqueEmail, type School } from '../server/test/school';
import { choose, expect, fill, goOffline, openTab, press, seen, test } from './support/fixtures';

const mark = (page: Page, name: string) => page.getByRole('checkbox', { name });

async function classOfTwo({ admin, branch }: School) {
  const enrol = (name: string, rollNo: string) =>
    admin.post('/students', {
      name,
      rollNo,
      className: '7 A',
      branchId: branch.id,
      email: uniqueEmail(),
    });
  const [ira, om] = [await enrol('Ira Das', '1'), await enrol('Om Rao', '2')];
  const path = `/classes/${ira.classId}`;
  const marksOn = async (date: string) =>
    (await admin.get(`${path}/attendance?date=${date}`)).students.map(
      ({ present }: { present: boolean }) => present,
    );
  return { ira, om, path, marksOn };
}

test('a Branch Admin adds, finds, edits and removes students', async ({ school, signIn }) => {
  await classOfTwo(school);
  const page = await signIn(await school.hire({ role: 'branch_admin' }));
  await openTab(page, 'More');
  await press(page, 'Students');
  await press(page, 'Add student');
  await fill(page, { Name: 'Zoe Lee', 'Class name': '7 a', 'Roll number': '1' });
  await press(page, 'Save');
  await expect(seen(page, 'Another student in that class has that roll number.')).toBeVisible();
  await fill(page, { 'Class name': '8 A' });
  await press(page, 'Save');

  await choose(page, '8 A');
  await expect(seen(page, 'Ira Das')).toBeHidden();
  await press(page, /Zoe Lee/);
  await fill(page, { Name: 'Zoë Lee' });
  await press(page, 'Save');
  await press(page, /Zoë Lee/);
  await press(page, 'Remove');
  await expect(seen(page, 'Remove Zoë Lee?')).toBeVisible();
  await press(page, 'Remove');
  await expect(seen(page, 'No students here')).toBeVisible();
});

test('an assigned teacher marks a class, and the student sees it', async ({ school, signIn }) => {
  const { om, path } = await classOfTwo(school);
  const teacher = await school.hire({ name: 'Meera Nair' });
  school.setClock('2027-02-02 09:30');
  const office = await signIn(school.admin);
  await office.goto(path);
  await press(office, /Assign a teacher/);
  await fill(office, { 'Search for a teacher to add': 'meera' });
  await press(office, /Meera Nair/);
  await press(office, 'Save');
  await expect(seen(office, 'Taught by Meera Nair')).toBeVisible();

  const page = await signIn(teacher);
  await openTab(page, 'More');
  await press(page, 'Class attendance');
  await press(page, /7 A/);
  await press(page, 'Save attendance');
  await expect(seen(page, 'Saved by Meera Nair, 2 Feb at 09:30')).toBeVisible();
  await fill(page, { Date: '2027-02-03' });
  await expect(seen(page, 'Choose 2 Feb 2027 or earlier')).toBeVisible();
  await fill(page, { Date: '2027-02-01' });
  await mark(page, 'Om Rao').click();
  await press(page, 'Save attendance');
  await expect(seen(page, /^Saved by/)).toBeVisible();

  const own = await signIn(om);
  await expect(seen(own, 'Present on 1 of 2 days (50%)')).toBeVisible();
  await openTab(own, 'Attendance');
  await expect(own.getByLabel('Mon 1 Feb 2027, Absent')).toBeVisible();
});

test('marks made offline are sent later, unless a colleague saved first', async ({
  school,
  signIn,
}) => {
  const { ira, om, path, marksOn } = await classOfTwo(school);
  const teacher = await school.hire();
  await school.admin.patch(path, { teacherIds: [teacher.id] });
  const page = await signIn(teacher);
  await page.goto(path);
  await expect(mark(page, 'Om Rao')).toBeChecked();

  await goOffline(page);
  for (const date of ['2027-01-28', '2027-01-29']) {
    await fill(page, { Date: date });
    await mark(page, 'Om Rao').click();
    await press(page, 'Save attendance');
    await expect(seen(page, 'Waiting for a connection')).toBeVisible();
  }
  await school.admin.post(`${path}/attendance`, {
    date: '2027-01-29',
    marks: [
      { studentId: ira.id, present: false },
      { studentId: om.id, present: false },
    ],
  });
  await page.context().setOffline(false);

  await expect(mark(page, 'Ira Das')).toContainText('Asha Menon: Absent');
  await expect.poll(() => marksOn('2027-01-28')).toEqual([true, false]);
  expect(await marksOn('2027-01-29')).toEqual([false, false]);
  await press(page, 'Replace with mine');
  await expect.poll(() => marksOn('2027-01-29')).toEqual([true, false]);
});

test('offline since yesterday, a class is marked for today', async ({ school, signIn }) => {
  const { path, marksOn } = await classOfTwo(school);
  const teacher = await school.hire();
  await school.admin.patch(path, { teacherIds: [teacher.id] });
  school.setClock('2027-02-01 09:35');
  const page = await signIn(teacher);
  await page.goto('/classes');
  await press(page, /7 A/);
  await press(page, 'Save attendance');
  await expect(seen(page, /^Saved by/)).toBeVisible();
  await press(page, 'Back');
  await expect(seen(page, 'Marked today')).toBeVisible();
  await expect(seen(page, /^Last updated 09:3\d$/)).toBeVisible();

  await goOffline(page);
  school.setClock('2027-02-02 09:35');
  await page.clock.install({ time: Date.now() + DAY_MS });
  await page.reload();
  await expect(seen(page, /Last updated 1 Feb 2027, 09:3\d$/)).toBeVisible();
  await press(page, /7 A.*Not marked/);
  await mark(page, 'Om Rao').click();
  await press(page, 'Save attendance');
  await expect(seen(page, 'Waiting for a connection')).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(() => marksOn('2027-02-02')).toEqual([true, false]);
  expect(await marksOn('2027-02-01')).toEqual([true, true]);
});
