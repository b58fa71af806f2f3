import {
  accountRoutes,
  type NewInstitution,
  type Profile,
  type Tokens,
} from '@school-hr/core/contract/accounts';
import { demoRoutes } from '@school-hr/core/contract/demo';
import { serviceRoutes } from '@school-hr/core/contract/service';
import { isSame } from '@school-hr/core/rules/changes';
import { vault } from '../platform/vault';
import { store, storeNow } from '../store';
import { ownerLeft, profileLoaded } from '../store/slices/account';
import { preferred } from '../store/slices/preferences';
import { clockRead, schoolTimeAt } from '../store/slices/schoolClock';
import { api } from './api';
import { asFailure } from './failure';
import { call } from './http';
import { defineQuery } from './queries';

export const useSignInOptions = defineQuery(accountRoutes.options, 'never');

export async function chooseServer(serverUrl: string): Promise<void> {
  await call(serviceRoutes.health, {}, { serverUrl });
  store.dispatch(preferred({ serverUrl }));
}

async function fetchProfile(): Promise<Profile> {
  const { time, ...profile } = await call(accountRoutes.me, {});
  store.dispatch(clockRead({ date: profile.today, time, readAt: Date.now() }));
  return profile;
}

/** Throws a `not_registered` failure for an address that no institution knows. */
export async function completeSignIn(tokens: Tokens): Promise<void> {
  await vault.write(tokens);
  const profile = await fetchProfile();
  store.dispatch(api.util.resetApiState());
  if (profile.id !== store.getState().account.ownerId) {
    store.dispatch(ownerLeft());
  }
  await storeNow(profileLoaded(profile));
}

export async function requestCode(email: string): Promise<string> {
  return (await call(accountRoutes.start, { email })).challengeId;
}

export async function signInWithCode(challengeId: string, code: string): Promise<void> {
  await completeSignIn(await call(accountRoutes.verify, { challengeId, code, ...vault.delivery }));
}

export async function enterDemo(email: string): Promise<void> {
  await completeSignIn(await call(demoRoutes.enter, { email, ...vault.delivery }));
}

export async function setUpInstitution(key: string, institution: NewInstitution): Promise<void> {
  await completeSignIn(await call(accountRoutes.setUp, { ...institution, key, ...vault.delivery }));
}

/** Does not wait for the server, or a class marked offline would be filed under yesterday. */
function turnToNewDate(): void {
  const state = store.getState();
  const { profile } = state.account;
  const today = schoolTimeAt(state, Date.now())?.date;
  if (profile && today && today > profile.today) {
    store.dispatch(profileLoaded({ ...profile, today }));
  }
}

/** Picks up a new date, role or branch. When it fails, the stored profile serves until the next try. */
export async function reloadProfile(): Promise<void> {
  turnToNewDate();
  const fresh = await fetchProfile().catch(() => null);
  const { profile } = store.getState().account;
  if (fresh && fresh.id === profile?.id && !isSame(fresh, profile)) {
    store.dispatch(profileLoaded(fresh));
  }
}

export async function signOut(): Promise<void> {
  const { refreshToken } = (await vault.read()) ?? {};
  await call(accountRoutes.signOut, { refreshToken, ...vault.delivery }).catch((error: unknown) => {
    // A phone can forget its token unaided, but only the server can end a cookie.
    if (vault.delivery.cookie) {
      throw asFailure(error);
    }
  });
  await vault.write(null);
  await storeNow(ownerLeft());
}
