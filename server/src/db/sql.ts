import sql, { empty, join, raw, type Sql } from 'sql-template-tag';

export { empty, join, raw, sql, type Sql };

/** Runs statements. Column names come back in camelCase, dates and instants as ISO strings. */
export interface Queryable {
  all<Row>(statement: Sql): Promise<Row[]>;
  first<Row>(statement: Sql): Promise<Row | undefined>;
  /** For a statement that always gives a row, such as a count. */
  one<Row>(statement: Sql): Promise<Row>;
  /** Answers with the number of rows changed. */
  run(statement: Sql): Promise<number>;
  /** Several statements, without parameters. */
  script(text: string): Promise<void>;
}

/** An optional part of a statement. */
export function when(condition: unknown, fragment: Sql): Sql {
  return condition ? fragment : empty;
}

/** Equal to one of the values. A statement about a single one is planned once, not on each call. */
export function anyOf(values: readonly string[]): Sql {
  return values.length === 1 ? sql`${values[0]}` : sql`any(${values})`;
}

/** Holds `key` against other transactions until this one ends. */
export async function lock(db: Queryable, key: string): Promise<void> {
  await db.run(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/**
 * Any number of objects as a table `given`, in one parameter. `columns` maps their fields to SQL
 * types, in the order that `given.*` lists them.
 */
export function rowsOf<Row extends object>(
  rows: readonly Row[],
  columns: { [Field in keyof Row]?: string },
): Sql {
  const definitions = Object.entries(columns).map(([field, type]) => `"${field}" ${type}`);
  return sql`json_to_recordset(${JSON.stringify(rows)}) as given(${raw(definitions.join(', '))})`;
}
