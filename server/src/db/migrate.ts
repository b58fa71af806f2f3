import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from '../errors';
import { MIGRATIONS_DIR } from '../paths';
import type { Database } from './database';
import { lock, sql } from './sql';

/** Applies the migrations that the database lacks: all of them or none, one process at a time. */
export async function migrate(database: Database): Promise<void> {
  const known = (await readdir(MIGRATIONS_DIR)).filter(name => name.endsWith('.sql')).sort();
  await database.transaction(async db => {
    await lock(db, 'migrations');
    await db.script('create table if not exists migrations (name text primary key)');
    const rows = await db.all<{ name: string }>(sql`select name from migrations`);
    const applied = rows.map(row => row.name);
    if (applied.some(name => !known.includes(name))) {
      throw new OperatorError(
        'The database is newer than this program. Upgrade School HR to open it.',
      );
    }
    for (const name of known.filter(candidate => !applied.includes(candidate))) {
      await db.script(await readFile(join(MIGRATIONS_DIR, name), 'utf8'));
      await db.run(sql`insert into migrations values (${name})`);
    }
  });
}
