import { beforeAll, expect, test } from 'vitest';
import type { ApiClient } from '../../../test/client';
import { newSchool, server, uniqueEmail } from '../../../test/harness';

let admin: ApiClient;
let head: ApiClient;
let branchIds: Record<string, string>;
const readers: Record<string, ApiClient> = {};
const TEXT = { title: 'Sports day', body: 'Friday at nine.' };

beforeAll(async () => {
  const school = await newSchool();
  admin = school.admin;
  head = await school.hire({ role: 'branch_admin' });
  branchIds = { main: school.branch.id, north: (await school.addBranch('North')).id };
  for (const [place, branchId] of Object.entries(branchIds)) {
    const email = uniqueEmail();
    await admin.post('/students', { name: 'Pupil', rollNo: '1', className: '7A', branchId, email });
    readers[`${place} teacher`] = await school.hire({ branchId });
    readers[`${place} student`] = server.clientFor(email);
  }
  await school.enter({ email: null });
  await school.enter({ status: 'inactive' });
});

/** Who finds the notice at `path`, once for each time that they find it. */
async function whoFinds(path: '/notices' | '/notifications', id: string) {
  const names = [];
  for (const [name, reader] of Object.entries(readers)) {
    const { items } = await reader.get(path);
    names.push(...items.filter((item: any) => (item.refId ?? item.id) === id).map(() => name));
  }
  return names;
}

test.each([
  ['all', 'anywhere', ['main teacher', 'main student', 'north teacher', 'north student'], 4, 2],
  ['branch', 'north', ['north teacher', 'north student'], 1, 1],
  ['teachers', 'anywhere', ['main teacher', 'north teacher'], 4, 0],
  ['students', 'anywhere', ['main student', 'north student'], 0, 2],
  ['students', 'main', ['main student'], 0, 1],
])('a notice to %s, %s, reaches %j', async (audience, place, expected, staff, students) => {
  const branchId = branchIds[place];
  const reach = await admin.get(
    `/notice-reach?audience=${audience}${branchId ? `&branchId=${branchId}` : ''}`,
  );
  const { id } = await admin.post('/notices', { ...TEXT, audience, branchId });

  expect(reach).toEqual({ staff, students });
  expect(await whoFinds('/notices', id)).toEqual(expected);
  expect(await whoFinds('/notifications', id)).toEqual(expected);
});

test('a notice to a branch must name it', async () => {
  const { status, body } = await admin.try.post('/notices', { ...TEXT, audience: 'branch' });
  expect([status, body.fields]).toEqual([422, { branchId: 'Choose the branch.' }]);
});

test('a Branch Admin’s notices stay within their branch', async () => {
  const { id } = await head.post('/notices', { ...TEXT, audience: 'all' });
  await head.patch(`/notices/${id}`, { branchId: null });
  expect(await whoFinds('/notices', id)).toEqual(['main teacher', 'main student']);

  const elsewhere = { ...TEXT, audience: 'branch', branchId: branchIds.north };
  expect((await head.try.post('/notices', elsewhere)).status).toBe(403);
});

test('a Branch Admin reads an Admin’s notice to all but cannot change it', async () => {
  const { id } = await admin.post('/notices', { ...TEXT, audience: 'all' });
  expect(await head.get(`/notices/${id}`)).toMatchObject({ ...TEXT, canEdit: false });
  expect((await head.try.patch(`/notices/${id}`, { title: 'Mine' })).status).toBe(403);
  expect((await head.try.delete(`/notices/${id}`)).status).toBe(403);
});

test('a new audience takes the notification from those left out and tells nobody twice', async () => {
  const { id } = await admin.post('/notices', {
    ...TEXT,
    audience: 'branch',
    branchId: branchIds.main,
  });

  await admin.patch(`/notices/${id}`, {
    title: 'Staff match',
    audience: 'teachers',
    branchId: null,
  });

  expect(await whoFinds('/notifications', id)).toEqual(['main teacher', 'north teacher']);
  const { items } = await readers['main teacher']!.get('/notifications');
  expect(items.find((item: any) => item.refId === id).text).toBe('Notice: Staff match');
  expect((await readers['main student']!.try.get(`/notices/${id}`)).status).toBe(403);
});

test('a deleted notice takes its notifications with it', async () => {
  const { id } = await admin.post('/notices', { ...TEXT, audience: 'all' });
  await admin.delete(`/notices/${id}`);
  expect(await whoFinds('/notices', id)).toEqual([]);
  expect(await whoFinds('/notifications', id)).toEqual([]);
});
