import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { expect, test } from 'vitest';
import { apiClient } from '../../server/test/client';
import { ADMIN, installation, scratchPostgres } from '../../server/test/installation';

/** Holds a poll open, posts a notice, and expects the poll to answer with it before its time is up. */
async function expectToHear(listener, admin) {
  const { nextCursor } = await listener.get('/notifications?since=');
  const poll = listener.get(`/notifications?since=${nextCursor}&wait=60`);
  await sleep(500);
  const { id } = await admin.post('/notices', { title: 'Hello', body: 'Hello', audience: 'all' });
  expect(await Promise.race([poll, sleep(20_000)])).toMatchObject({ items: [{ refId: id }] });
}

test.each(['fast', 'immediate'] as const)(
  'PostgreSQL’s %s stop gives clear errors, and the server recovers unaided',
  async mode => {
    const postgres = await scratchPostgres();
    const site = installation({ DATABASE_URL: postgres.url });
    await site.init();
    const server = await site.start();
    const admin = await server.asAdmin();
    const branchId = await admin.addBranch();
    const teacher = await admin.hire(branchId);

    async function keepWriting() {
      for (;;) {
        await admin.enter(branchId);
      }
    }
    const interrupted = Promise.allSettled(Array.from({ length: 16 }, keepWriting));
    await sleep(300);
    postgres.stop(mode);
    const whileDown = [
      ...(await interrupted),
      ...(await Promise.allSettled([teacher.checkIn(), server.anonymous.get('/health')])),
    ];
    postgres.start();

    for (const { reason } of whileDown) {
      expect(reason.message).toMatch(/503.*The database is not answering/);
    }
    expect(await teacher.checkIn()).toMatchObject({ distanceM: 50 });
    await expectToHear(teacher, admin);
  },
);

test('two processes on one PostgreSQL share sign-ins, limits and notifications', async () => {
  const site = installation({ DATABASE_URL: (await scratchPostgres()).url });
  const [one, other] = await Promise.all([site.start(), site.start(), site.init()]);
  const admin = await one.asAdmin();
  const teacher = await admin.hire(await admin.addBranch());

  const { accessToken } = await other.anonymous.post('/auth/refresh', teacher.tokens);
  await expectToHear(
    apiClient(other.url, () => accessToken),
    admin,
  );
  await other.anonymous.post('/auth/sign-out', teacher.tokens);
  expect((await teacher.try.get('/me')).status).toBe(401);

  const statuses = [];
  for (let asked = 0; asked < 12; asked++) {
    statuses.push(
      (await [one, other][asked % 2].anonymous.try.post('/auth/start', { email: ADMIN })).status,
    );
  }
  expect(statuses).toEqual([...Array(10).fill(200), 429, 429]);
});

test('the database’s owner restores finalized payroll without being a superuser', async () => {
  const { url } = await scratchPostgres();
  const superuser = new pg.Pool({ connectionString: url });
  await superuser.query('create user school');
  await superuser.query('create database school owner school');
  await superuser.end();

  const site = installation({ DATABASE_URL: `postgres://school@${new URL(url).host}/school` });
  await site.run('restore', join(process.cwd(), 'server/test/releases/0.1.0.backup'));
  const server = await site.start();
  expect((await server.anonymous.get('/auth/options')).needsSetup).toBe(false);
  expect((await site.run('backup', 'while-running.backup')).stdout).toContain('Backed up');
});
