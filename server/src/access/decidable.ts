import { ROLES } from '@school-hr/core/contract/actions';
import { sql, type Sql } from '../db/sql';
import { loadMayDecide } from './mayDecide';
import { usersInView, type ScopedWork } from './scope';

/** A condition on `users u`: the people in view whose matters this user may decide. */
export async function usersToDecide(work: ScopedWork, askedBranchId?: string | null): Promise<Sql> {
  const { actor } = work;
  const decides = await loadMayDecide(work);
  const roles = ROLES.filter(role => decides({ ...actor, userId: 'a colleague', role }));
  return sql`${await usersInView(work, askedBranchId)}
    and case when u.id = ${actor.userId} then ${decides(actor)}::boolean else u.role = any(${roles}) end`;
}
