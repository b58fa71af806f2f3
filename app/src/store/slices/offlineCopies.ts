import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { ownerLeft, signInExpired } from './account';

export interface OfflineCopy {
  key: string;
  data: unknown;
  fetchedAt: number;
}

const MOST_COPIES = 40;

/** The replies fetched last, newest first. */
export const offlineCopies = createSlice({
  name: 'offlineCopies',
  initialState: [] as OfflineCopy[],
  reducers: {
    copyKept: (copies, { payload }: PayloadAction<OfflineCopy>) =>
      [payload, ...copies.filter(copy => copy.key !== payload.key)].slice(0, MOST_COPIES),
    copyDropped: (copies, { payload }: PayloadAction<string>) =>
      copies.filter(copy => copy.key !== payload),
  },
  extraReducers: builder => builder.addMatcher(isAnyOf(ownerLeft, signInExpired), () => []),
});

export const { copyKept, copyDropped } = offlineCopies.actions;
