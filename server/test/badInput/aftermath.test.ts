import { expect, test } from 'vitest';
import { requestAbout, ROUTES, send, usualRequest } from '../access/requests';
import { thenUndo } from '../access/sandbox';
import { foundInstitution, openHomeBranch } from '../access/world';
import { spotsIn, withValue } from './values';

// A value can be stored without complaint and break a later payroll, list or file.

const home = await openHomeBranch(await foundInstitution());
const { client, branch: branchId } = home.users.admin;
const routes = ROUTES.filter(route => route.action !== 'open' && !route.path.startsWith('/me'));

test.each([
  ['the earliest date', ['1940-01-01', '1940-01']],
  ['the latest date', ['2099-12-31', '2099-12']],
  ['the largest amount', ['99999999999.99']],
  ['zero', ['0', 0]],
  ['awkward text', ['__proto__', '=\'"\\%{$1}<b>\u202e😀ﷺ']],
])('with %s saved wherever it is taken, everything still works', async (_, values) => {
  const statuses: [string, number][] = [];
  await thenUndo(async () => {
    for (const route of routes.filter(({ method }) => method.startsWith('P'))) {
      const usual = await usualRequest(route, home, 'admin');
      const inputs = spotsIn(route.fields, usual)
        .flatMap(({ path }) => values.map(value => withValue(usual, path, value)))
        .filter(input => route.input.safeParse(input).success);
      for (const input of inputs) {
        statuses.push([route.name, (await send(client, route, input)).status]);
      }
    }
    for (const month of ['1940-01', '2027-02', '2027-03', '2099-12']) {
      const run = await client.try.post('/payroll/runs', { month, branchId });
      statuses.push([`Payroll for ${month}`, run.status]);
    }
    for (const route of routes.filter(({ method }) => method === 'GET')) {
      const reply = await send(
        client,
        route,
        await requestAbout(route, home.colleague, home.users.admin),
      );
      statuses.push([route.name, reply.status]);
    }
  });
  expect(statuses.filter(([, status]) => status >= 500)).toEqual([]);
  expect(statuses.filter(([, status]) => status === 200).length).toBeGreaterThan(
    statuses.length / 2,
  );
});
