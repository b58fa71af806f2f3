import { beforeEach, describe, expect, test } from 'vitest';
import { apiClient } from '../../../test/client';
import { newSchool, server, uniqueEmail } from '../../../test/harness';

const { anonymous } = server;
let school;
let email;
beforeEach(async () => {
  school = await newSchool({ at: '2027-02-01 08:00' });
  email = school.admin.email;
});

async function start(address = email) {
  const { challengeId } = await anonymous.post('/auth/start', { email: address });
  return { challengeId, code: server.codeFor(address.trim().toLowerCase()) };
}
const verify = challenge => anonymous.try.post('/auth/verify', challenge);
const wrong = challenge => ({
  ...challenge,
  code: challenge.code === '000000' ? '111111' : '000000',
});
const signIn = async (address = email) => (await verify(await start(address))).body;
const refresh = ({ refreshToken }) => anonymous.try.post('/auth/refresh', { refreshToken });
const me = ({ accessToken }) => apiClient(server.url, () => accessToken).try.get('/me');

describe('a sign-in code', () => {
  test('signs in whatever the address’s case and spaces, and works once', async () => {
    const challenge = await start(` ${email.toUpperCase()} `);
    const { body } = await verify(challenge);
    expect((await me(body)).body).toMatchObject({ email, role: 'admin', employeeId: null });
    expect((await verify(challenge)).status).toBe(401);
  });

  test.each([
    ['08:09', 200],
    ['08:10', 401],
  ])('asked for at 08:00 and used at %s answers %i', async (time, status) => {
    const challenge = await start();
    school.setClock(`2027-02-01 ${time}`);
    expect((await verify(challenge)).status).toBe(status);
  });

  test('has five tries, which outlast a resend for 15 minutes', async () => {
    const challenge = await start();
    for (let tries = 0; tries < 5; tries++) {
      expect((await verify(wrong(challenge))).status).toBe(401);
    }
    expect((await verify(challenge)).status).toBe(401);
    expect((await verify(await start())).status).toBe(429);
    school.setClock('2027-02-01 08:16');
    expect((await verify(await start())).status).toBe(200);
  });

  test('tells a stranger that they are not registered only once it is right', async () => {
    const tokens = await signIn(uniqueEmail('stranger'));
    expect(await me(tokens)).toMatchObject({
      status: 404,
      body: { message: 'Not registered with any institution' },
    });
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes and a refresh token 30 days', async () => {
    const [first, second] = [await signIn(), await signIn()];
    school.setClock('2027-02-01 08:14');
    expect((await me(first)).status).toBe(200);
    school.setClock('2027-02-01 08:15');
    expect((await me(first)).status).toBe(401);
    school.setClock('2027-03-03 07:59');
    expect((await refresh(first)).status).toBe(200);
    school.setClock('2027-03-03 08:00');
    expect((await refresh(second)).status).toBe(401);
  });

  test('reusing a refresh token revokes its family', async () => {
    const stolen = await signIn();
    const newest = (await refresh((await refresh(stolen)).body)).body;
    expect((await refresh(stolen)).status).toBe(401);
    expect((await refresh(newest)).status).toBe(401);
    expect((await me(newest)).status).toBe(401);
  });

  test('a second tab or a lost reply signs nobody out', async () => {
    const tokens = await signIn();
    const [one, other] = await Promise.all([refresh(tokens), refresh(tokens)]);
    expect(one.body.refreshToken).toBe(other.body.refreshToken);
    school.setClock('2027-02-02');
    expect((await me((await refresh(tokens)).body)).status).toBe(200);
  });

  test('signing out ends both tokens', async () => {
    const tokens = await signIn();
    await anonymous.post('/auth/sign-out', tokens);
    expect([(await me(tokens)).status, (await refresh(tokens)).status]).toEqual([401, 401]);
  });

  test('the web gets its refresh token only as an HttpOnly cookie', async () => {
    const { body, headers } = await verify({ ...(await start()), cookie: true });
    expect(body.refreshToken).toBeUndefined();
    expect(headers.get('Set-Cookie')).toMatch(/HttpOnly; SameSite=Strict/);
  });
});

test('the demo’s shortcut is closed outside the demo', async () => {
  expect((await anonymous.try.post('/auth/demo', { email })).status).toBe(404);
  expect((await anonymous.get('/auth/options')).demoAccounts).toEqual([]);
});
