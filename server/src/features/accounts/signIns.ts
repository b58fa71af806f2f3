import { randomUUID } from 'node:crypto';
import type { Tokens } from '@school-hr/core/contract/accounts';
import { DAY_MS, MINUTE_MS } from '@school-hr/core/rules/dates';
import { wallClock } from '@school-hr/core/rules/zone';
import { randomSecret } from '../../access/keys';
import { sql, type Queryable } from '../../db/sql';
import { signedOut } from '../../errors';
import type { Runtime } from '../../runtime';

export const REFRESH_TOKEN_MS = 30 * DAY_MS;
const SAME_REPLY_MS = MINUTE_MS;

export type TokenPair = Required<Tokens>;

interface SignIn {
  id: string;
  authSubject: string | null;
  currentHash: string;
  previousHash: string | null;
  rotatedAt: string;
}

/** The user's subject and local date, if there is such a user and they are active. */
async function findActiveUser(
  db: Queryable,
  by: { email?: string; authSubject?: string },
  now: Date,
): Promise<{ authSubject: string; today: string; time: string } | undefined> {
  const user = await db.first<{ authSubject: string; activeUntil: string; timezone: string }>(sql`
    select u.auth_subject, u.active_until, i.timezone
    from users u join institutions i on i.id = u.institution_id
    where u.email = ${by.email} or u.auth_subject = ${by.authSubject}`);
  if (!user) {
    return undefined;
  }
  const { date: today, time } = wallClock(now, user.timezone);
  return user.activeUntil >= today ? { authSubject: user.authSubject, today, time } : undefined;
}

async function storeToken(db: Queryable, signInId: string, hash: string, now: Date): Promise<void> {
  await db.run(sql`
    insert into refresh_tokens (hash, sign_in_id, expires_at)
    values (${hash}, ${signInId}, ${new Date(now.getTime() + REFRESH_TOKEN_MS)})`);
}

/** Signs in whoever has just proved that they hold `email`. */
export function beginSignIn(
  { database, keys, clock }: Runtime,
  email: string,
  device: string,
): Promise<TokenPair> {
  const now = clock();
  const id = randomUUID();
  const refreshToken = randomSecret();
  const hash = keys.digest('refresh', refreshToken);
  return database.transaction(async db => {
    const user = await findActiveUser(db, { email }, now);
    if (user) {
      await db.run(sql`
        update users set first_sign_in_on = ${user.today}, first_sign_in_time = ${user.time}
        where email = ${email} and first_sign_in_on is null`);
    }
    await db.run(sql`
      insert into sign_ins (id, auth_subject, device, current_hash, created_at, rotated_at)
      values (${id}, ${user?.authSubject}, ${device}, ${hash}, ${now}, ${now})`);
    await storeToken(db, id, hash, now);
    const authSubject = user?.authSubject ?? null;
    return {
      authSubject,
      refreshToken,
      accessToken: await keys.signAccessToken(id, authSubject, now),
    };
  });
}

/**
 * Exchanges a refresh token for its successor. Until the successor is used, the token still works,
 * so a lost reply or a second tab signs nobody out: within a minute it gives the same successor,
 * and later a new one. Any other token of the family shows a theft, and ends the sign-in.
 */
export async function rotate(
  { database, keys, clock }: Runtime,
  token: string,
): Promise<TokenPair> {
  const now = clock();
  const hash = keys.digest('refresh', token);
  const pair = await database.transaction(async db => {
    const signIn = await db.first<SignIn>(sql`
      select id, auth_subject, current_hash, previous_hash, rotated_at from sign_ins
      where id = (select sign_in_id from refresh_tokens where hash = ${hash} and expires_at > ${now})
      for update`);
    if (!signIn) {
      return null;
    }
    const { id, authSubject, currentHash, previousHash } = signIn;
    const isReused = hash !== currentHash && hash !== previousHash;
    if (isReused || (authSubject && !(await findActiveUser(db, { authSubject }, now)))) {
      await db.run(sql`delete from sign_ins where id = ${id}`);
      return null;
    }

    const isRepeat =
      hash === previousHash && now.getTime() - Date.parse(signIn.rotatedAt) < SAME_REPLY_MS;
    const refreshToken = keys.digest(
      'successor',
      token + (isRepeat ? signIn.rotatedAt : now.toISOString()),
    );
    if (!isRepeat) {
      const nextHash = keys.digest('refresh', refreshToken);
      await storeToken(db, id, nextHash, now);
      await db.run(sql`
        update sign_ins set previous_hash = ${hash}, current_hash = ${nextHash}, rotated_at = ${now}
        where id = ${id}`);
    }
    return {
      authSubject,
      refreshToken,
      accessToken: await keys.signAccessToken(id, authSubject, now),
    };
  });
  // Thrown after the commit, so that a revocation stands.
  if (!pair) {
    throw signedOut();
  }
  return pair;
}

export async function endSignIn({ database, keys }: Runtime, token: string): Promise<void> {
  await database.run(sql`
    delete from sign_ins
    where id = (select sign_in_id from refresh_tokens where hash = ${keys.digest('refresh', token)})`);
}
