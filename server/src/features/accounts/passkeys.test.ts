import { afterAll, beforeEach, expect, test } from 'vitest';
import { softwarePasskey } from '../../../test/authenticator';
import { apiClient } from '../../../test/client';
import { foundSchool, uniqueEmail } from '../../../test/school';
import { startServer } from '../../../test/server';
import { beginSignIn } from './signIns';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_APP = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';

const server = await startServer({
  IOS_APP_IDS: 'ABCDE12345.com.schoolhr',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
});
afterAll(server.stop);

let school, teacher, passkey, added;
beforeEach(async () => {
  school = await foundSchool(server, { at: '2027-02-01 08:00' });
  teacher = await school.hire();
  passkey = softwarePasskey(server.url);
  added = await teacher.post(
    '/me/passkeys',
    passkey.create(await teacher.post('/me/passkeys/start')),
  );
});

const start = (email = teacher.email) => server.anonymous.post('/auth/passkey/start', { email });
const verify = answer => server.anonymous.try.post('/auth/passkey/verify', answer);
const signInStatus = async (email?: string, how?: object) =>
  (await verify(passkey.sign(await start(email), how))).status;

test('a passkey signs its owner in, once for each challenge', async () => {
  const answer = passkey.sign(await start());
  const { accessToken } = (await verify(answer)).body;
  expect(await apiClient(server.url, () => accessToken).get('/me')).toMatchObject({
    email: teacher.email,
  });
  expect((await teacher.get('/me/passkeys')).items).toEqual([
    { ...added, lastUsedOn: '2027-02-01' },
  ]);
  expect((await verify(answer)).status).toBe(401);
});

test('the challenge is alike for those with a passkey, those without and strangers', async () => {
  const emails = [teacher.email, school.admin.email, uniqueEmail()];
  const replies = await Promise.all(emails.map(email => start(email)));
  const shapes = replies.map(({ options }) => ({
    ...options,
    challenge: options.challenge.length,
  }));
  expect(shapes).toEqual([shapes[0], shapes[0], shapes[0]]);
});

test.each([
  ['from the Android app', { origin: ANDROID_APP }, 200],
  ['from an app with another certificate', { origin: 'android:apk-key-hash:other' }, 401],
  ['from another site', { origin: 'https://elsewhere.test' }, 401],
  ['on a device that was not unlocked', { unlocked: false }, 401],
])('an answer %s', async (_, how, status) => {
  expect(await signInStatus(teacher.email, how)).toBe(status);
});

test('it fails for another address, with another key, and after five minutes', async () => {
  expect(await signInStatus(school.admin.email)).toBe(401);

  const forged = softwarePasskey(server.url).sign(await start());
  const late = passkey.sign(await start());
  forged.credential.id = late.credential.id;
  expect((await verify(forged)).status).toBe(401);

  school.setClock('2027-02-01 08:05');
  expect((await verify(late)).status).toBe(401);
});

test('only its owner can remove it, and then it no longer signs in', async () => {
  const path = `/me/passkeys/${added.id}`;
  const outsider = (await foundSchool(server, { at: '2027-02-01 08:00' })).admin;
  expect((await school.admin.try.delete(path)).status).toBe(403);
  expect((await outsider.try.delete(path)).status).toBe(404);
  await teacher.delete(path);
  expect(await signInStatus()).toBe(401);
});

test.each([{ email: uniqueEmail() }, { status: 'inactive' }])('it ends with %o', async change => {
  const { email } = await school.admin.patch(`/people/${teacher.id}`, change);
  expect(await signInStatus(email)).toBe(401);
});

test('a challenge for signing in, or a colleague’s, adds no passkey', async () => {
  for (const challenge of [await start(), await school.admin.post('/me/passkeys/start')]) {
    const answer = softwarePasskey(server.url).create(challenge);
    expect((await teacher.try.post('/me/passkeys', answer)).status).toBe(422);
  }
});

test('15 minutes after signing in, adding one takes a new code of one’s own', async () => {
  const tokens = await beginSignIn(server.runtime, teacher.email, '');
  school.setClock('2027-02-01 08:15');
  const { accessToken } = await server.anonymous.post('/auth/refresh', tokens);
  const client = apiClient(server.url, () => accessToken).try;
  async function confirmAs(email: string, typo = false) {
    const { challengeId } = await server.anonymous.post('/auth/start', { email });
    const code = server
      .codeFor(email)
      .replace(/./, digit => (typo ? `${(+digit + 1) % 10}` : digit));
    return (await client.post('/me/devices/confirm', { challengeId, code })).status;
  }

  expect(await confirmAs(teacher.email, true)).toBe(422);
  expect(await confirmAs(school.admin.email)).toBe(422);
  expect((await client.post('/me/passkeys/start')).body.code).toBe('sign_in_not_recent');
  expect(await confirmAs(teacher.email)).toBe(200);
  expect((await client.post('/me/passkeys/start')).body.options.excludeCredentials).toHaveLength(1);
});

test('the association files name the phone apps', async () => {
  const read = async name => (await fetch(`${server.url}/.well-known/${name}`)).json();
  expect(await read('apple-app-site-association')).toEqual({
    webcredentials: { apps: ['ABCDE12345.com.schoolhr'] },
  });
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { package_name: 'com.schoolhr', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});
