import type { AxiosResponse } from 'axios';
import { accountRoutes, type Tokens } from '@school-hr/core/contract/accounts';
import type { ReplyOf, RequestOf, Route } from '@school-hr/core/contract/route';
import { vault } from '../platform/vault';
import { store } from '../store';
import { signInExpired } from '../store/slices/account';
import { asFailure, Failure } from './failure';
import { send, type Sending } from './transport';

const isUnauthorized = (error: unknown): boolean => asFailure(error).status === 401;

async function refreshTokens(): Promise<Tokens> {
  const { refreshToken } = (await vault.read()) ?? {};
  const tokens: Tokens = (await send(accountRoutes.refresh, { refreshToken, ...vault.delivery }))
    .data;
  // Another browser tab may have signed someone else in, whose cookie this tab must not act on.
  if (tokens.authSubject !== store.getState().account.profile?.authSubject) {
    throw new Failure(401, { code: 'signed_out', message: 'Please sign in again.' });
  }
  await vault.write(tokens);
  return tokens;
}

let refreshing: Promise<Tokens> | null = null;

/** An access token other than the rejected one. Calls that need one together share one refresh. */
async function usableToken(rejected?: string): Promise<string> {
  const held = (await vault.read())?.accessToken;
  if (held && held !== rejected) {
    return held;
  }
  refreshing ??= refreshTokens().finally(() => (refreshing = null));
  return (await refreshing).accessToken;
}

/** A 401 gets one refresh and one replay, then a return to sign-in. No connection keeps the tokens. */
export async function sendSignedIn(
  route: Route,
  input: object,
  sending?: Sending,
): Promise<AxiosResponse> {
  try {
    const accessToken = await usableToken();
    return await send(route, input, { ...sending, accessToken }).catch(async (error: unknown) => {
      if (!isUnauthorized(error)) {
        throw error;
      }
      return send(route, input, { ...sending, accessToken: await usableToken(accessToken) });
    });
  } catch (error) {
    if (isUnauthorized(error)) {
      await vault.write(null);
      store.dispatch(signInExpired());
    }
    throw error;
  }
}

/** Calls a route of the contract. Throws a `Failure`. */
export async function call<R extends Route>(
  route: R,
  input: RequestOf<R>,
  sending?: Sending,
): Promise<ReplyOf<R>> {
  return (await (route.action === 'open' ? send : sendSignedIn)(route, input, sending)).data;
}
