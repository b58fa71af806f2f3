import { lock, sql } from '../../db/sql';
import type { Work } from '../../work/work';

const inputsKey = ({ institution }: Work): string => `pay-inputs:${institution.id}`;

/** One change at a time to an institution's runs and their payslips. */
export function holdRuns(work: Work): Promise<void> {
  return lock(work.db, `payroll:${work.institution.id}`);
}

/** For Finalize: waits for changes under way to whatever pay depends on, and holds off new ones. */
export function freezeInputs(work: Work): Promise<void> {
  return lock(work.db, inputsKey(work));
}

/**
 * For such a change. It then either commits before a Finalize reads, or sees that run as finalized
 * and leaves arrears for it, so it is never lost. Changes do not wait for each other.
 */
export async function awaitFinalize(work: Work): Promise<void> {
  await work.db.run(
    sql`select pg_advisory_xact_lock_shared(hashtextextended(${inputsKey(work)}, 0))`,
  );
}
