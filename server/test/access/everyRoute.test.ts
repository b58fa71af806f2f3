import { afterAll, expect, test } from 'vitest';
import type { ApiClient } from '../client';
import { server } from '../harness';
import { OUTSIDERS, OWNERS, USERS, type Input, type Owner, type User } from './answers';
import {
  expectedStatus,
  requestAbout,
  ROUTES,
  send,
  usualRequest,
  type NamedRoute,
} from './requests';
import { TABLE } from './routes';
import { fingerprint, thenUndo } from './sandbox';
import { leaksIn } from './secrets';
import { buildWorld } from './world';

const world = await buildWorld();
const untouched = await fingerprint();

interface Case {
  title: string;
  client: ApiClient;
  /** Whose reach bounds the reply. */
  user: User;
  request: () => Promise<Input>;
  status: number;
}

const recordsOf = (owner: Owner, user: User) =>
  owner === 'own' ? world.users[user] : world[owner];

/** Only one field names the owner's record, so that no other id can be what is refused. */
async function requestWith(route: NamedRoute, user: User, field: string, owner: Owner) {
  const usual = await usualRequest(route, world, user);
  const input = await requestAbout(route, recordsOf(owner, user), world.users[user]);
  for (const other of route.idFields.filter(id => id !== field)) {
    input[other] = usual[other];
  }
  return input;
}

function casesFor(route: NamedRoute, user: User): Case[] {
  const usual: Case = {
    title: user,
    client: world.users[user].client,
    user,
    request: () => usualRequest(route, world, user),
    status: expectedStatus(route, user),
  };
  const byId = route.idFields.flatMap(field =>
    OWNERS.map(owner => ({
      ...usual,
      title: `${user}, ${field}: ${owner}`,
      request: () => requestWith(route, user, field, owner),
      status: expectedStatus(route, user, field, owner),
    })),
  );
  const searches = (route.fields.q ? OWNERS : []).map(owner => ({
    ...usual,
    title: `${user}, searching for ${owner}`,
    request: async () => ({ ...(await usual.request()), q: recordsOf(owner, user).name }),
  }));
  return [usual, ...byId, ...searches];
}

function outsiderCases(route: NamedRoute): Case[] {
  const statuses = { ...OUTSIDERS, ...TABLE[route.name]![0] };
  return Object.entries(world.outsiders).map(([title, client]) => ({
    title,
    client,
    user: 'student',
    request: () => usualRequest(route, world, 'student'),
    status: statuses[title as keyof typeof OUTSIDERS],
  }));
}

async function faultsIn(route: NamedRoute, { client, user, request, status }: Case) {
  const input = await request();
  const mails = server.mails.length;
  const reply = await send(client, route, input);
  const faults = leaksIn(world, user, input, reply).map(secret => `gave away ${secret}`);
  if (reply.status !== status) {
    faults.push(`answered ${reply.status}, not ${status} (${reply.body.message})`);
  }
  const isRefusedWrite = reply.status >= 400 && route.method !== 'GET';
  if (isRefusedWrite && (server.mails.length > mails || (await fingerprint()) !== untouched)) {
    faults.push('was refused, yet changed something');
  }
  return faults;
}

const tried: Case[] = [];
afterAll(() => {
  const idFields = ROUTES.flatMap(route => route.idFields).length;
  const refused = tried.filter(({ status }) => status >= 400).length;
  console.info(
    `Access: ${ROUTES.length} routes, ${idFields} id fields, ${tried.length} cases, ${refused} refused`,
  );
});

test('every route has expected answers, and no answers outlive their route', () => {
  expect(Object.keys(TABLE).sort()).toEqual(ROUTES.map(({ name }) => name).sort());
});

test('every id field, and every upload, is tried with someone else’s records', async () => {
  const { teacher } = world.users;
  const untried = ROUTES.filter(route => route.upload && route.idFields.length === 0).map(
    ({ name }) => name,
  );
  await thenUndo(async () => {
    for (const route of ROUTES) {
      const own = await requestAbout(route, teacher, teacher);
      const foreign = await requestAbout(route, world.otherInstitution, teacher);
      const same = route.idFields.filter(
        field => JSON.stringify(own[field]) === JSON.stringify(foreign[field]),
      );
      untried.push(...same.map(field => `${route.name} ${field}`));
    }
  });
  expect(untried).toEqual([]);
});

test.each(['/people', '/exports/people?format=csv', '/exports/people?format=xlsx'])(
  'the Admin’s %s would count as a leak to a Branch Admin',
  async path => {
    const reply = await thenUndo(() => world.users.admin.client.try.get(path));
    expect(leaksIn(world, 'head', {}, reply)).toContain(world.otherBranch.name);
  },
);

test('the smallest write is noticed, and then undone', async () => {
  const { client, notification } = world.users.student;
  await thenUndo(async () => {
    await client.post(`/notifications/${notification}/read`);
    expect(await fingerprint()).not.toBe(untouched);
  });
  expect(await fingerprint()).toBe(untouched);
});

test.each(ROUTES.map(route => [route.name, route] as const))('%s', async (_, route) => {
  const cases = [...USERS.flatMap(user => casesFor(route, user)), ...outsiderCases(route)];
  const faults: string[] = [];
  for (const each of cases) {
    const found = await thenUndo(() => faultsIn(route, each));
    faults.push(...found.map(fault => `${each.title}: ${fault}`));
    tried.push(each);
  }
  expect(faults).toEqual([]);
});
