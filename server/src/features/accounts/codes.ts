import { randomInt, randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@school-hr/core/rules/dates';
import { RateLimit } from '../../access/rateLimit';
import { sql } from '../../db/sql';
import { Refusal } from '../../errors';
import type { Runtime } from '../../runtime';

const CODE_MINUTES = 10;
const MOST_TRIES = 5;

const triesPerEmail = new RateLimit('tries', MOST_TRIES, 15);
const codesPerEmail = new RateLimit('codes', 10, 15);
// A whole university signs in from one Wi-Fi address.
const codesPerAddress = new RateLimit('codes from', 20_000, 15);
const strangersPerAddress = new RateLimit('strangers from', 20, 15);

/** Answers with the challenge's id, alike for registered and unregistered addresses. */
export async function mailCode(
  runtime: Runtime,
  email: string,
  networkAddress: string,
): Promise<string> {
  const { database: db, keys, mailer } = runtime;
  const now = runtime.clock();
  await codesPerAddress.enforce(db, networkAddress, now);
  await codesPerEmail.enforce(db, email, now);

  const id = randomUUID();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = new Date(now.getTime() + CODE_MINUTES * MINUTE_MS);
  await db.run(sql`
    insert into sign_in_challenges (id, email, code_hash, expires_at)
    values (${id}, ${email}, ${keys.digest('code', id + code)}, ${expiresAt})`);

  // Past the limit a stranger's mail is dropped in silence: a refusal would show who is registered.
  const registered = await db.first(sql`select 1 from users where email = ${email}`);
  const isMailed = registered || (await strangersPerAddress.allows(db, networkAddress, now));
  const mail = {
    to: email,
    subject: `${code} is your School HR sign-in code`,
    text: `Enter ${code} to sign in to School HR. It works once, for ${CODE_MINUTES} minutes.\n\nIf you did not ask for it, ignore this message.`,
  };
  try {
    await (isMailed ? mailer.send(mail) : mailer.rehearse());
  } catch (error) {
    // Those who kept trying while mail was down can sign in as soon as it is back.
    await codesPerEmail.refund(db, email);
    throw error;
  }
  return id;
}

/**
 * Spends a code and answers with the address that it proves. Each try is counted before the code
 * is compared, outside any transaction, so that neither a refusal nor a race takes it back.
 */
export async function redeemCode(
  runtime: Runtime,
  challengeId: string,
  code: string,
): Promise<string> {
  const { database: db, keys } = runtime;
  const now = runtime.clock();
  const challenge = await db.first<{ email: string }>(sql`
    update sign_in_challenges set tries = tries + 1
    where id = ${challengeId} and expires_at > ${now} and tries < ${MOST_TRIES}
    returning email`);
  if (!challenge) {
    throw new Refusal(401, 'code_expired', 'That code no longer works. Ask for a new one.');
  }
  await triesPerEmail.enforce(db, challenge.email, now);

  const spent = await db.run(sql`
    delete from sign_in_challenges
    where id = ${challengeId} and code_hash = ${keys.digest('code', challengeId + code)}`);
  if (!spent) {
    throw new Refusal(401, 'code_wrong', 'That code is not right. Check it and try again.');
  }
  await triesPerEmail.forget(db, challenge.email);
  await codesPerEmail.forget(db, challenge.email);
  return challenge.email;
}
