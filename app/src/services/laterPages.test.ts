import { act, renderHook } from '@testing-library/react-native';
import { noConnection } from './failure';
import { useLaterPages } from './laterPages';

const PAGE = 10;

/** A list over a table of rows, paged by id as the server does it. */
async function openList(pages: number) {
  const table = { rows: Array.from({ length: 300 }, (_, id) => ({ id, name: 'old' })) };
  function pageAfter(cursor: string) {
    const rest = table.rows.filter(({ id }) => id > Number(cursor));
    const items = rest.slice(0, PAGE);
    return { items, nextCursor: rest.length > PAGE ? String(items.at(-1)!.id) : null };
  }
  const fetchPage = jest.fn(async (cursor: string) => pageAfter(cursor));
  let fetchedAt = 0;
  const props = (key = 'all') => ({
    key,
    first: { data: pageAfter('-1'), fetchedAt: ++fetchedAt, isFetching: false, refetch: jest.fn() },
  });
  const { result, rerender } = renderHook(
    ({ key, first }) => useLaterPages(key, first, fetchPage),
    { initialProps: props() },
  );
  const loadMore = () => act(async () => result.current.loadMore());
  for (let page = 1; page < pages; page++) {
    await loadMore();
  }
  fetchPage.mockClear();
  return {
    table,
    fetchPage,
    result,
    loadMore,
    refresh: (key?: string) => act(async () => rerender(props(key))),
    scrollTo: (row: number) => act(async () => result.current.noteRowInView!(row)),
  };
}

test('a refresh fetches the pages in view, and the rest when they are scrolled to', async () => {
  const { table, fetchPage, result, refresh, scrollTo } = await openList(30);
  await scrollTo(205);
  table.rows = table.rows.map(row => ({ ...row, name: 'new' }));
  await refresh();
  expect(fetchPage).toHaveBeenCalledTimes(3);
  expect(result.current.data).toHaveLength(300);
  expect([205, 105].map(row => result.current.data![row].name)).toEqual(['new', 'old']);

  await scrollTo(105);
  expect(result.current.data![105].name).toBe('new');
});

test.each([
  ['down', (page: number) => page],
  ['up', (page: number) => 29 - page],
])('after rows come and go, reading %s shows each row once', async (_, pageAt) => {
  const { table, result, refresh, scrollTo, loadMore } = await openList(30);
  await scrollTo(pageAt(0) * PAGE);
  const added = [0.5, 101.3, 101.6].map(id => ({ id, name: 'added' }));
  table.rows = [...table.rows.filter(({ id }) => id !== 55), ...added].sort((a, b) => a.id - b.id);
  await refresh();
  for (let step = 0; step < 30; step++) {
    const row = pageAt(step) * PAGE;
    await scrollTo(row);
    const inView = result.current.data!.slice(row, row + PAGE + 3);
    const from = table.rows.indexOf(inView[0]);
    expect(inView).toEqual(table.rows.slice(from, from + inView.length));
  }
  await loadMore();
  expect(new Set(result.current.data!.map(({ id }) => id)).size).toBe(result.current.data!.length);
});

test('a page that fails is shown as a failure, and is tried again only when asked for', async () => {
  const { fetchPage, result, loadMore } = await openList(1);
  fetchPage.mockRejectedValueOnce(noConnection());
  await loadMore();
  expect(result.current).toMatchObject({ failure: { status: 0 }, isFetching: false });
  expect(fetchPage).toHaveBeenCalledTimes(1);

  await loadMore();
  expect(result.current.failure).toBeUndefined();
  expect(result.current.data).toHaveLength(20);
});

test('other filters start from the top', async () => {
  const { fetchPage, result, refresh } = await openList(5);
  await refresh('inactive');
  expect(result.current.data).toHaveLength(PAGE);
  expect(fetchPage).not.toHaveBeenCalled();
});
