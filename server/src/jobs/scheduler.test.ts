import { expect, onTestFinished, test } from 'vitest';
import { newSchool, server } from '../../test/harness';
import { startScheduler } from './scheduler';

test('several schedulers on one database close a day, and notify of it, once', async () => {
  const school = await newSchool();
  const teacher = await school.hire();
  school.setClock('2027-02-02 00:00');
  const schedulers = [1, 2, 3].map(() => startScheduler(server.runtime));
  schedulers.forEach(scheduler => onTestFinished(scheduler.stop));
  await Promise.all(schedulers.map(scheduler => scheduler.catchUp()));

  expect((await teacher.get('/attendance?month=2027-02')).items).toMatchObject([
    { date: '2027-02-01', status: 'absent' },
  ]);
  expect((await teacher.get('/notifications')).items).toHaveLength(1);
  expect((await school.admin.get('/audit?kind=attendance')).items).toHaveLength(1);
});
