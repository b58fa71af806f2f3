import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Preferences {
  theme: 'dark' | 'light' | 'system';
  /** The school's server. Only phones ask for it. */
  serverUrl: string | null;
}

const initialState: Preferences = { theme: 'dark', serverUrl: null };

export const preferences = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferred: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferred } = preferences.actions;
