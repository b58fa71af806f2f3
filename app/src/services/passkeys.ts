import { passkeyRoutes, type Passkey } from '@school-hr/core/contract/passkeys';
import { authenticator } from '../platform/authenticator';
import { vault } from '../platform/vault';
import { completeSignIn } from './account';
import { defineCommand } from './commands';
import { call } from './http';
import { defineList } from './queries';

export const usePasskeys = defineList(passkeyRoutes.list, 'always');
export const removePasskey = defineCommand(passkeyRoutes.remove);

const keepPasskey = defineCommand(passkeyRoutes.add);

/** Null if the user backed out of the device's prompt. */
export async function addPasskey(): Promise<Passkey | null> {
  const { challengeId, options } = await call(passkeyRoutes.startAdding, {});
  const credential = await authenticator.create(options);
  return credential && keepPasskey({ challengeId, credential });
}

/** False if the device gave no passkey. */
export async function signInWithPasskey(email: string): Promise<boolean> {
  const { challengeId, options } = await call(passkeyRoutes.startSignIn, { email });
  const credential = await authenticator.sign(options);
  if (credential) {
    await completeSignIn(
      await call(passkeyRoutes.signIn, { challengeId, credential, ...vault.delivery }),
    );
  }
  return credential !== null;
}
