import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import { createContext, useContext, useEffect, useMemo, useRef } from 'react';
import type { Page } from '@school-hr/core/contract/fields';
import type { ReplyOf, RequestOf, Route } from '@school-hr/core/contract/route';
import { IS_PHONE_APP } from '../platform/device';
import { store, useStored } from '../store';
import { copyDropped, copyKept } from '../store/slices/offlineCopies';
import { api, SERVER_DATA } from './api';
import { asFailure, type Failure } from './failure';
import { call } from './http';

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
}

type ItemOf<R extends Route> = ReplyOf<R> extends Page<infer Item> ? Item : never;

/**
 * Whether a copy is stored on the device, for use offline. Other people's pay and bank details are
 * `never`; `ownOnPhones` stores a record only if its `employeeId` is the user's. A function stores
 * the copy with such fields taken out.
 */
type Keep<Data> = 'always' | 'onPhones' | 'ownOnPhones' | 'never' | ((data: Data) => Data);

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

type Copier<Data> = (data: Data) => Data | undefined;

function ifOwn<Data>(data: Data): Data | undefined {
  const { employeeId } = data as { employeeId: string };
  return employeeId === store.getState().account.profile?.employeeId ? data : undefined;
}

/** What makes the device's copy, or null if there is to be none. */
function copier<Data>(keep: Keep<Data>): Copier<Data> | null {
  if (typeof keep === 'function') {
    return keep;
  }
  if (keep === 'ownOnPhones' && IS_PHONE_APP) {
    return ifOwn;
  }
  return keep === 'always' || (keep === 'onPhones' && IS_PHONE_APP) ? data => data : null;
}

/** The live result, else the last one seen here, else the device's copy. */
function useLastKnown<Data>(
  key: string,
  live: Live<Data>,
  copyOf: Copier<Data> | null,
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

  useEffect(() => {
    if (!copyOf) {
      return;
    }
    const toKeep = data === undefined ? undefined : copyOf(data);
    if (isDenied) {
      store.dispatch(copyDropped(key));
    } else if (toKeep !== undefined && fetchedAt && store.getState().account.profile) {
      store.dispatch(copyKept({ key, fetchedAt, data: toKeep }));
    }
  }, [key, data, fetchedAt, isDenied, copyOf]);

  const known = isDenied ? undefined : (recent ?? (copy as Snapshot<Data> | undefined));
  const refetch = async (): Promise<unknown> => live.isUninitialized || live.refetch();
  return { data: known?.data, fetchedAt: known?.fetchedAt, failure, isFetching, refetch };
}

/** A hook that reads a route. Pass `skipToken` while its input is not ready. */
export function defineQuery<R extends Route>(
  route: R,
  keep: Keep<ReplyOf<R>>,
): (input: RequestOf<R> | SkipToken) => Query<ReplyOf<R>> {
  const name = `${route.method} ${route.path}` as 'query';
  const endpoint = api.injectEndpoints({
    endpoints: build => ({
      [name]: build.query<unknown, object>({
        queryFn: input => settle(call(route, input as RequestOf<R>)),
        providesTags: [SERVER_DATA],
      }),
    }),
  }).endpoints[name];
  const copyOf = copier(keep);

  return function useRoute(input) {
    const live = endpoint.useQuery(input, { skip: !useContext(OnScreenContext) });
    const data = live.currentData as ReplyOf<R> | undefined;
    return useLastKnown(name + JSON.stringify(input), { ...live, data }, copyOf);
  };
}

const MOST_ITEMS_KEPT = 200;

/** A hook that reads a paged route, a page at a time. */
export function defineList<R extends Route>(
  route: R,
  keep: Keep<ItemOf<R>>,
): (input: RequestOf<R> | SkipToken) => ListQuery<ItemOf<R>> {
  const name = `pages of ${route.path}` as 'list';
  const endpoint = api.injectEndpoints({
    endpoints: build => ({
      [name]: build.infiniteQuery<Page<unknown>, object, string>({
        infiniteQueryOptions: { initialPageParam: '', getNextPageParam: page => page.nextCursor },
        queryFn: ({ queryArg, pageParam }) =>
          settle(
            call(route, { ...queryArg, cursor: pageParam || undefined } as RequestOf<R>) as Promise<
              Page<unknown>
            >,
          ),
        providesTags: [SERVER_DATA],
      }),
    }),
  }).endpoints[name];
  const copyItem = copier(keep);
  const copyOf =
    copyItem &&
    ((items: ItemOf<R>[]) => {
      const copies = items.slice(0, MOST_ITEMS_KEPT).map(copyItem);
      return copies.every(copy => copy !== undefined) ? copies : undefined;
    });

  return function useRoutePages(input) {
    const live = endpoint.useInfiniteQuery(input, { skip: !useContext(OnScreenContext) });
    const pages = live.currentData?.pages;
    const data = useMemo(() => pages?.flatMap(page => page.items as ItemOf<R>[]), [pages]);
    return {
      ...useLastKnown(name + JSON.stringify(input), { ...live, data }, copyOf),
      hasMore: live.hasNextPage,
      loadMore() {
        if (live.hasNextPage && !live.isFetching) {
          live.fetchNextPage();
        }
      },
    };
  };
}
