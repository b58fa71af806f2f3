import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import { createContext, useContext, useEffect, useEffectEvent, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import type { Page } from '@school-hr/core/contract/fields';
import type { ReplyOf, RequestOf, Route } from '@school-hr/core/contract/route';
import type { WallClock } from '@school-hr/core/rules/zone';
import { store, useStored } from '../store';
import { copyDropped, copyKept } from '../store/slices/offlineCopies';
import { schoolTimeAt } from '../store/slices/schoolClock';
import { api, SERVER_DATA } from './api';
import { asFailure, type Failure } from './failure';
import { call } from './http';
import { copier, type Copier, type Keep } from './keeping';
import { useLaterPages } from './laterPages';

export { skipToken };

/** False under a screen that is covered, whose queries then rest until it shows again. */
export const OnScreenContext = createContext(true);

export interface Query<Data> {
  /** The newest known, which stays while `failure` says why there is nothing newer. */
  data?: Data;
  failure?: Failure;
  fetchedAt?: number;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

export interface ListQuery<Item> extends Query<Item[]> {
  hasMore: boolean;
  loadMore(): void;
  /** Lets a long list refresh only the pages that are being read. */
  noteRowInView?(row: number): void;
}

/** When a query's data was fetched, by the institution's clock. */
export function useFetchTime({ fetchedAt }: Query<unknown>): WallClock | undefined {
  return useStored(state => schoolTimeAt(state, fetchedAt), shallowEqual);
}

type ItemOf<R extends Route> = ReplyOf<R> extends Page<infer Item extends object> ? Item : never;

interface Snapshot<Data> {
  key: string;
  data: Data;
  fetchedAt: number;
}

interface Live<Data> {
  data: Data | undefined;
  error?: unknown;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): Promise<unknown>;
}

function settle<Data>(reply: Promise<Data>): Promise<{ data: Data } | { error: Failure }> {
  return reply.then(
    data => ({ data }),
    (error: unknown) => ({ error: asFailure(error) }),
  );
}

/** The live result, else the last one seen here, else the device's copy. */
function useLastKnown<Data>(
  key: string,
  live: Live<Data>,
  copyOf: (data: Data) => Data | undefined,
): Query<Data> {
  const { data, fulfilledTimeStamp: fetchedAt, isFetching } = live;
  const failure = live.error ? asFailure(live.error) : undefined;
  const isDenied = failure?.isDenial ?? false;
  const seen = useRef<Snapshot<Data>>(undefined);
  if (data !== undefined && fetchedAt) {
    seen.current = { key, data, fetchedAt };
  }
  const recent = seen.current?.key === key ? seen.current : undefined;
  const copy = useStored(state =>
    recent ? undefined : state.offlineCopies.find(kept => kept.key === key),
  );

  const makeCopy = useEffectEvent(copyOf);
  useEffect(() => {
    const toKeep = data === undefined ? undefined : makeCopy(data);
    if (isDenied) {
      store.dispatch(copyDropped(key));
    } else if (toKeep !== undefined && fetchedAt && store.getState().account.profile) {
      store.dispatch(copyKept({ key, fetchedAt, data: toKeep }));
    }
  }, [key, data, fetchedAt, isDenied]);

  const known = isDenied ? undefined : (recent ?? (copy as Snapshot<Data> | undefined));
  const refetch = async (): Promise<unknown> => live.isUninitialized || live.refetch();
  return { data: known?.data, fetchedAt: known?.fetchedAt, failure, isFetching, refetch };
}

type Hook<R extends Route, Result> = (input: RequestOf<R> | SkipToken) => Result;

function defineReader<R extends Route, Data>(
  name: string,
  route: R,
  copyOf: Copier<Data, RequestOf<R>>,
): Hook<R, Query<Data>> {
  const slot = name as 'query';
  const endpoint = api.injectEndpoints({
    endpoints: build => ({
      [slot]: build.query<unknown, object>({
        queryFn: input => settle(call(route, input as RequestOf<R>)),
        providesTags: [SERVER_DATA],
      }),
    }),
  }).endpoints[slot];

  return function useRoute(input) {
    const live = endpoint.useQuery(input, { skip: !useContext(OnScreenContext) });
    const data = live.currentData as Data | undefined;
    return useLastKnown(name + JSON.stringify(input), { ...live, data }, reply =>
      copyOf(reply, input as RequestOf<R>),
    );
  };
}

/** A hook that reads a route. Pass `skipToken` while its input is not ready. */
export function defineQuery<R extends Route>(
  route: R,
  keep: Keep<ReplyOf<R>, RequestOf<R>>,
): Hook<R, Query<ReplyOf<R>>> {
  return defineReader(`${route.method} ${route.path}`, route, copier(keep));
}

/** A hook that reads a paged route, a page at a time. The device's copy is of the first page. */
export function defineList<R extends Route>(
  route: R,
  keep: Keep<ItemOf<R>, RequestOf<R>>,
): Hook<R, ListQuery<ItemOf<R>>> {
  type Reply = Page<ItemOf<R>>;
  const copyItem = copier(keep);
  const useFirstPage = defineReader<R, Reply>(
    `first page of ${route.path}`,
    route,
    ({ items, nextCursor }, input) => {
      const copies = items.map(item => copyItem(item, input));
      return copies.every(copy => copy !== undefined) ? { items: copies, nextCursor } : undefined;
    },
  );

  return function useRoutePages(input) {
    return useLaterPages(
      JSON.stringify([input]),
      useFirstPage(input),
      (cursor, signal) =>
        call(route, { ...(input as RequestOf<R>), cursor }, { signal }) as Promise<Reply>,
    );
  };
}
