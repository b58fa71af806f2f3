import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import { conflict, Refusal } from '../errors';
import type { Runtime } from '../runtime';
import { describeRequest } from './requestLog';

const UNEXPECTED = new Refusal(500, 'unexpected', 'Something went wrong on the server. Try again.');
const UNREADABLE = new Refusal(400, 'unreadable', 'A value in the request cannot be read.');
const CHANGED_MEANWHILE = conflict(
  'Someone changed this at the same moment. Reload and try again.',
);

/** By SQLSTATE, or by its two-character class. */
const BY_SQL_STATE: Record<string, Refusal> = {
  '22': UNREADABLE,
  '23503': CHANGED_MEANWHILE,
  '23505': CHANGED_MEANWHILE,
  '40': CHANGED_MEANWHILE,
  '53100': new Refusal(507, 'disk_full', 'The server’s disk is full, so this was not saved.'),
};

/** Turns whatever a route threw into `{code, message, fields}`. */
export function answerFailures({ features, log }: Runtime): ErrorRequestHandler {
  const byConstraint = new Map(
    features.flatMap(feature => Object.entries(feature.constraints ?? {})),
  );

  function explain(error: unknown): Refusal | undefined {
    if (error instanceof pg.DatabaseError) {
      const { constraint = '', code = '' } = error;
      return byConstraint.get(constraint) ?? BY_SQL_STATE[code] ?? BY_SQL_STATE[code.slice(0, 2)];
    }
    if (error instanceof Refusal) {
      return error;
    }
    // Express gives a status to its own refusals, such as an address that cannot be decoded.
    const { status = 500 } = error as { status?: number };
    return status < 500 ? new Refusal(status, 'refused', 'That request cannot be met.') : undefined;
  }

  return (err: unknown, request, response, _next) => {
    const { status, code, message, fields } = explain(err) ?? UNEXPECTED;
    if (status >= 500) {
      log.error({ err, ...describeRequest(request), status }, 'Request failed');
    }
    response.status(status).type('json').json({ code, message, fields });
  };
}
