import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Failure } from './failure';

/** Leave, attendance and pay all move each other, so any change refreshes whatever is on screen. */
export const SERVER_DATA = 'server data';

/** Each service adds its endpoints when it is first loaded. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: [SERVER_DATA],
  refetchOnMountOrArgChange: 2,
  // By default one slow query would hold up the refresh of all the others.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
