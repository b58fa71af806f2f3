import { expect, test } from 'vitest';
import { ID_PATTERN } from '@school-hr/core/rules/auditChanges';
import { newSchool, server } from '../../../test/harness';
import { CAST } from '../../demo/cast';
import { makeUpSchool } from '../../demo/school';

const titlesIn = page => page.items.map(entry => entry.title);

test('an Admin sees who changed what, when, from what to what', async () => {
  const school = await newSchool();
  const teacher = await school.hire({ name: 'Kavitha Raman' });
  school.setClock('2027-02-01 10:30');
  await school.admin.patch(`/people/${teacher.id}`, { grossMonthly: '36000' });

  expect((await school.admin.get('/audit')).items.slice(0, 2)).toMatchObject([
    {
      title: 'Salary corrected',
      about: 'Kavitha Raman',
      actorName: 'Asha Menon',
      date: '2027-02-01',
      time: '10:30',
      bySoleAdmin: false,
      changes: [{ label: 'Monthly salary', before: '₹30,000.00', after: '₹36,000.00' }],
    },
    { changes: expect.arrayContaining([{ label: 'Branch', before: null, after: 'Main Campus' }]) },
  ]);
});

test('the trail says when the sole Admin decided a matter of their own', async () => {
  const { admin, enter } = await newSchool();
  const herself = await enter({ email: admin.email, role: 'admin' });
  await admin.patch(`/people/${herself.id}`, { grossMonthly: '90000' });
  expect((await admin.get('/audit')).items[0]).toMatchObject({ bySoleAdmin: true });
});

test('it filters by kind, employee and date, pages, and leaves check-ins out unless asked', async () => {
  const school = await newSchool();
  const { admin } = school;
  const [teacher] = [await school.hire(), await school.hire()];
  school.setClock('2027-02-01 00:00');
  await teacher.checkIn();

  const first = await admin.get('/audit?limit=3');
  expect(titlesIn(first)).toEqual(['Employee added', 'Employee added', 'Branch added']);
  expect(titlesIn(await admin.get(`/audit?cursor=${first.nextCursor}`))).toContain(
    'Institution added',
  );
  expect(titlesIn(await admin.get('/audit?kind=check_in'))).toHaveLength(1);
  const hers = `/audit?employeeId=${teacher.id}`;
  expect(titlesIn(await admin.get(hers))).toEqual(['Checked in', 'Employee added']);
  expect(titlesIn(await admin.get(`${hers}&until=2027-01-31`))).toEqual(['Employee added']);
  expect((await admin.get('/audit/kinds')).kinds).toEqual(
    expect.arrayContaining(['branch', 'check_in', 'employee']),
  );
});

test('it outlives a deleted employee, and is closed to Branch Admins and other institutions', async () => {
  const [school, elsewhere] = [await newSchool(), await newSchool()];
  const head = await school.hire({ name: 'Daniel Fernandes', role: 'branch_admin' });
  expect((await head.try.get('/audit')).status).toBe(403);
  expect((await elsewhere.admin.try.get(`/audit?employeeId=${head.id}`)).status).toBe(404);
  expect((await elsewhere.admin.get('/audit?kind=employee')).items).toEqual([]);

  await school.admin.delete(`/people/${head.id}`);
  expect((await school.admin.get('/audit')).items[0]).toMatchObject({
    title: 'Employee deleted',
    about: 'Daniel Fernandes',
  });
});

test('no entry of the made-up school shows an id, a name from the code or a false alarm', async () => {
  await makeUpSchool(server.runtime, { employees: 40, months: 2, seed: 1 });
  const admin = server.clientFor(CAST.admin.email);
  for (const kind of (await admin.get('/audit/kinds')).kinds) {
    const { items } = await admin.get(`/audit?kind=${kind}`);
    const shown = JSON.stringify(items.map(({ title, about, changes }) => [title, about, changes]));
    expect(shown.match(ID_PATTERN) ?? shown.match(/\w+_\w+|Since deleted/), shown).toBeNull();
  }
  // The Admin entered herself and everyone else in one step.
  const { items: entered } = await admin.get('/audit?kind=employee');
  expect(entered.filter(entry => entry.bySoleAdmin)).toMatchObject([{ about: CAST.admin.name }]);
}, 240_000);
