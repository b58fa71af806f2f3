import { listForeignKeys, listTables, type Table } from '../db/catalogue';
import type { Database } from '../db/database';
import { appliedMigrations, knownMigrations, migrate } from '../db/migrate';
import { raw, rowsOf, sql, type Queryable } from '../db/sql';
import { OperatorError } from '../errors';
import { damagedBackup, readParts, type Part } from './file';

/** What a server writes before it has any institution. */
const NOT_YET_DATA = [
  'secrets',
  'rate_limits',
  'sign_in_challenges',
  'passkey_challenges',
  'sign_ins',
  'refresh_tokens',
];
const USE_A_NEW_ONE = 'Restore into a new DATA_DIR or an empty PostgreSQL database.';

/** Leaves the database with the empty tables of the release that made the backup. */
async function prepareTables(db: Queryable, migrations: string[]): Promise<Table[]> {
  const known = await knownMigrations();
  if (migrations.some(name => !known.includes(name))) {
    throw new OperatorError('The backup is newer than this program. Upgrade School HR first.');
  }
  for (const { name } of await listTables(db)) {
    if (!NOT_YET_DATA.includes(name) && (await db.first(sql`select 1 from ${raw(name)} limit 1`))) {
      throw new OperatorError(`This database already has data. ${USE_A_NEW_ONE}`);
    }
  }
  await migrate(db, migrations);
  if ((await appliedMigrations(db)).length > migrations.length) {
    throw new OperatorError(`A release newer than the backup has run here. ${USE_A_NEW_ONE}`);
  }
  const tables = await listTables(db);
  await db.script(`truncate ${tables.map(table => table.name).join()}`);
  return tables;
}

/**
 * Lifts the triggers, which would refuse finalized payslips, and the foreign keys, so that rows
 * may come in any order. The tables' owner may do both. Putting the keys back checks every row.
 */
async function liftGuards(db: Queryable, tables: Table[]): Promise<() => Promise<void>> {
  const keys = await listForeignKeys(db);
  const alter = (changes: string[]): Promise<void> =>
    db.script(changes.map(change => `alter table ${change}`).join(';'));
  await db.script('set constraints all immediate');
  await alter(tables.map(({ name }) => `${name} disable trigger user`));
  await alter(keys.map(({ table, name }) => `${table} drop constraint ${name}`));
  return async () => {
    await alter(keys.map(key => `${key.table} add constraint ${key.name} ${key.definition}`));
    await alter(tables.map(({ name }) => `${name} enable trigger user`));
  };
}

/** Answers with the number of rows inserted: none if the file names what the database lacks. */
async function insertRows(
  db: Queryable,
  tables: Table[],
  { table, columns, rows }: Extract<Part, { part: 'rows' }>,
): Promise<number> {
  const types = tables.find(({ name }) => name === table)?.columns;
  if (!types || !columns.every(column => Object.hasOwn(types, column))) {
    return 0;
  }
  const values = columns.map((column, index) => `(cells ->> ${index})::${types[column]}`);
  return db.run(sql`
    insert into ${raw(table)} (${raw(columns.join())}) overriding system value
    select ${raw(values.join())} from jsonb_array_elements(${JSON.stringify(rows)}) as cells`);
}

/** Fills an empty database from `file` and migrates it, all or nothing. Answers with the row count. */
export async function restore(database: Database, file: string): Promise<number> {
  const parts = readParts(file);

  async function load(db: Queryable): Promise<number> {
    const { value: start } = await parts.next();
    if (start?.part !== 'school-hr backup') {
      throw damagedBackup(file);
    }
    const tables = await prepareTables(db, start.migrations);
    const restoreGuards = await liftGuards(db, tables);
    let last: Part = start;
    let inserted = 0;
    for await (last of parts) {
      inserted += last.part === 'rows' ? await insertRows(db, tables, last) : 0;
    }
    if (last.part !== 'end' || last.rowCount !== inserted) {
      throw damagedBackup(file);
    }
    await db.run(sql`
      select setval(name::regclass, value)
      from ${rowsOf(last.sequences, { name: 'text', value: 'bigint' })}`);
    await restoreGuards();
    await migrate(db);
    await db.script('analyze');
    return inserted;
  }

  return database.transaction(load).finally(() => parts.return(undefined));
}
