import { afterAll, describe, expect, test } from 'vitest';
import { newSchool, server, uniqueEmail } from '../../test/harness';
import { foundSchool } from '../../test/school';
import { startServer, type TestServer } from '../../test/server';
import { createLog } from '../log';
import { countCall, MOST_CALLS_A_MINUTE } from './callLimit';

const logged: string[] = [];
const proxied = await startServer(
  { TRUSTED_PROXIES: 'loopback' },
  { log: createLog('debug', { write: line => logged.push(line) }) },
);
afterAll(proxied.stop);

function post({ url }: TestServer, path: string, body: unknown, headers = {}) {
  return fetch(`${url}/api/v1${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
}

test('pages run only our own scripts and cannot be framed, and no reply of the API is cached', async () => {
  const { headers } = await server.anonymous.try.get('/me');
  expect(headers.get('Content-Security-Policy')!.split(';')).toEqual(
    expect.arrayContaining(["default-src 'self'", "script-src 'self'", "frame-ancestors 'none'"]),
  );
  expect(headers.get('X-Content-Type-Options')).toBe('nosniff');
  expect(headers.get('Cache-Control')).toBe('no-store');
});

test.each([
  [{}, 200],
  [{ Origin: server.url }, 200],
  [{ 'Sec-Fetch-Site': 'same-origin' }, 200],
  [{ 'Sec-Fetch-Site': 'same-site' }, 403],
  [{ 'Sec-Fetch-Site': 'cross-site' }, 403],
  [{ Origin: 'https://elsewhere.test' }, 403],
  [{ Origin: 'null' }, 403],
])('a write with the headers %o answers %i', async (headers, status) => {
  expect((await post(server, '/auth/sign-out', { cookie: true }, headers)).status).toBe(status);
});

test.each([
  ['over 1 MB', JSON.stringify({ email: 'x'.repeat(1_100_000) }), 413],
  ['cut short', '{"email":', 400],
])('a body that is %s is refused', async (_, body, status) => {
  expect((await post(server, '/auth/start', body)).status).toBe(status);
});

test('an address that cannot be decoded is refused', async () => {
  expect((await server.anonymous.try.get('/people/%E0')).status).toBe(400);
});

test('an account that passes its calls for the minute waits, and nobody else does', async () => {
  const school = await newSchool();
  const teacher = await school.hire();
  for (let calls = 1; calls < MOST_CALLS_A_MINUTE; calls++) {
    countCall(teacher.userId, server.runtime.clock());
  }
  expect((await teacher.try.get('/me')).status).toBe(429);
  expect((await school.admin.try.get('/me')).status).toBe(200);
  school.setClock('2027-01-31 08:01');
  expect((await teacher.try.get('/me')).status).toBe(200);
});

test.each([
  ['is ignored by default', server, (n: number) => `203.0.113.${n}`, 20],
  ['counts from a trusted proxy', proxied, (n: number) => `203.0.113.${n}`, 25],
  [
    'counts only as far as the proxy wrote it',
    proxied,
    (n: number) => `203.0.113.${n}, 192.0.2.1`,
    20,
  ],
])('X-Forwarded-For %s, as the limit on mail to strangers shows', async (_, site, from, mailed) => {
  site.mails.length = 0;
  for (let n = 0; n < 25; n++) {
    const reply = await post(
      site,
      '/auth/start',
      { email: uniqueEmail() },
      { 'X-Forwarded-For': from(n) },
    );
    expect(reply.status).toBe(200);
  }
  expect(site.mails).toHaveLength(mailed);
});

describe('the log', () => {
  test('holds no code, token, pay, position or search, even when a write fails', async () => {
    const school = await foundSchool(proxied);
    const teacher = await school.hire();
    const { challengeId } = await proxied.anonymous.post('/auth/start', teacher);
    const code = proxied.codeFor(teacher.email);
    const tokens = await proxied.anonymous.post('/auth/verify', { challengeId, code });
    const { inLat } = await teacher.checkIn(57);
    await school.admin.get('/people?q=Kavitha');
    await proxied.db.script('alter table salaries add constraint broken check (false) not valid');
    await expect(school.enter({ grossMonthly: '987654321' })).rejects.toThrow('500');

    const entries = logged.map(line => ({ ...JSON.parse(line), time: 0, pid: 0 }));
    expect(entries).toContainEqual(
      expect.objectContaining({
        route: '/api/v1/people',
        err: expect.objectContaining({ constraint: 'broken' }),
      }),
    );
    for (const secret of [
      code,
      tokens.accessToken,
      tokens.refreshToken,
      inLat,
      '987654321',
      'Kavitha',
    ]) {
      expect(JSON.stringify(entries)).not.toContain(String(secret));
    }
  });
});
