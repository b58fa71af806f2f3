import type { IsoDate } from '@school-hr/core/rules/dates';
import { sql } from '../db/sql';
import { Refusal, signedOut } from '../errors';
import type { Runtime } from '../runtime';
import { beginWork, INSTITUTION, type Actor, type Institution } from '../work/work';
import type { SignedInWork } from './scope';

export function notRegistered(status: 403 | 404): Refusal {
  return new Refusal(status, 'not_registered', 'Not registered with any institution');
}

/**
 * Reads the role, branch and active state afresh, so that a change to them holds at once.
 * Null for a proven e-mail address that has no profile.
 */
export async function authenticate(
  runtime: Runtime,
  header: string = '',
): Promise<SignedInWork | null> {
  const [, token] = /^Bearer (\S+)$/i.exec(header) ?? [];
  if (!token) {
    throw signedOut('Please sign in.');
  }
  const signInId = await runtime.keys.readAccessToken(token, runtime.clock());
  const row = await runtime.database.first<
    Actor & { activeUntil: IsoDate; institution: Institution }
  >(sql`
    select u.id as user_id, s.id as sign_in_id, u.role, u.name, u.branch_id, u.active_until,
      (select id from employees where user_id = u.id) as employee_id,
      (select ${INSTITUTION} from institutions i where i.id = u.institution_id) as institution
    from sign_ins s join users u using (auth_subject)
    where s.id = ${signInId}`);
  if (!row) {
    const unregistered = await runtime.database.first(
      sql`select 1 from sign_ins where id = ${signInId} and auth_subject is null`,
    );
    if (unregistered) {
      return null;
    }
    throw signedOut();
  }
  const { institution, activeUntil, ...actor } = row;
  const work = beginWork(runtime, institution);
  if (activeUntil < work.today) {
    throw signedOut();
  }
  return { ...work, actor };
}
