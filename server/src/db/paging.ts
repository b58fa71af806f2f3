import type { Page } from '@school-hr/core/contract/fields';
import { invalid } from '../errors';
import { join, raw, sql, when, type Queryable, type Sql } from './sql';

export interface Paging {
  limit: number;
  cursor?: string;
}

interface PagedQuery {
  select: Sql;
  from: Sql;
  where: Sql;
  /** Expressions that are never null and together are unique, such as `['lower(u.name)', 'u.id']`. */
  orderBy: readonly string[];
  descending?: boolean;
}

// Stored text never holds a NUL, so it can part a cursor's values.
const SEPARATOR = '\0';

/** One page by key, so that a deep page costs the same as the first. */
export async function fetchPage<Row>(
  db: Queryable,
  { select, from, where, orderBy, descending }: PagedQuery,
  { limit, cursor }: Paging,
): Promise<Page<Row>> {
  const after = Buffer.from(cursor ?? '', 'base64url')
    .toString()
    .split(SEPARATOR);
  if (cursor && after.length !== orderBy.length) {
    throw invalid('cursor', 'That cursor did not come from this list.');
  }
  const keys = (suffix: string): Sql => raw(orderBy.map(key => `(${key})${suffix}`).join(', '));
  const rows = await db.all<Row & { pageKey: string[] }>(sql`
    select ${select}, array[${keys('::text')}] as page_key
    from ${from}
    where (${where})
      ${when(cursor, sql`and (${keys('')}) ${raw(descending ? '<' : '>')} (${join(after)})`)}
    order by ${keys(descending ? ' desc' : '')}
    limit ${limit + 1}`);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(last.pageKey.join(SEPARATOR)).toString('base64url') : null,
  };
}

export function mapPage<Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> {
  return { ...page, items: page.items.map(present) };
}
