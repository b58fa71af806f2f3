import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { addMonths, MINUTE_MS } from '@school-hr/core/rules/dates';
import { installation, scratchPostgres } from '../../server/test/installation';

const ROUNDS = Number(process.env.KILL_ROUNDS);
const ON_PAYROLL = 150;
const STATES = ['draft', 'finalized', 'published'];

/** What the server has answered 200 to. */
interface Acknowledged {
  employeeIds: string[];
  checkIns: any[];
  runs: any[];
}
const nothingYet = (): Acknowledged => ({ employeeIds: [], checkIns: [], runs: [] });

async function keepCheckingIn(admin, branchId: string, { employeeIds, checkIns }: Acknowledged) {
  for (;;) {
    const teacher = await admin.hire(branchId);
    employeeIds.push(teacher.id);
    checkIns.push(await teacher.checkIn());
  }
}

const latestRun = async admin => (await admin.get('/payroll/runs?limit=1')).items[0];

async function keepRunningPayroll(admin, branchId: string, { runs }: Acknowledged) {
  for (let run = await latestRun(admin); ; runs.push(run)) {
    run =
      run.state === 'published'
        ? await admin.post('/payroll/runs', { month: addMonths(run.month, 1), branchId })
        : await admin.post(
            `/payroll/runs/${run.id}/${run.state === 'draft' ? 'finalize' : 'publish'}`,
          );
  }
}

async function expectKept(admin, { employeeIds, checkIns, runs }: Acknowledged) {
  for (const id of employeeIds) {
    expect((await admin.get(`/people/${id}`)).grossMonthly).toBe('30000.00');
  }
  for (const { id, employeeId, date, checkIn } of checkIns) {
    const { items } = await admin.get(
      `/attendance?employeeId=${employeeId}&month=${date.slice(0, 7)}`,
    );
    expect(items).toContainEqual(expect.objectContaining({ id, checkIn }));
  }
  // The latest may have committed without its reply. It must be whole all the same.
  for (const { id, state } of [...runs, await latestRun(admin)]) {
    const kept = await admin.get(`/payroll/runs/${id}`);
    expect(STATES.indexOf(kept.state)).toBeGreaterThanOrEqual(STATES.indexOf(state));
    expect(kept.totals.net).toBe(`${ON_PAYROLL * 30_000}.00`);
    expect((await admin.get(`/payroll/runs/${id}/payslips?limit=200`)).items).toHaveLength(
      ON_PAYROLL,
    );
  }
}

test.each(['embedded', 'PostgreSQL'])(
  `${ROUNDS} kills lose no acknowledged write: %s`,
  async kind => {
    const site = installation(
      kind === 'embedded' ? {} : { DATABASE_URL: (await scratchPostgres()).url },
    );
    await site.init();
    let server = await site.start();
    let admin = await server.asAdmin();
    const [gate, paid] = [await admin.addBranch('Gate'), await admin.addBranch('Paid')];
    for (let count = 0; count < ON_PAYROLL; count++) {
      await admin.enter(paid, { joinDate: '1950-01-01' });
    }
    await admin.post('/payroll/runs', { month: '1950-01', branchId: paid });

    const rounds = Array.from({ length: ROUNDS }, nothingYet);
    for (const acknowledged of rounds) {
      const load = Promise.allSettled([
        keepRunningPayroll(admin, paid, acknowledged),
        ...Array.from({ length: 6 }, () => keepCheckingIn(admin, gate, acknowledged)),
      ]);
      await expect
        .poll(() => acknowledged.checkIns.length > 0 && acknowledged.runs.length > 0, {
          timeout: 60_000,
        })
        .toBe(true);
      await sleep(randomInt(600));
      await server.stop('SIGKILL');
      for (const { reason } of await load) {
        expect(reason.message, 'Only the kill may end the load').not.toMatch(/answered \d+/);
      }

      server = await site.start();
      admin = await server.asAdmin();
      await expectKept(admin, acknowledged);
    }

    const [employeeIds, checkIns, runs] = Object.keys(nothingYet()).map(key =>
      rounds.flatMap(round => round[key]),
    );
    await expectKept(admin, { employeeIds, checkIns, runs });
    console.log(
      `${kind}: ${employeeIds.length} employees, ${checkIns.length} check-ins and ${runs.length} payroll steps kept`,
    );
  },
  (5 + ROUNDS) * MINUTE_MS,
);
