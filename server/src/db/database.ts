import pg from 'pg';
import type { Logger } from 'pino';
import { Refusal } from '../errors';
import type { Settings } from '../settings';
import type { Engine } from './engine';
import { connectToPostgres } from './postgres';
import { columnTypes, queryable, type WithClient } from './queryable';
import type { Queryable } from './sql';

/** How PostgreSQL's codes for a stop, a crash and a start all begin. */
const SHUTTING_DOWN = '57P';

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
  const dropped = new WeakSet<pg.PoolClient>();
  // Without these listeners, a connection that drops would end the process.
  pool.on('error', warn).on('connect', client => client.on('error', () => dropped.add(client)));

  function unavailable(error: unknown): never {
    warn(error);
    throw new Refusal(
      503,
      'database_unavailable',
      'The database is not answering. Try again shortly.',
    );
  }

  const withClient: WithClient = async run => {
    const client = await pool.connect().catch(unavailable);
    try {
      return await run(client);
    } catch (error) {
      const isLost =
        error instanceof pg.DatabaseError
          ? error.code?.startsWith(SHUTTING_DOWN)
          : dropped.has(client);
      if (isLost) {
        unavailable(error);
      }
      throw error;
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
    maintain: () => engine.maintain(pooled),
    async close() {
      await pool.end();
      await engine.close();
    },
  };
}
