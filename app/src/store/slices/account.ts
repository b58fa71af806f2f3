import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '@school-hr/core/contract/accounts';

interface Account {
  profile: Profile | null;
  /** Whose drafts are on this device. It outlasts an expired sign-in. */
  ownerId: string | null;
}

const initialState: Account = { profile: null, ownerId: null };

export const account = createSlice({
  name: 'account',
  initialState,
  reducers: {
    profileLoaded: (_state, { payload }: PayloadAction<Profile>) => ({
      profile: payload,
      ownerId: payload.id,
    }),
    signInExpired: state => ({ ...state, profile: null }),
    /** Sign-out, or another user's sign-in. Every slice that holds a user's data empties on it. */
    ownerLeft: () => initialState,
  },
});

export const { profileLoaded, signInExpired, ownerLeft } = account.actions;
