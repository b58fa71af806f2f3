import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { problem } from '@school-hr/core/contract/fields';
import { API_PREFIX, fillPath, inputIsInQuery } from '@school-hr/core/contract/route';
import { beginSignIn } from '../../src/features/accounts/signIns';
import { USERS, type Input } from '../access/answers';
import {
  asText,
  expectedStatus,
  ROUTES,
  send,
  usualRequest,
  type NamedRoute,
} from '../access/requests';
import { thenUndo } from '../access/sandbox';
import { foundInstitution, openHomeBranch } from '../access/world';
import type { Reply } from '../client';
import { server } from '../harness';
import { anyValue, edgesOf, oversized, spotsIn, withValue, type Spot } from './values';

const seed = Number(process.env.SEED ?? 2027);
const RUNS_PER_SPOT = Number(process.env.RUNS ?? 3);

const home = await openHomeBranch(await foundInstitution());
const { accessToken } = await beginSignIn(server.runtime, home.users.admin.email, 'Test');

let sent = 0;
afterAll(() => console.info(`Bad input: ${ROUTES.length} routes, ${sent} requests`));

const INTERNALS = /undefined|NaN|\[object|\w+Error|Invalid (input|Date)|expected \w+ to|\0|\p{Cs}/u;

/** What is wrong with a reply, if anything. */
function faultIn({ status, body }: Pick<Reply, 'status' | 'body'>) {
  sent += 1;
  const message = problem.safeParse(body).data?.message ?? '';
  const isFitToShow = message.length > 0 && message.length < 1000 && !INTERNALS.test(message);
  return status < 400 || (status < 500 && isFitToShow) ? undefined : `${status} ${message}`;
}

const senderOf = (route: NamedRoute) =>
  USERS.find(user => expectedStatus(route, user) === 200) ?? 'admin';

function sendSpoiled(route: NamedRoute, path: string[], value: unknown) {
  const user = senderOf(route);
  const isInPath = route.path.includes(`:${path[0]}`);
  // An address holds only whole characters, and an empty segment would make it another route.
  const given = isInPath ? `${Buffer.from(asText(value) || ' ')}` : value;
  return thenUndo(async () => {
    const input = withValue(await usualRequest(route, home, user), path, given);
    return faultIn(await send(home.users[user].client, route, input));
  });
}

function sendBody(route: NamedRoute, input: Input, body: string | Uint8Array, headers = {}) {
  return thenUndo(async () => {
    const response = await fetch(server.url + API_PREFIX + fillPath(route, input).path, {
      method: route.method,
      headers: {
        Authorization: `Bearer ${accessToken}`,
        'Content-Type': 'application/json',
        ...headers,
      },
      body,
    });
    return { status: response.status, body: await response.json() };
  });
}

const MALFORMED: [body: string | Uint8Array, headers?: object][] = [
  ['{"id":'],
  ['null'],
  [''],
  ['{"__proto__":{"role":"admin"},"constructor":1}'],
  ['['.repeat(20_000) + ']'.repeat(20_000)],
  [new Uint8Array([0xff, 0xfe, 0, 0x7b])],
  ['{}', { 'Content-Type': 'application/json; charset=unknown' }],
  ['{}', { 'Content-Encoding': 'gzip' }],
  ['a=1', { 'Content-Type': 'application/x-www-form-urlencoded' }],
];

const trials = [];
for (const route of ROUTES) {
  const input = await thenUndo(() => usualRequest(route, home, senderOf(route)));
  trials.push({ name: route.name, route, input, spots: spotsIn(route.fields, input) });
}

describe.each(trials.map(trial => [trial.name, trial]))('%s', (_, { route, input, spots }) => {
  const passesContract = ({ path }: Spot, value: unknown) =>
    route.input.safeParse(withValue(input, path, value)).success;

  if (spots.length > 0) {
    test('has a limit on every text, number and list', () => {
      const limitless = spots.filter(
        spot => oversized(spot) && passesContract(spot, oversized(spot)),
      );
      expect(limitless.map(({ path }) => path.join('.'))).toEqual([]);
    });

    test('bears every extreme value that its contract lets through', async () => {
      const faults = [];
      for (const spot of spots) {
        for (const value of edgesOf(spot).filter(edge => edge !== spot.value)) {
          const fault = passesContract(spot, value) && (await sendSpoiled(route, spot.path, value));
          if (fault) {
            faults.push(
              `${spot.path.join('.')} = ${JSON.stringify(value)?.slice(0, 40)}: ${fault}`,
            );
          }
        }
      }
      expect(faults).toEqual([]);
    });

    test('bears any value in any one field', () =>
      fc.assert(
        fc.asyncProperty(
          fc.constantFrom(...spots.map(({ path }) => path)),
          anyValue,
          async (path, value) => {
            expect(await sendSpoiled(route, path, value)).toBeUndefined();
          },
        ),
        { seed: seed + route.name.length, numRuns: RUNS_PER_SPOT * spots.length },
      ));
  }

  test('bears a query that is repeated, nested and wrongly encoded', async () => {
    const keys = [...Object.keys(route.fields), '__proto__'];
    const query = keys.map(key => `${key}=%E0%A4&${key}=%00&${key}[a]=%`).join('&');
    const path = `${fillPath(route, input).path}?${query}`;
    const reply = await thenUndo(() => home.users[senderOf(route)].client.send(route.method, path));
    expect(faultIn(reply)).toBeUndefined();
  });

  if (!inputIsInQuery(route) || route.upload) {
    test('bears a malformed body, and refuses one that is too large', async () => {
      for (const [body, headers] of MALFORMED) {
        expect(faultIn(await sendBody(route, input, body, headers))).toBeUndefined();
      }
      const tooLarge = await sendBody(route, input, ' '.repeat(route.upload ? 11e6 : 1.1e6));
      expect([tooLarge.status, faultIn(tooLarge)]).toEqual([413, undefined]);
    });
  }

  if (route.upload) {
    test('bears any bytes, and any value in any one cell', () => {
      const [headings, row] = input.file;
      const cells: string[] = row.split(',');
      const withCell = fc
        .tuple(fc.nat(cells.length - 1), anyValue)
        .map(([at, value]) => [headings, cells.with(at, asText(value)).join()]);
      const bytes = fc
        .tuple(fc.constantFrom('', 'PK\x03\x04', 'BEGIN:VCALENDAR\n'), fc.uint8Array())
        .map(([start, rest]) => Buffer.concat([Buffer.from(start), rest]));
      return fc.assert(
        fc.asyncProperty(fc.oneof(withCell, bytes), async file => {
          expect(await sendSpoiled(route, ['file'], file)).toBeUndefined();
        }),
        { seed, numRuns: RUNS_PER_SPOT * 20 },
      );
    });
  }
});
