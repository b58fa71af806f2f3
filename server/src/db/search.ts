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
  const patterns = searchText(query)
    .split(/\s+/)
    .map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return when(query, sql`and ${raw(column)} like all (${patterns}::text[])`);
}
