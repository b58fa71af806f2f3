import { setImmediate } from 'node:timers/promises';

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

/** Makes each batch while the database is still writing the one before. */
export async function writeBatches<Batch>(
  batches: AsyncGenerator<Batch, void>,
  write: (batch: Batch) => Promise<unknown>,
): Promise<void> {
  let batch = await batches.next();
  while (!batch.done) {
    [, batch] = await Promise.all([write(batch.value), batches.next()]);
  }
}
