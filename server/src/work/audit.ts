import { rowsOf, sql, type Sql } from '../db/sql';
import type { Work } from './work';

export interface AuditEntry {
  /** A record and what befell it: `employee.added`. */
  action: string;
  recordId: string;
  /** The user whom the record is about, if any. */
  subjectId?: string;
  before?: object;
  after?: object;
}

/** Adds a row to the audit trail when the transaction commits. */
export function audit(work: Work, entry: AuditEntry): void {
  work.pending.audit.push(entry);
}

/** The `before` and `after` of an edit, with only the fields that it changed. */
export function edited<T extends object>(
  record: T,
  change: Partial<T>,
): Pick<AuditEntry, 'before' | 'after'> {
  const before = Object.entries(record).filter(([field]) => field in change);
  return { before: Object.fromEntries(before), after: change };
}

function insertEntries(work: Work, entries: readonly AuditEntry[]): Sql {
  return sql`
    insert into audit_log
      (institution_id, at, actor_id, by_sole_admin, action, record_id, subject_id, before, after)
    select ${work.institution.id}::uuid, ${work.now}::timestamptz, ${work.actor?.userId}::uuid,
      ${work.pending.bySoleAdmin}::boolean and ("subjectId" = ${work.actor?.userId}::uuid) is not false,
      given.*
    from ${rowsOf(entries, { action: 'text', recordId: 'uuid', subjectId: 'uuid', before: 'jsonb', after: 'jsonb' })}`;
}

export async function writeAudit(work: Work): Promise<void> {
  if (work.pending.audit.length > 0) {
    await work.db.run(insertEntries(work, work.pending.audit));
  }
}

/**
 * A write with `returning` and its audit row as one statement, which is atomic without the round
 * trips of a transaction. Nothing is audited if the write changes no row.
 */
export function withAudit(work: Work, write: Sql, entry: AuditEntry): Sql {
  return sql`
    with written as (${write}),
      audited as (${insertEntries(work, [entry])} where exists (select from written))
    select * from written`;
}
