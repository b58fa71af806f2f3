import type { Action, Reach } from '@school-hr/core/contract/actions';
import { sql, when, type Sql } from '../db/sql';
import { forbidden, notFound } from '../errors';
import type { Actor, Work } from '../work/work';
import { reachOf } from './policy';

export interface SignedInWork extends Work {
  actor: Actor;
}

/** A signed-in user's request, with the reach of its route's action. */
export interface ScopedWork extends SignedInWork {
  reach: Reach;
}

export function authorize(work: SignedInWork, action: Action): ScopedWork {
  const reach = reachOf(work.actor.role, action);
  if (!reach) {
    throw forbidden();
  }
  return { ...work, reach };
}

/** Whose a record is. One without a branch belongs to the whole institution. */
export interface Owner {
  branchId: string | null;
  userId?: string | null;
}

export function isInScope({ reach, actor }: ScopedWork, owner: Owner): boolean {
  return (
    reach === 'institution' ||
    owner.userId === actor.userId ||
    (reach === 'branch' && owner.branchId === actor.branchId)
  );
}

/** Passes on a record that was looked up within the institution: 404 if none, 403 if out of reach. */
export function scoped<T extends Owner>(work: ScopedWork, thing: string, record: T | undefined): T {
  if (!record) {
    throw notFound(thing);
  }
  if (!isInScope(work, record)) {
    throw forbidden(`You do not have access to that ${thing}.`);
  }
  return record;
}

export async function requireBranch(
  work: ScopedWork,
  branchId: string,
): Promise<{ branchId: string; name: string }> {
  const branch = await work.db.first<{ branchId: string; name: string }>(sql`
    select id as branch_id, name from branches
    where id = ${branchId} and institution_id = ${work.institution.id}`);
  return scoped(work, 'branch', branch);
}

/** The one branch that a list covers, or null for all: the branch asked for, within the reach. */
export async function branchInView(
  work: ScopedWork,
  asked?: string | null,
): Promise<string | null> {
  if (asked) {
    return (await requireBranch(work, asked)).branchId;
  }
  return work.reach === 'institution' ? null : work.actor.branchId;
}

/** A condition on `users u`: the people within reach, optionally in one branch. */
export async function usersInView(work: ScopedWork, askedBranchId?: string | null): Promise<Sql> {
  const branchId = await branchInView(work, askedBranchId);
  const selfOnly = work.reach === 'self' || work.reach === 'class';
  return sql`u.institution_id = ${work.institution.id}
    ${when(branchId, sql`and u.branch_id = ${branchId}`)}
    ${when(selfOnly, sql`and u.id = ${work.actor.userId}`)}`;
}

export function ownEmployeeId({ actor }: SignedInWork): string {
  if (!actor.employeeId) {
    throw forbidden('You are not on the staff list. Add yourself in People, with the same e-mail.');
  }
  return actor.employeeId;
}
