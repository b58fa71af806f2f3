import { ROLES } from '@school-hr/core/contract/actions';
import { sql, type Sql } from '../db/sql';
import { loadDeciders, type Subject } from './admins';
import { usersInView, type ScopedWork } from './scope';

/** A condition on `users u`: the people in view whose matters this user may decide. */
export async function usersToDecide(work: ScopedWork, askedBranchId?: string | null): Promise<Sql> {
  const { actor } = work;
  const decidersOf = await loadDeciders(work);
  const decides = (subject: Subject): boolean => decidersOf(subject).includes(actor.userId);
  const roles = ROLES.filter(role => decides({ ...actor, userId: 'a colleague', role }));
  return sql`${await usersInView(work, askedBranchId)}
    and case when u.id = ${actor.userId} then ${decides(actor)}::boolean else u.role = any(${roles}) end`;
}
