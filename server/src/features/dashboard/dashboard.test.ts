import { expect, test } from 'vitest';
import { newSchool } from '../../../test/harness';

test('counts live: the late are present, the outside apart, the exempt never absent', async () => {
  const school = await newSchool();
  const [early, late, away] = [await school.hire(), await school.hire(), await school.hire()];
  const missing = await school.hire();
  await school.enter({ email: null });
  school.setClock('2027-02-01 08:55');
  await early.checkIn();
  await away.checkIn(800);
  school.setClock('2027-02-01 09:30');
  await late.checkIn();

  expect(await school.admin.get('/dashboard')).toMatchObject({
    present: 2,
    late: 1,
    outside: 1,
    absent: 1,
    exempt: 1,
    dayOff: null,
  });
  const { items } = await school.admin.get('/attendance/board?standing=absent');
  expect(items.map(row => row.id)).toEqual([missing.id]);
});

test('says so on a day off, and counts who is off', async () => {
  const school = await newSchool({ at: '2027-02-06' });
  await school.hire();
  expect(await school.admin.get('/dashboard')).toMatchObject({
    absent: 0,
    off: 1,
    dayOff: 'Weekly day off',
  });
});
