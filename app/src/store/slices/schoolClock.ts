import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { clockAfter, type WallClock } from '@school-hr/core/rules/zone';

interface Reading extends WallClock {
  /** The device's clock at that moment. It may be wrong, so it measures only intervals. */
  readAt: number;
}

const initialState: { reading?: Reading } = {};

/** The institution's clock as last heard from the server, so that the app can keep its time offline. */
export const schoolClock = createSlice({
  name: 'schoolClock',
  initialState,
  reducers: {
    clockRead: (_state, { payload }: PayloadAction<Reading>) => ({ reading: payload }),
  },
  selectors: {
    /** What the institution's clock shows when the device's shows `deviceMs`. */
    schoolTimeAt: ({ reading }, deviceMs?: number): WallClock | undefined =>
      reading && deviceMs ? clockAfter(reading, deviceMs - reading.readAt) : undefined,
  },
});

export const { clockRead } = schoolClock.actions;
export const { schoolTimeAt } = schoolClock.selectors;
