import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { Page } from '@school-hr/core/contract/fields';
import { asFailure, type Failure } from './failure';
import type { ListQuery, Query } from './queries';

interface HeldPage<Item> extends Page<Item> {
  /** When the first page was fetched, as of this one's fetching. */
  round?: number;
  /** The cursor that it was fetched with. */
  after?: string;
}

interface Reading<Item> {
  key: string;
  later: HeldPage<Item>[];
  pagesWanted: number;
  setback?: { round?: number; failure: Failure };
}

const fromTheTop = (key: string): Reading<never> => ({
  key,
  later: [],
  pagesWanted: 1,
});

/** A list that has shrunk ends before the pages that are held do. */
function upToTheEnd<Item>(pages: HeldPage<Item>[]): HeldPage<Item>[] {
  return pages.slice(0, pages.findIndex(page => !page.nextCursor) + 1 || undefined);
}

/** Missing, older than the first page, or no longer where the page before it ends. */
function isDue(pages: HeldPage<unknown>[], index: number): boolean {
  const cursor = pages[index - 1]?.nextCursor;
  const page = pages[index];
  return Boolean(cursor) && (page?.after !== cursor || page?.round !== pages[0]?.round);
}

/** Pages of different rounds can overlap. A row then keeps its first place and its newest facts. */
function rowsOf<Item extends object>(pages: HeldPage<Item>[]): Item[] {
  const rows = new Map<unknown, Item>();
  for (const { items, round } of pages) {
    for (const item of items) {
      const id = 'id' in item ? item.id : item;
      if (!rows.has(id) || round === pages[0]?.round) {
        rows.set(id, item);
      }
    }
  }
  return [...rows.values()];
}

/**
 * Carries a first page on into a list. When that page is fetched again, so are those around the
 * rows in view. The rest wait until they are scrolled to, and the list keeps its length meanwhile.
 */
export function useLaterPages<Item extends object>(
  key: string,
  first: Query<Page<Item>>,
  fetchPage: (cursor: string, signal: AbortSignal) => Promise<Page<Item>>,
): ListQuery<Item> {
  const [reading, setReading] = useState<Reading<Item>>(fromTheTop(key));
  if (reading.key !== key) {
    setReading(fromTheTop(key));
  }
  const change = (changes: Partial<Reading<Item>>): void =>
    setReading(known => ({ ...known, ...changes }));

  const { later, pagesWanted, setback } = reading;
  const { data: top, fetchedAt: round } = first;
  const { pages, rows } = useMemo(() => {
    const held = top ? upToTheEnd([{ ...top, round }, ...later]) : [];
    return { pages: held, rows: held.length > 1 ? rowsOf(held) : top?.items };
  }, [top, round, later]);

  const failure = setback?.round === round ? setback?.failure : undefined;
  const pageInView = useRef(0);
  const findDue = (): number | undefined =>
    [pageInView.current - 1, pageInView.current, pageInView.current + 1, pages.length].find(
      index => index < pagesWanted && isDue(pages, index),
    );
  const due = findDue();
  const dueCursor = due && !failure ? pages[due - 1]?.nextCursor : undefined;

  const load = useEffectEvent(async (index: number, cursor: string, signal: AbortSignal) => {
    const outcome = await fetchPage(cursor, signal).then(
      page => ({
        later: Object.assign(pages.slice(1), { [index - 1]: { ...page, round, after: cursor } }),
      }),
      (error: unknown) => ({ setback: { round, failure: asFailure(error) } }),
    );
    if (!signal.aborted) {
      change(outcome);
    }
  });
  useEffect(() => {
    const request = new AbortController();
    if (due && dueCursor) {
      load(due, dueCursor, request.signal);
    }
    return () => request.abort();
  }, [key, round, due, dueCursor]);

  const hasMore = Boolean(pages.at(-1)?.nextCursor);
  return {
    ...first,
    data: rows,
    failure: first.failure ?? failure,
    isFetching: first.isFetching || Boolean(dueCursor),
    hasMore,
    loadMore() {
      if (hasMore) {
        change({ pagesWanted: pages.length + 1, setback: undefined });
      }
    },
    noteRowInView(row) {
      pageInView.current = Math.floor(row / (top?.items.length || 1));
      if (findDue() !== due) {
        change({});
      }
    },
  };
}
