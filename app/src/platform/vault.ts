import * as Keychain from 'react-native-keychain';
import type { Tokens } from '@school-hr/core/contract/accounts';
import type { Vault } from './types';

const ENTRY = { service: 'school-hr.tokens' };

let held: Promise<Tokens | null> | undefined;

export const vault: Vault = {
  delivery: {},
  read() {
    // Android can lose the key to an entry. The user then signs in again.
    held ??= Keychain.getGenericPassword(ENTRY).then(
      entry => (entry ? JSON.parse(entry.password) : null),
      () => null,
    );
    return held;
  },
  async write(tokens) {
    held = Promise.resolve(tokens);
    if (!tokens) {
      await Keychain.resetGenericPassword(ENTRY);
      return;
    }
    await Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
      ...ENTRY,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
};
