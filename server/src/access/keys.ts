import { createHmac, randomBytes, subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { MINUTE_MS } from '@school-hr/core/rules/dates';
import { sql, type Queryable } from '../db/sql';
import { signedOut } from '../errors';

const ACCESS_TOKEN_MS = 15 * MINUTE_MS;

export interface Keys {
  /** A keyed hash. The purpose keeps one kind of secret from standing in for another. */
  digest(purpose: string, value: string): string;
  signAccessToken(signInId: string, authSubject: string | null, now: Date): Promise<string>;
  /** The id of the token's sign-in. */
  readAccessToken(token: string, now: Date): Promise<string>;
}

export function randomSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** The secret is made at the first start and kept in the database, where every process finds it. */
export async function loadKeys(db: Queryable): Promise<Keys> {
  await db.run(
    sql`insert into secrets values ('master', ${randomSecret()}) on conflict do nothing`,
  );
  const master = await db.one<{ value: string }>(
    sql`select value from secrets where name = 'master'`,
  );
  const digest: Keys['digest'] = (purpose, value) =>
    createHmac('sha256', master.value).update(`${purpose}:${value}`).digest('base64url');
  const signingKey = await subtle.importKey(
    'raw',
    Buffer.from(digest('key', 'access tokens'), 'base64url'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    digest,
    signAccessToken: (sid, authSubject, now) =>
      new SignJWT({ sid, sub: authSubject ?? undefined })
        .setProtectedHeader({ alg: 'HS256' })
        .setIssuedAt(now)
        .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_MS))
        .sign(signingKey),
    async readAccessToken(token, now) {
      try {
        const options = { algorithms: ['HS256'], currentDate: now };
        return (await jwtVerify<{ sid: string }>(token, signingKey, options)).payload.sid;
      } catch (error) {
        throw error instanceof errors.JOSEError ? signedOut() : error;
      }
    },
  };
}
