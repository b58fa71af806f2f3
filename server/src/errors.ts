/** A request that is not carried out, with a message fit to show to whoever made it. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** Something that the person running the server can put right. Shown without a stack trace. */
export class OperatorError extends Error {}

export function invalid(field: string, message: string): Refusal {
  return new Refusal(422, 'invalid', message, { [field]: message });
}

export function signedOut(message: string = 'Please sign in again.'): Refusal {
  return new Refusal(401, 'signed_out', message);
}

export function forbidden(message: string = 'You do not have access to this.'): Refusal {
  return new Refusal(403, 'forbidden', message);
}

export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', `That ${thing} was not found.`);
}

export function conflict(message: string, field?: string): Refusal {
  return new Refusal(409, 'conflict', message, field ? { [field]: message } : undefined);
}
