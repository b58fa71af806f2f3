import pg from 'pg';
import type { Logger } from 'pino';
import { Refusal } from '../errors';
import type { Settings } from '../settings';
import type { Engine } from './engine';
import { connectToPostgres } from './postgres';
import { columnTypes, queryable, type WithClient } from './queryable';
import type { Queryable } from './sql';

export interface Database extends Queryable, Pick<Engine, 'listen'> {
  /** Inside it use only `db`: the embedded database has one connection, and this holds it. */
  transaction<T>(run: (db: Queryable) => Promise<T>): Promise<T>;
  maintain(): Promise<void>;
  close(): Promise<void>;
}

export async function openEngine(settings: Settings, log: Logger): Promise<Engine> {
  if (settings.DATABASE_URL) {
    return connectToPostgres(settings.DATABASE_URL, log);
  }
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(settings.DATA_DIR);
}

export function openDatabase(engine: Engine, log: Logger): Database {
  const pool = new pg.Pool({
    types: columnTypes,
    connectionTimeoutMillis: 25_000,
    idleTimeoutMillis: 600_000,
    ...engine.poolConfig,
  });
  const warn = (err: unknown): void => log.warn({ err }, 'No connection to the database');
  // Without these listeners, a connection that drops would end the process.
  pool.on('error', warn).on('connect', client => client.on('error', warn));

  const withClient: WithClient = async run => {
    const client = await pool.connect().catch((error: unknown) => {
      warn(error);
      throw new Refusal(
        503,
        'database_unavailable',
        'The database is not answering. Try again shortly.',
      );
    });
    try {
      return await run(client);
    } finally {
      client.release();
    }
  };
  const pooled = queryable(withClient);

  return {
    ...pooled,
    listen: engine.listen,
    transaction: run =>
      withClient(async client => {
        await client.query('begin');
        try {
          const result = await run(queryable(onClient => onClient(client)));
          await client.query('commit');
          return result;
        } catch (error) {
          await client.query('rollback').catch(warn);
          throw error;
        }
      }),
    async maintain() {
      for (const statement of engine.maintenance) {
        await pooled.script(statement);
      }
    },
    async close() {
      await pool.end();
      await engine.close();
    },
  };
}
