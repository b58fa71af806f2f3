import { strFromU8, unzipSync } from 'fflate';
import * as z from 'zod';
import { fillPath, inputIsInQuery, type Route } from '@school-hr/core/contract/route';
import { features } from '../../src/features';
import type { ApiClient, Reply } from '../client';
import { OWNERS, type Input, type Owner, type User } from './answers';
import { TABLE } from './routes';
import type { Home, Records } from './world';

/** Every route that the server answers, by its method and path. */
export const ROUTES = features
  .flatMap(feature => feature.endpoints)
  .map(({ route }) => {
    const name = `${route.method} ${route.path}`;
    const schema = z.toJSONSchema(route.input, { io: 'input', unrepresentable: 'any' });
    const fields: Input = schema.properties ?? {};
    const holdsIds = (field: string) => JSON.stringify(fields[field]).includes('"format":"uuid"');
    const alsoTried = Object.keys(TABLE[name]?.[2] ?? {});
    const idFields = [...new Set([...Object.keys(fields).filter(holdsIds), ...alsoTried])];
    const optionalIds = idFields.filter(id => id in fields && !schema.required?.includes(id));
    return { ...route, name, fields, idFields, optionalIds };
  });
export type NamedRoute = (typeof ROUTES)[number];

/** Admins mostly act on a teacher's records, and everyone else on their own. */
const usualOwner = (user: User) => (user === 'admin' || user === 'head' ? 'colleague' : 'own');

export function expectedStatus(
  { name }: NamedRoute,
  user: User,
  field = '',
  owner: Owner = usualOwner(user),
) {
  const [answers, , byField] = TABLE[name]!;
  return Number((byField?.[field] ?? answers)[user].split(' ')[OWNERS.indexOf(owner)]);
}

export async function requestAbout({ name }: NamedRoute, their: Records, my: Records) {
  return { ...(await TABLE[name]![1]?.(their, my)) };
}

/** What a user would ordinarily send: about their usual owner, with no id that can be left out. */
export async function usualRequest(route: NamedRoute, home: Home, user: User) {
  const my = home.users[user];
  const input = await requestAbout(route, usualOwner(user) === 'own' ? my : home.colleague, my);
  route.optionalIds.forEach(field => delete input[field]);
  return input;
}

/** In a query, a list becomes a repeated key. */
export function send(client: ApiClient, route: Route, { file, ...input }: Input) {
  const { path, fields } = fillPath(route, input);
  if (!inputIsInQuery(route)) {
    return client.send(route.method, path, fields);
  }
  const pairs = Object.entries(fields).flatMap(([key, value]) =>
    [value ?? []].flat().map((each): [string, string] => [key, asText(each)]),
  );
  const bytes = Array.isArray(file) ? Buffer.from(file.join('\n')) : file;
  return client.send(route.method, `${path}?${new URLSearchParams(pairs)}`, bytes);
}

export const asText = (value: unknown) =>
  typeof value === 'string' ? value : JSON.stringify(value);

/** All that a reply says. A PDF is left unread: it is drawn from the same parts as its print view. */
export function textOf({ body, headers }: Reply): string {
  const type = headers.get('Content-Type') ?? '';
  if (type.includes('spreadsheet')) {
    const parts = unzipSync(body, { filter: ({ name }) => name.startsWith('xl/') });
    return Object.values(parts)
      .map(part => strFromU8(part))
      .join();
  }
  if (type.includes('pdf')) {
    return '';
  }
  return type.includes('json') ? JSON.stringify(body) : String(body);
}
