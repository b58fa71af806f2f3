import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Logger } from 'pino';
import { openInMemory } from '../src/db/embedded';
import type { Engine } from '../src/db/engine';
import { connectToPostgres } from '../src/db/postgres';
import { emptyCluster } from './emptyCluster';

/** A new database on the PostgreSQL at `serverUrl`. */
async function createDatabase(serverUrl: string) {
  async function administer(statement: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    url: new URL(name, serverUrl).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

/** An empty database: on the PostgreSQL at `TEST_DATABASE_URL`, or else embedded and in memory. */
export async function emptyEngine(log: Logger): Promise<Engine> {
  if (!process.env.TEST_DATABASE_URL) {
    return openInMemory(await emptyCluster());
  }
  const { url, drop } = await createDatabase(process.env.TEST_DATABASE_URL);
  const engine = connectToPostgres(url, log);
  return { ...engine, close: () => engine.close().then(drop) };
}
