import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from '../errors';
import { MIGRATIONS_DIR } from '../paths';
import { lock, sql, type Queryable } from './sql';

export async function knownMigrations(): Promise<string[]> {
  return (await readdir(MIGRATIONS_DIR)).filter(name => name.endsWith('.sql')).sort();
}

export async function appliedMigrations(db: Queryable): Promise<string[]> {
  const rows = await db.all<{ name: string }>(sql`select name from migrations`);
  return rows.map(row => row.name).sort();
}

/**
 * Applies the migrations that the database lacks, or `only` some of them. Call it in a transaction,
 * which makes it all or nothing, and one process at a time.
 */
export async function migrate(db: Queryable, only?: readonly string[]): Promise<void> {
  const known = await knownMigrations();
  await lock(db, 'migrations');
  await db.script('create table if not exists migrations (name text primary key)');
  const applied = await appliedMigrations(db);
  if (applied.some(name => !known.includes(name))) {
    throw new OperatorError(
      'The database is newer than this program. Upgrade School HR to open it.',
    );
  }
  for (const name of known) {
    if (!applied.includes(name) && (only ?? known).includes(name)) {
      await db.script(await readFile(join(MIGRATIONS_DIR, name), 'utf8'));
      await db.run(sql`insert into migrations values (${name})`);
    }
  }
}
