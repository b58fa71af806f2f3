import pg from 'pg';
import type { Logger } from 'pino';
import type { Engine } from './engine';

const RECONNECT_MS = 1000;

export function connectToPostgres(connectionString: string, log: Logger): Engine {
  const listeners = new Set<pg.Client>();
  let closed = false;

  const listen: Engine['listen'] = async (channel, hear) => {
    if (closed) {
      return;
    }
    const client = new pg.Client({ connectionString, keepAlive: true });
    const warn = (err: unknown): void => log.warn({ err }, 'Not hearing from the database');
    listeners.add(client);
    client.on('error', warn);
    client.on('notification', ({ payload }) => hear(payload ?? null));
    client.once('end', () => {
      listeners.delete(client);
      setTimeout(() => listen(channel, hear), RECONNECT_MS).unref();
    });
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
      hear(null);
    } catch (error) {
      warn(error);
      await client.end();
    }
  };

  return {
    // Compiling a plan takes longer than any statement here runs.
    poolConfig: { connectionString, max: 10, options: '-c jit=off' },
    listen,
    async maintain() {},
    async close() {
      closed = true;
      await Promise.all([...listeners].map(client => client.end()));
    },
  };
}
