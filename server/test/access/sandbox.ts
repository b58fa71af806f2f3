import { listTables } from '../../src/db/catalogue';
import { raw, type Queryable } from '../../src/db/sql';
import { server } from '../harness';

const UNDO = new Error('Rolled back on purpose');

async function inSavepoint<T>(db: Queryable, run: (db: Queryable) => Promise<T>) {
  await db.script('savepoint request');
  try {
    return await run(db);
  } catch (error) {
    await db.script('rollback to request');
    throw error;
  }
}

/** Serves the requests that `run` makes inside one transaction, and then takes them all back. */
export async function thenUndo<T>(run: () => Promise<T>) {
  let result!: T;
  try {
    await server.db.transaction(async db => {
      server.runtime.database = { ...server.db, ...db, transaction: use => inSavepoint(db, use) };
      result = await run();
      throw UNDO;
    });
  } catch (error) {
    if (error !== UNDO) {
      throw error;
    }
  } finally {
    server.runtime.database = server.db;
  }
  return result;
}

// A failed sign-in code is meant to count, although its request is refused.
const COUNTERS = ['sign_in_challenges', 'rate_limits'];
const everyRow = (await listTables(server.db))
  .filter(({ name }) => !COUNTERS.includes(name))
  .map(({ name }) => `select ctid from ${name}`);
const ROW_PLACES = raw(`select sum(hashtid(ctid)) from (${everyRow.join(' union all ')}) as rows`);

/** Changes with any insert, update or delete, since each version of a row has a place of its own. */
export async function fingerprint() {
  return (await server.runtime.database.one<{ sum: number }>(ROW_PLACES)).sum;
}
