import { expect, test } from 'vitest';
import { BEGINNING, FOREVER } from '@school-hr/core/rules/dates';
import { server } from '../../../test/harness';
import { loadDays } from '../../features/attendance/days';
import { settle } from '../../features/attendance/settle';
import { daysThatMatter } from '../../features/attendance/span';
import { CAST } from '../cast';
import { setStage } from '../stage';
import { addAttendance } from './attendance';
import { addHolidays } from './holidays';
import { addLeave } from './leave';
import { addStaff } from './staff';

test('the made-up history is what the rules would have written, with something left to do', async () => {
  const stage = await setStage(server.runtime, { employees: 40, months: 2, seed: 7 });
  for (const step of [addStaff, addHolidays, addLeave, addAttendance]) {
    await step(stage);
  }

  const changes = await stage.act(CAST.admin.email, stage.today, async work =>
    settle(work, await loadDays(work, daysThatMatter(work, { start: BEGINNING, end: FOREVER }))),
  );
  expect(changes).toEqual([]);
  const home = await server.clientFor(CAST.teacher.email).get('/attendance/today');
  expect(home.record).toBeNull();
  expect(home.unsettled[0].state).toBe('absent');
  const admin = server.clientFor(CAST.admin.email);
  expect((await admin.get('/corrections?state=pending')).items).toHaveLength(3);
  expect((await admin.get('/attendance/held')).items).toHaveLength(1);
});
