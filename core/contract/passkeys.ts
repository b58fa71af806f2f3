import * as z from 'zod';
import { delivery, tokens } from './accounts';
import { byId, email, id, nothing, pageOf, paging } from './fields';
import { route } from './route';

// The parts of WebAuthn's JSON that browsers and both phone platforms have in common.

const publicKey = z.literal('public-key');
const required = z.literal('required');
const bytes = (maxLength: number): z.ZodString =>
  z
    .string()
    .max(maxLength)
    .regex(/^[\w-]+={0,2}$/, 'Use base64url');

const creationOptions = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: publicKey, alg: z.number() })),
  excludeCredentials: z.array(z.object({ type: publicKey, id: z.string() })),
  authenticatorSelection: z.object({
    residentKey: required,
    requireResidentKey: z.boolean(),
    userVerification: required,
  }),
  timeout: z.number(),
});
export type CreationOptions = z.infer<typeof creationOptions>;

const requestOptions = z.object({
  challenge: z.string(),
  rpId: z.string(),
  userVerification: required,
  timeout: z.number(),
});
export type RequestOptions = z.infer<typeof requestOptions>;

const attestation = z.object({
  id: bytes(1400),
  response: z.object({ clientDataJSON: bytes(4000), attestationObject: bytes(20_000) }),
});
export type Attestation = z.infer<typeof attestation>;

const assertion = z.object({
  id: bytes(1400),
  response: z.object({
    clientDataJSON: bytes(4000),
    authenticatorData: bytes(4000),
    signature: bytes(4000),
  }),
});
export type Assertion = z.infer<typeof assertion>;

const passkey = z.object({
  id: z.string(),
  name: z.string(),
  addedOn: z.string(),
  lastUsedOn: z.string().nullable(),
});
export type Passkey = z.infer<typeof passkey>;

/** The code of the refusal that asks for `/me/devices/confirm` first. */
export const SIGN_IN_NOT_RECENT = 'sign_in_not_recent';

export const passkeyRoutes = {
  startSignIn: route({
    method: 'POST',
    path: '/auth/passkey/start',
    summary: 'A challenge for a passkey to sign; alike for every address',
    action: 'open',
    input: z.object({ email }),
    output: z.object({ challengeId: z.string(), options: requestOptions }),
  }),
  signIn: route({
    method: 'POST',
    path: '/auth/passkey/verify',
    summary: 'Exchange a signed challenge for tokens',
    action: 'open',
    input: z.object({ challengeId: id, credential: assertion, ...delivery }),
    output: tokens,
  }),
  list: route({
    method: 'GET',
    path: '/me/passkeys',
    summary: 'The user’s passkeys',
    action: 'account.use',
    input: z.object(paging),
    output: pageOf(passkey),
  }),
  startAdding: route({
    method: 'POST',
    path: '/me/passkeys/start',
    summary: 'What a device needs to make a passkey; takes a recent sign-in',
    action: 'account.use',
    input: nothing,
    output: z.object({ challengeId: z.string(), options: creationOptions }),
  }),
  add: route({
    method: 'POST',
    path: '/me/passkeys',
    summary: 'Keep the passkey that a device has made',
    action: 'account.use',
    input: z.object({ id: id.optional(), challengeId: id, credential: attestation }),
    output: passkey,
  }),
  remove: route({
    method: 'DELETE',
    path: '/me/passkeys/:id',
    summary: 'Remove a passkey',
    action: 'account.use',
    input: byId,
    output: nothing,
  }),
};
