import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore, type Action } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { persistReducer, persistStore } from 'redux-persist';
import { api } from '../services/api';
import { account } from './slices/account';
import { drafts, DRAFTS_VERSION } from './slices/drafts';
import { offlineCopies, roomNeeded } from './slices/offlineCopies';
import { preferences } from './slices/preferences';
import { schoolClock } from './slices/schoolClock';

let failedWrites = 0;
const ON_DEVICE = {
  storage: AsyncStorage,
  timeout: 0,
  writeFailHandler(): void {
    failedWrites += 1;
  },
};

// Stored apart, so that a second browser tab's cached lists never overwrite them.
const storedDrafts = persistReducer(
  { ...ON_DEVICE, key: 'school-hr-drafts', version: DRAFTS_VERSION },
  drafts.reducer,
);

const reducer = combineSlices(api, account, offlineCopies, preferences, schoolClock, {
  drafts: storedDrafts,
});
export type State = ReturnType<typeof reducer>;

// The live cache holds pay. Only what a service chooses to copy out of it reaches the device.
const storedState = persistReducer(
  { ...ON_DEVICE, key: 'school-hr', version: 1, blacklist: [api.reducerPath, drafts.name] },
  reducer,
);

export const store = configureStore({
  reducer: storedState,
  middleware: defaults =>
    defaults({ serializableCheck: false, immutableCheck: false }).concat(api.middleware),
  devTools: __DEV__,
});

export const persistor = persistStore(store);
export const useStored = useSelector.withTypes<State>();

async function tryStoring(action: Action): Promise<boolean> {
  const failedBefore = failedWrites;
  store.dispatch(action);
  await persistor.flush();
  return failedWrites === failedBefore;
}

/**
 * Dispatches a change and writes it to the device at once. A full device gives up its offline
 * copies for it. False if even that left no room.
 */
export async function storeNow(action: Action): Promise<boolean> {
  if (await tryStoring(action)) {
    return true;
  }
  await tryStoring(roomNeeded());
  return tryStoring(action);
}
