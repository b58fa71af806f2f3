import { beforeEach, expect, test } from 'vitest';
import { hireSeveral } from '../attendance';
import { apiClient } from '../client';
import { contentsOf } from '../contents';
import { newSchool, readingAt, server, uniqueEmail } from '../harness';

const { anonymous } = server;
let school;
let day = 10;
beforeEach(async () => {
  // Every test comes from one network address, so each takes a day of its own.
  school = await newSchool({ at: `2027-02-${day++} 08:00` });
});

const start = (email: string) => anonymous.try.post('/auth/start', { email });
const wasMailed = (email: string) => server.mails.some(({ to }) => to === email);
async function signIn(email: string) {
  const { body } = await start(email);
  return anonymous.post('/auth/verify', { ...body, code: server.codeFor(email) });
}

test('the database holds no code and no token', async () => {
  const { email } = school.admin;
  const { accessToken, refreshToken } = await signIn(email);
  const successor = await anonymous.post('/auth/refresh', { refreshToken });
  const { body } = await start(email);
  const stored = Object.values((await contentsOf(server.db)).tables).join();
  expect(stored).toContain(body.challengeId);
  expect(stored).not.toMatch(new RegExp(`\\b${server.codeFor(email)}\\b`));
  for (const token of [accessToken, refreshToken, successor.refreshToken]) {
    expect(stored).not.toContain(token);
  }
});

test('a token in the address signs nobody in', async () => {
  const { accessToken, refreshToken } = await signIn(school.admin.email);
  expect((await anonymous.try.get(`/me?access_token=${accessToken}`)).status).toBe(401);
  expect((await anonymous.try.post(`/auth/refresh?refreshToken=${refreshToken}`)).status).toBe(401);
});

test('twenty strangers are mailed from one network address, and every address is answered alike', async () => {
  const emails = [...Array.from({ length: 22 }, () => uniqueEmail()), school.admin.email];
  for (const email of emails) {
    const { status, body } = await start(email);
    expect([status, body]).toEqual([200, { challengeId: expect.stringMatching(/^[\da-f-]{36}$/) }]);
  }
  expect(emails.filter(email => !wasMailed(email))).toEqual(emails.slice(20, 22));
});

test('one account’s limit holds up nobody else at the same network address', async () => {
  const [pest, ...staff] = await hireSeveral(school, 31);
  for (let codes = 0; codes < 10; codes++) {
    await start(pest.email);
  }
  expect((await start(pest.email)).status).toBe(429);
  for (const { email } of staff) {
    const { accessToken } = await signIn(email);
    const client = apiClient(server.url, () => accessToken);
    expect((await client.post('/attendance/check-in', readingAt(50))).status).toBe('present');
  }
});
