import { sql } from '../../db/sql';
import type { Work } from '../../work/work';

export async function forgetExpired({ db, now }: Work): Promise<void> {
  await db.run(sql`delete from sign_in_challenges where expires_at < ${now}`);
  await db.run(sql`delete from passkey_challenges where expires_at < ${now}`);
  await db.run(sql`delete from rate_limits where resets_at < ${now}`);
  await db.run(sql`delete from refresh_tokens where expires_at < ${now}`);
  await db.run(sql`
    delete from sign_ins s where not exists (select from refresh_tokens where sign_in_id = s.id)`);
  await db.run(sql`
    delete from passkeys p using users u where u.id = p.user_id and u.auth_subject <> p.auth_subject`);
}
