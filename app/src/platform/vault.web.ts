import type { Tokens } from '@school-hr/core/contract/accounts';
import type { Vault } from './types';

let held: Tokens | null = null;

/** The access token stays in memory, and the refresh token in a cookie that no script can read. */
export const vault: Vault = {
  delivery: { cookie: true },
  read: async () => held,
  async write(tokens) {
    held = tokens;
  },
};
