import { MINUTE_MS, type IsoDate } from '@school-hr/core/rules/dates';
import { keepNightlyBackup } from '../backup/nightly';
import { lock, sql, when } from '../db/sql';
import type { Runtime } from '../runtime';
import { beginWork, INSTITUTION, transact, type Institution } from '../work/work';

const DATE_CHECK_MS = 15_000;
const MAINTENANCE_MS = 10 * MINUTE_MS;

export interface Scheduler {
  /** Runs the daily jobs of each institution whose date has changed since they last ran. */
  catchUp(onlyInstitutionId?: string): Promise<void>;
  stop(): Promise<void>;
}

export function startScheduler(runtime: Runtime): Scheduler {
  const { database, features, log } = runtime;
  const jobs = features.flatMap(feature => feature.dailyJobs ?? []);
  const doneOn = new Map<string, IsoDate>();
  let queue = Promise.resolve();

  /** One task at a time. A failure is logged, and the task comes round again. */
  function enqueue(task: () => Promise<void>): Promise<void> {
    queue = queue.then(task).catch((err: unknown) => log.error({ err }, 'A scheduled job failed'));
    return queue;
  }

  async function runDailyJobs(institution: Institution): Promise<void> {
    const day = beginWork(runtime, institution);
    if (doneOn.get(institution.id) === day.today) {
      return;
    }
    for (const job of jobs) {
      await transact(day, async work => {
        await lock(work.db, `daily jobs:${institution.id}`);
        await job(work);
      });
    }
    doneOn.set(institution.id, day.today);
    await keepNightlyBackup(runtime);
  }

  const catchUp = (only?: string): Promise<void> =>
    enqueue(async () => {
      const rows = await database.all<{ institution: Institution }>(
        sql`select ${INSTITUTION} as institution from institutions i ${when(only, sql`where id = ${only}`)}`,
      );
      for (const { institution } of rows) {
        await runDailyJobs(institution).catch((err: unknown) =>
          log.error({ err, institutionId: institution.id }, 'A daily job failed'),
        );
      }
    });

  const timers = [
    setInterval(catchUp, DATE_CHECK_MS),
    setInterval(() => enqueue(database.maintain), MAINTENANCE_MS),
    // For a night on which the backup, or a job before it, failed.
    setInterval(() => enqueue(() => keepNightlyBackup(runtime)), MAINTENANCE_MS),
  ];
  return {
    catchUp,
    stop() {
      timers.forEach(clearInterval);
      return queue;
    },
  };
}
