import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Route } from '@school-hr/core/contract/route';
import { ownerLeft } from './account';

/** A request that was submitted without a connection. */
export interface Draft<Input = object> extends Pick<Route, 'method' | 'path'> {
  /** A later draft with the same key takes its place. */
  key: string;
  /** Names it to the user, such as "Casual, 8 Feb – 9 Feb 2027". */
  title: string;
  input: Input;
  state: 'not_sent' | 'sent' | 'refused';
  refusal?: { status: number; message: string };
}

interface Drafts {
  /** The values of half-typed forms, by the form's key. */
  typed: Record<string, object>;
  /** Oldest first. */
  queue: Draft[];
}

/** `Drafts` is stored on devices. A change to its shape needs a new version and a migration. */
export const DRAFTS_VERSION = 1;

const initialState: Drafts = { typed: {}, queue: [] };

export const drafts = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    formTyped(state, { payload }: PayloadAction<{ key: string; values: object }>) {
      state.typed[payload.key] = payload.values;
    },
    formForgotten(state, { payload: key }: PayloadAction<string>) {
      delete state.typed[key];
    },
    draftKept(state, { payload }: PayloadAction<Draft>) {
      state.queue = [...state.queue.filter(({ key }) => key !== payload.key), payload];
    },
    draftDropped(state, { payload }: PayloadAction<string>) {
      state.queue = state.queue.filter(({ key }) => key !== payload);
    },
  },
  extraReducers: builder => builder.addCase(ownerLeft, () => initialState),
});

export const { formTyped, formForgotten, draftKept, draftDropped } = drafts.actions;
