import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { ADMIN, installation, scratchFolder } from '../../test/installation';

const modeOf = (path: string) => statSync(path).mode.toString(8).slice(-3);

describe('the built program, on the embedded database', { timeout: 240_000 }, () => {
  test('sets up from its one-time link, stops on SIGTERM, and keeps what it was told', async () => {
    const site = installation();
    const first = await site.start();
    const setup = {
      key: await first.printed(/setup#(\S+)/),
      name: 'Hillside',
      timezone: 'Asia/Kolkata',
      currency: 'INR',
      adminName: 'Asha',
      adminEmail: ADMIN,
    };
    await first.anonymous.post('/auth/setup', setup);
    expect((await first.anonymous.try.post('/auth/setup', setup)).status).toBe(403);
    expect((await first.anonymous.try.post('/auth/demo', { email: ADMIN })).status).toBe(404);

    const admin = await first.asAdmin();
    const heldPoll = admin.get('/notifications?since=0&wait=25');
    await admin.addBranch();
    expect(await first.stop('SIGTERM')).toBe(0);
    expect((await heldPoll).items).toEqual([]);

    const second = await site.start();
    expect((await (await second.asAdmin()).get('/branches')).items).toHaveLength(1);
    expect(second.output()).not.toContain('setup#');
    expect(modeOf(site.settings.DATA_DIR)).toBe('700');
    expect(readdirSync(join(site.settings.DATA_DIR, 'backups'))[0]).toMatch(/^nightly-.*\.backup$/);
  });

  test('adds institutions, backs up and restores, but not beside a running server', async () => {
    const site = installation();
    const file = join(site.folder, 'school.backup');
    await expect(site.run('backup', file)).rejects.toThrow('no School HR database');
    await site.init();
    await expect(site.init()).rejects.toThrow(`${ADMIN} is already in use`);
    await expect(site.init('b@school.test', 'Mars/Olympus')).rejects.toThrow('Enter a time zone');

    const server = await site.start();
    await expect(site.init('b@school.test')).rejects.toThrow('Stop the server first');
    await expect(site.run('backup', file)).rejects.toThrow('Stop the server first');
    await expect(site.run('restore', file)).rejects.toThrow('Stop the server first');
    await server.stop('SIGKILL');

    await expect(site.run('backup', site.folder)).rejects.toThrow('not an ordinary file');
    await site.run('backup', file);
    expect(modeOf(file)).toBe('600');
    const replacement = installation();
    await replacement.run('restore', file);
    const admin = await (await replacement.start()).asAdmin();
    expect((await admin.get('/me')).institution.name).toBe('Hillside');
  });

  test.each([
    { HOST: '0.0.0.0' },
    { PUBLIC_URL: 'https://hr.school.test' },
    { TRUSTED_PROXIES: 'loopback' },
  ])('will not serve without mail when given %o', async settings => {
    await expect(installation(settings).start()).rejects.toThrow('Set SMTP_URL');
  });

  test('names a setting that is not valid', async () => {
    await expect(installation({ TRUSTED_PROXIES: 'true' }).start()).rejects.toThrow(
      'TRUSTED_PROXIES',
    );
  });

  test('runs the demo apart from real data, and leaves nothing behind', async () => {
    const TMPDIR = scratchFolder();
    const site = installation({ TMPDIR });
    const demo = await site.start(['demo']);
    const [account] = (await demo.anonymous.get('/auth/options')).demoAccounts;
    expect(await demo.anonymous.post('/auth/demo', account)).toHaveProperty('accessToken');
    expect(await demo.stop('SIGINT')).toBe(0);
    expect(existsSync(site.settings.DATA_DIR)).toBe(false);
    expect(readdirSync(TMPDIR)).toEqual([]);
  });
});
