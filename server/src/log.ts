import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/** Only these fields are logged: the database's errors also carry the row that was refused. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const { code, table, constraint, stack = '' } = error as Partial<pg.DatabaseError>;
  const quotesValue = error instanceof pg.DatabaseError && code?.startsWith('22');
  return {
    type: error.constructor.name,
    message: quotesValue ? 'A value does not fit its type' : error.message,
    code,
    table,
    constraint,
    stack: stack.match(/(?<=^ {4}at ).+/gm),
  };
}

export function createLog(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
