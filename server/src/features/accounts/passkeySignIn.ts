import type { WebAuthnCredential } from '@simplewebauthn/server';
import type { passkeyRoutes } from '@school-hr/core/contract/passkeys';
import type { InputOf, ReplyOf } from '@school-hr/core/contract/route';
import { RateLimit } from '../../access/rateLimit';
import { sql } from '../../db/sql';
import { Refusal } from '../../errors';
import type { Runtime } from '../../runtime';
import {
  CEREMONY_MS,
  issueChallenge,
  relyingPartyId,
  spendChallenge,
  verifyAssertion,
} from './webAuthn';

// Not per e-mail: a passkey cannot be guessed, so nobody should be able to lock its owner out.
const challengesPerAddress = new RateLimit('passkeys from', 20_000, 15);

function refuse(): never {
  throw new Refusal(
    401,
    'passkey_refused',
    'That passkey does not work for this e-mail address. Sign in with a code instead.',
  );
}

/** Names no credential, and so shows nothing about the address: the device finds its own passkey. */
export async function startPasskeySignIn(
  runtime: Runtime,
  email: string,
  networkAddress: string,
): Promise<ReplyOf<typeof passkeyRoutes.startSignIn>> {
  const now = runtime.clock();
  await challengesPerAddress.enforce(runtime.database, networkAddress, now);
  const { challengeId, challenge } = await issueChallenge(runtime.database, 'sign in', email, now);
  const rpId = relyingPartyId(runtime);
  return {
    challengeId,
    options: { challenge, rpId, userVerification: 'required', timeout: CEREMONY_MS },
  };
}

/** Spends the challenge and answers with the address that the passkey proves. */
export async function redeemPasskey(
  runtime: Runtime,
  { challengeId, credential }: InputOf<typeof passkeyRoutes.signIn>,
): Promise<string> {
  const { database: db } = runtime;
  const now = runtime.clock();
  const { email, challenge } = (await spendChallenge(db, 'sign in', challengeId, now)) ?? refuse();
  const stored = await db.first<WebAuthnCredential>(sql`
    select p.credential_id as id, p.public_key, p.counter
    from passkeys p join users u using (auth_subject)
    where p.credential_id = ${credential.id} and u.email = ${email}`);
  const counter = stored && (await verifyAssertion(runtime, challenge, credential, stored));
  if (counter === undefined) {
    refuse();
  }
  await db.run(sql`
    update passkeys set counter = ${counter}, used_at = ${now} where credential_id = ${credential.id}`);
  return email;
}
