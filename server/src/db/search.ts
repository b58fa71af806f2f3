import { raw, sql, when, type Sql } from './sql';

/** Lower case without Latin accents, done here because databases differ in how they fold. */
export function searchText(...parts: (string | null)[]): string {
  return parts
    .join(' ')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** An `and` clause: the column, filled by `searchText`, holds every word of the query. */
export function andMatches(column: string, query: string = ''): Sql {
  // An index can serve a plain `like` but not `like all`, so the most telling word stands alone.
  const [longest, ...others] = searchText(query)
    .split(/\s+/)
    .sort((a, b) => b.length - a.length)
    .map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return when(
    query,
    sql`and ${raw(column)} like ${longest} and ${raw(column)} like all (${others}::text[])`,
  );
}
