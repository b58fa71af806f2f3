import type { Role } from '@school-hr/core/contract/actions';
import { FOREVER } from '@school-hr/core/rules/dates';
import { lock, sql } from '../db/sql';
import { conflict, forbidden } from '../errors';
import type { Work } from '../work/work';
import { reachOf } from './policy';
import type { SignedInWork } from './scope';

/** The person whom a decision is about. */
export interface Subject {
  userId: string;
  role: Role;
  branchId: string | null;
}

function administrators({ db, institution, today }: Work): Promise<Subject[]> {
  return db.all(sql`
    select id as user_id, role, branch_id from users
    where institution_id = ${institution.id} and role in ('admin', 'branch_admin')
      and active_until >= ${today} and email is not null`);
}

/** Loads the admins once, then says for any person which users may decide on their matters. */
export async function loadDeciders(work: Work): Promise<(subject: Subject) => string[]> {
  const all = await administrators(work);
  const hasSoleAdmin = all.filter(user => user.role === 'admin').length === 1;
  const decides = (user: Subject, subject: Subject): boolean =>
    user.role === 'admin'
      ? user.userId !== subject.userId || hasSoleAdmin
      : user.branchId === subject.branchId && subject.role !== 'branch_admin';
  return subject => all.filter(user => decides(user, subject)).map(user => user.userId);
}

/**
 * Nobody decides their own `matter`, and a Branch Admin's go to an Admin. The sole Admin is the
 * exception, which the audit trail records. The subjects must already be in scope.
 */
export async function assertMayDecide(
  work: SignedInWork,
  subjects: readonly Subject[],
  matter: string,
): Promise<void> {
  const admins = subjects.filter(subject => isAdminRole(subject.role));
  if (admins.length === 0) {
    return;
  }
  const decidersOf = await loadDeciders(work);
  for (const subject of admins) {
    const isOwn = subject.userId === work.actor.userId;
    if (!decidersOf(subject).includes(work.actor.userId)) {
      throw forbidden(
        isOwn
          ? `You cannot decide your own ${matter}. Ask an Admin.`
          : `Only an Admin can decide a Branch Admin’s ${matter}.`,
      );
    }
    work.pending.bySoleAdmin ||= isOwn;
  }
}

export function isAdminRole(role: Role): boolean {
  return reachOf(role, 'people.manage') !== undefined;
}

/** An Admin's account stands without an employee record; nobody else's does. */
export function standsAlone(role: Role): boolean {
  return role === 'admin';
}

/** Only an Admin grants an admin role or touches an admin's account. */
export function mayManageAccount({ actor }: SignedInWork, role: Role): boolean {
  return reachOf(actor.role, isAdminRole(role) ? 'admins.manage' : 'people.manage') !== undefined;
}

export function assertMayManageAccount(work: SignedInWork, ...roles: Role[]): void {
  if (!roles.every(role => mayManageAccount(work, role))) {
    throw forbidden('Only an Admin can grant an admin role or change an admin’s account.');
  }
}

/** Call after changing the account of someone who had `formerRole`, in the same transaction. */
export async function assertAnAdminRemains(
  { db, institution }: Work,
  formerRole: Role,
): Promise<void> {
  if (formerRole !== 'admin') {
    return;
  }
  await lock(db, `admins:${institution.id}`);
  const remaining = await db.first(sql`
    select 1 from users
    where institution_id = ${institution.id} and role = 'admin'
      and active_until = ${FOREVER} and email is not null`);
  if (!remaining) {
    throw conflict('The last Admin cannot be removed. Make someone else an Admin first.');
  }
}
