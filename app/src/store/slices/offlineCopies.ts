import { createSlice, isAnyOf, original, type PayloadAction } from '@reduxjs/toolkit';
import { ownerLeft, signInExpired } from './account';

export interface OfflineCopy {
  key: string;
  data: unknown;
  fetchedAt: number;
  /** In characters of JSON. */
  size: number;
}

const MOST_COPIES = 40;
// Android cannot read back a stored value of more than 2 MB.
const MOST_CHARACTERS = 500_000;

/** The replies fetched last, newest first. */
export const offlineCopies = createSlice({
  name: 'offlineCopies',
  initialState: [] as OfflineCopy[],
  reducers: {
    copyKept(copies, { payload }: PayloadAction<Omit<OfflineCopy, 'size'>>) {
      const others = original(copies)?.filter(copy => copy.key !== payload.key) ?? [];
      const kept: OfflineCopy[] = [];
      let room = MOST_CHARACTERS;
      for (const copy of [{ ...payload, size: JSON.stringify(payload.data).length }, ...others]) {
        if (copy.size <= room && kept.length < MOST_COPIES) {
          kept.push(copy);
          room -= copy.size;
        }
      }
      return kept;
    },
    copyDropped: (copies, { payload }: PayloadAction<string>) =>
      copies.filter(copy => copy.key !== payload),
    roomNeeded: () => [],
  },
  extraReducers: builder => builder.addMatcher(isAnyOf(ownerLeft, signInExpired), () => []),
});

export const { copyKept, copyDropped, roomNeeded } = offlineCopies.actions;
