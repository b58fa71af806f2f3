import type { Problem } from '@school-hr/core/contract/fields';

/** A call that did not succeed, with a message fit to show. Status 0 is "No connection". */
export class Failure extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(
    readonly status: number,
    { code, message, fields = {} }: Problem,
  ) {
    super(message);
    this.code = code;
    this.fields = fields;
  }

  get isOffline(): boolean {
    return this.status === 0;
  }

  /** The record is gone or out of reach, so no older copy of it may be shown. */
  get isDenial(): boolean {
    return this.status === 403 || this.status === 404;
  }

  headline(otherwise: string): string {
    if (this.isOffline) {
      return 'No connection';
    }
    return this.status === 403 ? 'Access denied' : otherwise;
  }
}

export function noConnection(): Failure {
  return new Failure(0, {
    code: 'offline',
    message: 'Check your Wi-Fi or mobile data, then try again.',
  });
}

export function asFailure(error: unknown): Failure {
  if (error instanceof Failure) {
    return error;
  }
  return new Failure(500, {
    code: 'unexpected',
    message: error instanceof Error ? error.message : 'Something went wrong.',
  });
}
