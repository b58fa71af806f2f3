import { groupBy } from '@school-hr/core/rules/grouping';
import type { Money } from '@school-hr/core/rules/money';
import type { Advance } from '@school-hr/core/rules/payroll/recoveries';
import { rowsOf, sql } from '../../db/sql';
import type { Work } from '../../work/work';

/** A condition on `advances a`. */
export const STILL_OWED = sql`(a.recovered < a.amount and a.settled_on is null)`;

/** Each employee's advances that are still being recovered, oldest first. */
export async function openAdvancesOf(
  { db, institution }: Work,
  employeeIds: readonly string[],
): Promise<Map<string, Advance[]>> {
  const advances = await db.all<Advance & { employeeId: string }>(sql`
    select id, employee_id, amount, instalment, first_month, recovered from advances a
    where institution_id = ${institution.id} and employee_id = any(${employeeIds}) and ${STILL_OWED}
    order by entered_on, id`);
  return groupBy(advances, advance => advance.employeeId);
}

/** Counts the instalments of a run that is being finalized. */
export async function recordRecoveries(
  { db, institution }: Work,
  recoveries: readonly { advanceId: string; amount: Money }[],
): Promise<void> {
  await db.run(sql`
    update advances a set recovered = a.recovered + given.amount
    from ${rowsOf(recoveries, { advanceId: 'uuid', amount: 'bigint' })}
    where a.id = given."advanceId" and a.institution_id = ${institution.id}`);
}
