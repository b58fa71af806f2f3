import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { persistReducer, persistStore } from 'redux-persist';
import { api } from '../services/api';
import { account } from './slices/account';
import { offlineCopies } from './slices/offlineCopies';
import { preferences } from './slices/preferences';

const reducer = combineSlices(api, account, offlineCopies, preferences);
export type State = ReturnType<typeof reducer>;

export const store = configureStore({
  // The live cache holds pay. Only what a service chooses to copy out of it reaches the device.
  reducer: persistReducer(
    {
      key: 'school-hr',
      version: 1,
      storage: AsyncStorage,
      blacklist: [api.reducerPath],
      timeout: 0,
    },
    reducer,
  ),
  middleware: defaults =>
    defaults({ serializableCheck: false, immutableCheck: false }).concat(api.middleware),
  devTools: __DEV__,
});

export const persistor = persistStore(store);
export const useStored = useSelector.withTypes<State>();
