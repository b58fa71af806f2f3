import { existsSync, lstatSync } from 'node:fs';
import { plural } from '@school-hr/core/rules/format';
import { backUp, inSnapshot } from '../backup/backUp';
import { restore } from '../backup/restore';
import { listTables } from '../db/catalogue';
import { openDatabase, openEngine, type Database } from '../db/database';
import { OperatorError } from '../errors';
import { createLog } from '../log';
import type { Settings } from '../settings';

/** Opens the database without migrating it, so that a new release can back up an old one's data. */
async function withDatabase<T>(
  settings: Settings,
  run: (database: Database) => Promise<T>,
): Promise<T> {
  const log = createLog(settings.LOG_LEVEL);
  const database = openDatabase(await openEngine(settings, log), log);
  return run(database).finally(database.close);
}

export async function backupCommand(settings: Settings, file: string): Promise<void> {
  const nothingThere = new OperatorError(
    'There is no School HR database to back up. Check DATA_DIR or DATABASE_URL.',
  );
  if (!settings.DATABASE_URL && !existsSync(settings.DATA_DIR)) {
    throw nothingThere;
  }
  if (lstatSync(file, { throwIfNoEntry: false })?.isFile() === false) {
    throw new OperatorError(`${file} is not an ordinary file. Give the backup a file name.`);
  }
  await withDatabase(settings, async database => {
    if ((await listTables(database)).length === 0) {
      throw nothingThere;
    }
    await inSnapshot(database, snapshot => backUp(snapshot, file));
  });
  console.log(`Backed up to ${file}. It holds salaries and the sign-in key, so keep it private.`);
}

export async function restoreCommand(settings: Settings, file: string): Promise<void> {
  const rowCount = await withDatabase(settings, database => restore(database, file));
  console.log(`Restored ${plural(rowCount, 'row')} from ${file}.`);
}
