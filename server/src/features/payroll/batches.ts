import { setImmediate } from 'node:timers/promises';
import type { Queryable, Sql } from '../../db/sql';

const BATCH_SIZE = 200;

/** Maps items a batch at a time, and lets other requests through before each batch. */
export async function* mapInBatches<Item, Result>(
  items: readonly Item[],
  map: (item: Item) => Result[],
): AsyncGenerator<Result[], void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await setImmediate();
    yield items.slice(start, start + BATCH_SIZE).flatMap(map);
  }
}

/** Calculates and serialises each batch while the database is still writing the one before. */
export async function writeBatches<Batch>(
  db: Queryable,
  batches: AsyncGenerator<Batch, void>,
  statementFor: (batch: Batch) => Sql,
): Promise<void> {
  async function prepareNext(): Promise<Sql | null> {
    const batch = await batches.next();
    return batch.done ? null : statementFor(batch.value);
  }
  let statement = await prepareNext();
  while (statement) {
    [, statement] = await Promise.all([db.run(statement), prepareNext()]);
  }
}
