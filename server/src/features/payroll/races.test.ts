import { setTimeout } from 'node:timers/promises';
import { beforeEach, expect, test, vi } from 'vitest';
import { newSchool, server } from '../../../test/harness';
import { manualLine, payrollOf } from '../../../test/payroll';
import { sql } from '../../db/sql';
import { conflict } from '../../errors';
import * as tallies from './tallies';

let school, admin, teacher;
beforeEach(async () => {
  school = payrollOf(await newSchool());
  admin = school.admin;
  teacher = await school.employ();
  school.setClock('2027-03-01');
});

// Finalize starts this many milliseconds ahead, so that the other request meets it at several points.
const HEAD_STARTS = [0, 2, 5, 10, 20];

test('two Generates at once make one run', async () => {
  const replies = await Promise.all(
    [null, school.branch.id, null].map(branchId =>
      admin.try.post('/payroll/runs', { month: '2027-02', branchId }),
    ),
  );
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409, 409]);
  expect((await admin.get('/payroll/runs')).items).toMatchObject([{ headcount: 1 }]);
});

test.each(HEAD_STARTS)(
  'an edit %i ms behind Finalize is either included or refused',
  async delay => {
    const run = await school.draft();
    const [{ id }] = await school.payslips(run);
    const [finalized, edit] = await Promise.all([
      school.step(run, 'finalize'),
      setTimeout(delay).then(() =>
        admin.try.patch(`/payslips/${id}`, manualLine('allowance', '500')),
      ),
    ]);
    const [{ net }] = await school.payslips(run);
    expect([edit.status, net]).toBeOneOf([
      [200, '30500.00'],
      [409, '30000.00'],
    ]);
    expect(finalized.totals.net).toBe(net);
  },
);

test.each(HEAD_STARTS)(
  'an absence marked %i ms behind Finalize is deducted exactly once',
  async delay => {
    const run = await school.draft();
    const [reply] = await Promise.all([
      school.tryStep(run, 'finalize'),
      setTimeout(delay).then(() => school.mark(teacher, 'absent', '2027-02-09')),
    ]);
    const february =
      reply.status === 200
        ? reply.body
        : await school.step(await school.step(run, 'recalculate'), 'finalize');
    const march = await school.draft('2027-03');
    expect(Number(february.totals.net) + Number(march.totals.net)).toBe(58_500);
  },
);

test('a run that fails after writing its payslips leaves nothing behind', async () => {
  vi.spyOn(tallies, 'retally').mockRejectedValueOnce(conflict('Interrupted'));
  await expect(school.draft()).rejects.toThrow('Interrupted');
  expect(await server.db.all(sql`select from payslips where employee_id = ${teacher.id}`)).toEqual(
    [],
  );
  expect((await school.draft()).headcount).toBe(1);
});
