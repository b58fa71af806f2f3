import { randomUUID } from 'node:crypto';
import type { WebAuthnCredential } from '@simplewebauthn/server';
import type { Assertion, Attestation } from '@school-hr/core/contract/passkeys';
import { MINUTE_MS } from '@school-hr/core/rules/dates';
import { randomSecret } from '../../access/keys';
import { sql, type Queryable } from '../../db/sql';
import type { Runtime } from '../../runtime';

export const CEREMONY_MS = 5 * MINUTE_MS;
/** ES256, Ed25519 and RS256, by their COSE numbers. */
export const ALGORITHMS = [-7, -8, -257];

type Purpose = 'add' | 'sign in';

export function relyingPartyId({ publicUrl }: Runtime): string {
  return new URL(publicUrl).hostname;
}

export async function issueChallenge(
  db: Queryable,
  purpose: Purpose,
  email: string,
  now: Date,
): Promise<{ challengeId: string; challenge: string }> {
  const [challengeId, challenge] = [randomUUID(), randomSecret()];
  await db.run(sql`
    insert into passkey_challenges (id, purpose, email, challenge, expires_at)
    values (${challengeId}, ${purpose}, ${email}, ${challenge}, ${new Date(now.getTime() + CEREMONY_MS)})`);
  return { challengeId, challenge };
}

export function spendChallenge(
  db: Queryable,
  purpose: Purpose,
  challengeId: string,
  now: Date,
): Promise<{ email: string; challenge: string } | undefined> {
  return db.first(sql`
    delete from passkey_challenges
    where id = ${challengeId} and purpose = ${purpose} and expires_at > ${now}
    returning email, challenge`);
}

interface Expectations {
  expectedChallenge: string;
  expectedRPID: string;
  expectedOrigin: string[];
}

/** Browsers and the iOS app give the site as their origin; the Android app gives its certificate. */
function expectations(runtime: Runtime, challenge: string): Expectations {
  const androidOrigins = runtime.settings.ANDROID_CERT_FINGERPRINTS.map(
    hex =>
      `android:apk-key-hash:${Buffer.from(hex.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return {
    expectedChallenge: challenge,
    expectedRPID: relyingPartyId(runtime),
    expectedOrigin: [runtime.publicUrl, ...androidOrigins],
  };
}

const CREDENTIAL = { type: 'public-key', clientExtensionResults: {} } as const;

/** The library throws for most mismatches. The reason helps whoever sets up the phone apps. */
function logMismatch({ log }: Runtime, err: unknown): undefined {
  log.warn({ err }, 'A passkey was not accepted');
}

/** The new credential, if the device's answer is sound. */
export async function verifyAttestation(
  runtime: Runtime,
  challenge: string,
  answer: Attestation,
): Promise<WebAuthnCredential | undefined> {
  const { verifyRegistrationResponse } = await import('@simplewebauthn/server');
  const result = await verifyRegistrationResponse({
    ...expectations(runtime, challenge),
    response: { ...answer, ...CREDENTIAL, rawId: answer.id },
    supportedAlgorithmIDs: ALGORITHMS,
  }).catch((error: unknown) => logMismatch(runtime, error));
  return result?.registrationInfo?.credential;
}

/** The credential's new counter, if it signed the challenge. */
export async function verifyAssertion(
  runtime: Runtime,
  challenge: string,
  answer: Assertion,
  credential: WebAuthnCredential,
): Promise<number | undefined> {
  const { verifyAuthenticationResponse } = await import('@simplewebauthn/server');
  const result = await verifyAuthenticationResponse({
    ...expectations(runtime, challenge),
    response: { ...answer, ...CREDENTIAL, rawId: answer.id },
    credential,
  }).catch((error: unknown) => logMismatch(runtime, error));
  return result?.verified ? result.authenticationInfo.newCounter : undefined;
}
