import { listTables, type Table } from '../db/catalogue';
import type { Database } from '../db/database';
import { appliedMigrations } from '../db/migrate';
import { sql, type Queryable } from '../db/sql';
import { writeParts, type Part } from './file';

type Row = (string | null)[];

/** Runs `read` on the database as it stands at one instant, whatever is written meanwhile. */
export function inSnapshot<T>(database: Database, read: (db: Queryable) => Promise<T>): Promise<T> {
  return database.transaction(async db => {
    await db.script(`
      set transaction isolation level repeatable read, read only;
      set local datestyle = iso; set local timezone = 'UTC'; set local extra_float_digits = 3`);
    return read(db);
  });
}

async function* batchesOf(db: Queryable, { name, columns }: Table): AsyncGenerator<Row[]> {
  const cells = Object.keys(columns).map(column => `${column}::text`);
  await db.script(
    `declare backup no scroll cursor for select to_json(array[${cells.join()}]) as cells from ${name}`,
  );
  for (;;) {
    const batch = await db.all<{ cells: Row }>(sql`fetch 1000 from backup`);
    if (batch.length === 0) {
      break;
    }
    yield batch.map(row => row.cells);
  }
  await db.script('close backup');
}

async function* partsOf(db: Queryable): AsyncGenerator<Part> {
  yield { part: 'school-hr backup', migrations: await appliedMigrations(db) };
  let rowCount = 0;
  for (const table of await listTables(db)) {
    for await (const rows of batchesOf(db, table)) {
      rowCount += rows.length;
      yield { part: 'rows', table: table.name, columns: Object.keys(table.columns), rows };
    }
  }
  const sequences = await db.all<{ name: string; value: string }>(sql`
    select quote_ident(sequencename) as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`);
  yield { part: 'end', rowCount, sequences };
}

/** Streams every table to `file`. `snapshot` comes from `inSnapshot`. */
export function backUp(snapshot: Queryable, file: string): Promise<void> {
  return writeParts(file, partsOf(snapshot));
}
