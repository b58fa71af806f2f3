import { afterAll, expect, test } from 'vitest';
import { freePort } from '../../../scripts/freePort';
import { startMailServer } from '../../test/mailServer';
import { foundSchool, uniqueEmail } from '../../test/school';
import { startServer } from '../../test/server';
import { createLog } from '../log';
import { smtpMailer } from './mailer';

const port = await freePort();
const log = createLog('silent');
const mailerAt = (url: string) => smtpMailer(url, 'HR <hr@school.test>', log);
const server = await startServer({}, { log, mailer: mailerAt(`smtp://127.0.0.1:${port}`) });
afterAll(server.stop);

const start = (email: string) => server.anonymous.try.post('/auth/start', { email });
const MAIL = { to: 'someone@school.test', subject: 'Hello', text: 'Hello' };

test('a code arrives by SMTP, at the start of a plain subject, and signs in', async () => {
  const received = await startMailServer(port);
  const { email } = (await foundSchool(server)).admin;
  const { challengeId } = (await start(email)).body;
  expect(received[0]).toContain('From: HR <hr@school.test>');
  expect(received[0]).toContain(`To: ${email}`);
  const [, code] = /^Subject: (\d{6}) [ -~]+$/m.exec(received[0]);
  expect(await server.anonymous.post('/auth/verify', { challengeId, code })).toHaveProperty(
    'accessToken',
  );
});

test('a dead mail server gives everyone one clear error, and locks nobody out afterwards', async () => {
  const { email } = (await foundSchool(server)).admin;
  for (let tries = 0; tries < 25; tries++) {
    for (const address of [email, uniqueEmail()]) {
      expect(await start(address)).toMatchObject({
        status: 503,
        body: { code: 'mail_unavailable' },
      });
    }
  }
  const received = await startMailServer(port);
  expect((await start(email)).status).toBe(200);
  expect(received).toHaveLength(1);
});

test('a mail server that never greets is given up on', async () => {
  await startMailServer(port, { onConnect() {} });
  const sending = mailerAt(`smtp://127.0.0.1:${port}?greetingTimeout=200`).send(MAIL);
  await expect(sending).rejects.toThrow('could not be sent');
});

test('the address can carry a user and a password', async () => {
  const received = await startMailServer(port, {
    authOptional: false,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      done(null, { user: username === 'hr@school.test' && password === 'p/ss' }),
  });
  await mailerAt(`smtp://hr%40school.test:p%2Fss@127.0.0.1:${port}`).send(MAIL);
  expect(received).toHaveLength(1);
});

test('where TLS is required, a server without it is sent nothing', async () => {
  const received = await startMailServer(port);
  const sending = mailerAt(`smtp://127.0.0.1:${port}?requireTLS=true&ignoreTLS=false`).send(MAIL);
  await expect(sending).rejects.toThrow('could not be sent');
  expect(received).toEqual([]);
});
