import type { Request, Response } from 'express';
import { accountRoutes } from '@school-hr/core/contract/accounts';
import { download } from '@school-hr/core/contract/fields';
import {
  inputIsInQuery,
  type InputOf,
  type ReplyOf,
  type Route,
} from '@school-hr/core/contract/route';
import { authenticate, notRegistered } from '../access/authenticate';
import { authorize, type ScopedWork } from '../access/scope';
import type { Runtime } from '../runtime';
import { transact } from '../work/work';
import { readBody } from './body';
import { countCall } from './callLimit';
import { parseInput } from './parseInput';

export interface Exchange {
  runtime: Runtime;
  request: Request;
  response: Response;
}

export interface Endpoint {
  route: Route;
  answer(exchange: Exchange): Promise<void>;
}

async function readInput<R extends Route>(
  route: R,
  { request, response }: Exchange,
): Promise<InputOf<R>> {
  await readBody(route, request, response);
  const given: object | undefined = inputIsInQuery(route) ? request.query : request.body;
  return parseInput<R['input']>(route.input, { ...given, ...request.params });
}

/** Sends only the fields that the contract names. */
function reply(route: Route, response: Response, result: unknown): void {
  if (route.output === download) {
    const { fileName, contentType, body } = download.parse(result);
    response.attachment(fileName).type(contentType).send(body);
  } else {
    const body = JSON.stringify(route.output.parse(result));
    response.setHeader('Content-Type', 'application/json; charset=utf-8').end(body);
  }
}

/**
 * A signed-in route: authenticates, authorizes, checks the input, and replies after the commit.
 * Anything but a GET runs in one transaction, unless `transaction` is false: then the handler
 * writes in a single statement, or calls `transact` itself and keeps slow work outside it.
 */
export function endpoint<R extends Route>(
  route: R,
  handle: (work: ScopedWork, input: InputOf<R>, exchange: Exchange) => Promise<ReplyOf<R>>,
  { transaction = route.method !== 'GET' }: { transaction?: boolean } = {},
): Endpoint {
  const { action } = route;
  if (action === 'open') {
    throw new TypeError(`${route.path} is open, so it has no signed-in user`);
  }
  return {
    route,
    async answer(exchange) {
      const signedIn = await authenticate(exchange.runtime, exchange.request.headers.authorization);
      if (!signedIn) {
        throw notRegistered(route.path === accountRoutes.me.path ? 404 : 403);
      }
      countCall(signedIn.actor.userId, signedIn.now);
      const work = authorize(signedIn, action);
      const input = await readInput(route, exchange);
      const run = (within: ScopedWork): Promise<ReplyOf<R>> => handle(within, input, exchange);
      reply(route, exchange.response, await (transaction ? transact(work, run) : run(work)));
    },
  };
}

/** A route that needs no sign-in, and so has no institution and no transaction of its own. */
export function openEndpoint<R extends Route>(
  route: R,
  handle: (exchange: Exchange, input: InputOf<R>) => Promise<ReplyOf<R>>,
): Endpoint {
  if (route.action !== 'open') {
    throw new TypeError(`${route.path} needs a sign-in`);
  }
  return {
    route,
    async answer(exchange) {
      reply(route, exchange.response, await handle(exchange, await readInput(route, exchange)));
    },
  };
}
