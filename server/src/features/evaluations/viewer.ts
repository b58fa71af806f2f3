import { STAFF_ROLES } from '@school-hr/core/contract/people';
import type { Subject } from '../../access/admins';
import { loadMayDecide } from '../../access/mayDecide';
import { isInScope, type ScopedWork } from '../../access/scope';
import { sql, when, type Sql } from '../../db/sql';

/** What the signed-in user is to the people being evaluated. Nobody oversees or judges themselves. */
export interface Viewer {
  userId: string;
  /** May read every form about the person. */
  oversees(subject: Subject): boolean;
  /** May also score them without being named, and return, amend or delete those forms. */
  judges(subject: Subject): boolean;
  /** `judges` as a condition on `users u`. */
  judged: Sql;
}

export const isManager = (work: ScopedWork): boolean => work.reach !== 'self';

/** The branches within an admin's reach, as a condition on `users u`. */
export function managed(work: ScopedWork): Sql {
  return isManager(work)
    ? sql`true ${when(work.reach === 'branch', sql`and u.branch_id = ${work.actor.branchId}`)}`
    : sql`false`;
}

export async function loadViewer(work: ScopedWork): Promise<Viewer> {
  const { userId, branchId } = work.actor;
  const mayDecide = isManager(work) ? await loadMayDecide(work) : undefined;
  const roles: string[] = STAFF_ROLES.filter(role =>
    mayDecide?.({ userId: 'a colleague', role, branchId }),
  );
  const oversees = (subject: Subject): boolean =>
    subject.userId !== userId && isInScope(work, subject);
  return {
    userId,
    oversees,
    judges: subject => oversees(subject) && roles.includes(subject.role),
    judged: sql`(${managed(work)} and u.id <> ${userId} and u.role = any(${roles}))`,
  };
}
