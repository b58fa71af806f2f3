import type pg from 'pg';
import type { Queryable } from './sql';

/** What differs between PostgreSQL and the embedded database. */
export interface Engine {
  poolConfig: pg.PoolConfig;
  /** Hears NOTIFY on a channel. A null payload means that some may have been missed. */
  listen(channel: string, hear: (payload: string | null) => void): Promise<void>;
  /** Housekeeping that the engine does not do for itself. */
  maintain(db: Queryable): Promise<void>;
  close(): Promise<void>;
}
