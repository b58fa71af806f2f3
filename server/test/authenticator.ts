import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const sha256 = (data: string | Buffer) => createHash('sha256').update(data).digest();
const encode = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64url');
const cborMap = (...entries: [any, any][]) => isoCBOR.encode(new Map(entries));
const [USER_PRESENT, USER_VERIFIED, HAS_CREDENTIAL] = [1, 4, 64];

/** One passkey, kept in software, for the site at `siteUrl`. */
export function softwarePasskey(siteUrl: string) {
  const id = randomBytes(16);
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const jwk = publicKey.export({ format: 'jwk' });
  const [x, y] = [jwk.x!, jwk.y!].map(part => Buffer.from(part, 'base64url'));
  const clientData = (type: string, challenge: string, origin: string) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  const authData = (flags: number, ...rest: Uint8Array[]) =>
    Buffer.concat([sha256(new URL(siteUrl).hostname), Buffer.from([flags, 0, 0, 0, 0]), ...rest]);

  return {
    create({ challengeId, options }: any, { origin = siteUrl } = {}) {
      const data = authData(
        USER_PRESENT + USER_VERIFIED + HAS_CREDENTIAL,
        Buffer.alloc(16),
        Buffer.from([0, id.length]),
        id,
        cborMap([1, 2], [3, -7], [-1, 1], [-2, x], [-3, y]),
      );
      const response = {
        clientDataJSON: encode(clientData('webauthn.create', options.challenge, origin)),
        attestationObject: encode(
          cborMap(['fmt', 'none'], ['attStmt', new Map()], ['authData', data]),
        ),
      };
      return { challengeId, credential: { id: encode(id), response } };
    },
    sign({ challengeId, options }: any, { origin = siteUrl, unlocked = true } = {}) {
      const client = clientData('webauthn.get', options.challenge, origin);
      const data = authData(USER_PRESENT + (unlocked ? USER_VERIFIED : 0));
      const response = {
        clientDataJSON: encode(client),
        authenticatorData: encode(data),
        signature: encode(sign('sha256', Buffer.concat([data, sha256(client)]), privateKey)),
      };
      return { challengeId, credential: { id: encode(id), response } };
    },
  };
}
