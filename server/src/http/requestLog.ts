import type { Request, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Names the route by its pattern: the address itself may hold a search or a signed link. */
export function describeRequest({ method, route, ip }: Request): object {
  return { method, route: route?.path, ip };
}

export function logRequests(log: Logger): RequestHandler {
  return (request, response, next) => {
    const began = performance.now();
    response.once('finish', () => {
      const ms = Math.round(performance.now() - began);
      log.debug({ ...describeRequest(request), status: response.statusCode, ms }, 'Request');
    });
    next();
  };
}
