import { expect, test } from 'vitest';
import { USERS, type User } from './answers';
import { expectedStatus, ROUTES, send, textOf, usualRequest } from './requests';
import { thenUndo } from './sandbox';
import { foundInstitution, openBranch, openHomeBranch } from './world';

// A count or a total names nobody, so it gives itself away only by moving.

const institution = await foundInstitution();
const home = await openHomeBranch(institution);

async function everythingReadBy(users: readonly User[]) {
  const replies: Record<string, string> = {};
  for (const user of users) {
    const readable = ROUTES.filter(
      route =>
        route.method === 'GET' && route.action !== 'open' && expectedStatus(route, user) === 200,
    );
    for (const route of readable) {
      const input = await usualRequest(route, home, user);
      const reply = await thenUndo(() => send(home.users[user].client, route, input));
      expect(reply.status, route.name).toBe(200);
      replies[`${user}: ${route.name}`] = textOf(reply);
    }
  }
  return replies;
}

test('a new institution changes no list, count, total or file of any role', async () => {
  const before = await everythingReadBy(USERS);
  await openBranch(await foundInstitution(), 'teacher');
  expect(await everythingReadBy(USERS)).toEqual(before);
});

test('a new branch changes none but the Admin’s', async () => {
  const others = ['head', 'teacher', 'student'] as const;
  const [before, adminBefore] = [await everythingReadBy(others), await everythingReadBy(['admin'])];
  await openBranch(institution, 'teacher', 'branch_admin');
  expect(await everythingReadBy(others)).toEqual(before);
  expect(await everythingReadBy(['admin'])).not.toEqual(adminBefore);
});
