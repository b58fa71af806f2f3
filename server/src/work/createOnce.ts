import { randomUUID } from 'node:crypto';
import { lock, raw, sql } from '../db/sql';
import type { Work } from './work';

/**
 * Runs `create` unless `table` already has the client's id, and answers with the record's id.
 * Read the record back through the scope, so that a borrowed id reveals nothing.
 */
export async function createOnce(
  { db }: Work,
  table: string,
  clientId: string | undefined,
  create: (id: string) => Promise<unknown>,
): Promise<string> {
  if (clientId) {
    await lock(db, clientId);
    if (await db.first(sql`select 1 from ${raw(table)} where id = ${clientId}`)) {
      return clientId;
    }
  }
  const id = clientId ?? randomUUID();
  await create(id);
  return id;
}
