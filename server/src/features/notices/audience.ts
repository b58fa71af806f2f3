import type { Address } from '@school-hr/core/contract/notices';
import { IS_STUDENT } from '../../access/policy';
import { sql, type Sql } from '../../db/sql';
import type { Work } from '../../work/work';

/** Whether notice `n` is addressed to user `u` of the same institution. */
export const IS_ADDRESSED = sql`(
  (n.branch_id is null or n.branch_id is not distinct from u.branch_id)
  and n.audience <> case when ${IS_STUDENT} then 'teachers' else 'students' end)`;

/** The users `u` who can sign in and read a notice with this address, with its `where`. */
export function recipients({ institution, today }: Work, { audience, branchId }: Address): Sql {
  return sql`users u, (select ${audience}::text as audience, ${branchId}::uuid as branch_id) n
    where u.institution_id = ${institution.id} and u.email is not null
      and u.active_until >= ${today} and ${IS_ADDRESSED}`;
}

export function countRecipients(
  work: Work,
  address: Address,
): Promise<{ staff: number; students: number }> {
  return work.db.one(sql`
    select count(*) filter (where not ${IS_STUDENT}) as staff,
      count(*) filter (where ${IS_STUDENT}) as students
    from ${recipients(work, address)}`);
}
