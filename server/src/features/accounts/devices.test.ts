import { expect, test } from 'vitest';
import { apiClient } from '../../../test/client';
import { newSchool, server } from '../../../test/harness';
import { describeDevice } from './deviceName';
import { beginSignIn } from './signIns';

async function signInOn(userAgent: string, { email }) {
  const { accessToken } = await beginSignIn(server.runtime, email, userAgent);
  return apiClient(server.url, () => accessToken);
}
const statusOf = async device => (await device.try.get('/me')).status;

test.each([
  ['okhttp/4.12.0', 'Android app'],
  ['SchoolHR/1 CFNetwork/1490 Darwin/23.2.0', 'iOS app'],
  ['Mozilla/5.0 (Linux; Android 10; K) Chrome/120.0 Mobile Safari/537.36', 'Chrome on Android'],
  ['Mozilla/5.0 (iPhone; CPU iPhone OS 17_2 like Mac OS X) Safari/604.1', 'Safari on iPhone'],
  ['Mozilla/5.0 (Windows NT 10.0) Chrome/120.0 Safari/537.36 Edg/120.0', 'Edge on Windows'],
  ['curl/8.0', 'Another program'],
])('%s is %s', (userAgent, name) => {
  expect(describeDevice(userAgent).name).toBe(name);
});

test('users see their own devices, this one first, and only they can end one', async () => {
  const [school, elsewhere] = [await newSchool(), await newSchool()];
  const teacher = await school.enter();
  const laptop = await signInOn('Firefox/120', teacher);
  school.setClock('2027-01-31 08:01');
  const phone = await signInOn('okhttp/4', teacher);

  const first = await laptop.get('/me/devices?limit=1');
  const second = await laptop.get(`/me/devices?cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items]).toMatchObject([
    { name: 'Firefox', current: true, signedInOn: '2027-01-31' },
    { name: 'Android app', current: false, isPhone: true },
  ]);

  const path = `/me/devices/${second.items[0].id}`;
  expect((await school.admin.try.delete(path)).status).toBe(403);
  expect((await elsewhere.admin.try.delete(path)).status).toBe(404);
  expect(await statusOf(phone)).toBe(200);
  await laptop.delete(path);
  expect([await statusOf(phone), await statusOf(laptop)]).toEqual([401, 200]);
});

test('signing out everywhere else spares this device and other people', async () => {
  const school = await newSchool();
  const colleague = await school.hire();
  const [here, there] = [await signInOn('', school.admin), await signInOn('', school.admin)];
  await here.post('/me/devices/sign-out-others');
  expect(await Promise.all([here, there, colleague].map(statusOf))).toEqual([200, 401, 200]);
});
