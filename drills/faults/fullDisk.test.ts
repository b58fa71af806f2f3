import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, type TestContext } from 'vitest';
import { installation, scratchFolder } from '../../server/test/installation';

/** A running school on a small disk of its own, which has just filled up. */
async function schoolOnFullDisk({ skip }: TestContext) {
  const disk = scratchFolder();
  const { status } = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=96m', 'tmpfs', disk]);
  skip(status !== 0, 'Mounting a small disk takes root on Linux');
  onTestFinished(() => {
    execFileSync('umount', [disk]);
  });
  const site = installation({ DATA_DIR: join(disk, 'data') });
  await site.init();
  const server = await site.start();
  const admin = await server.asAdmin();
  const branchId = await admin.addBranch();
  await admin.enter(branchId);

  const { bavail, bsize } = statfsSync(disk);
  writeFileSync(join(disk, 'filler'), Buffer.alloc(bavail * bsize));
  return { disk, site, server, admin, branchId, makeRoom: () => rmSync(join(disk, 'filler')) };
}

const headcount = async admin => (await admin.get('/people?limit=200')).items.length;

test('a full disk refuses the write, still answers reads, and takes writes again once there is room', async context => {
  const { site, server, admin, branchId, makeRoom } = await schoolOnFullDisk(context);
  let entered = 1;
  async function enterUntilRefused() {
    for (; ; entered++) {
      await admin.enter(branchId);
    }
  }
  await expect(enterUntilRefused()).rejects.toThrow(/507.*disk is full/);
  expect(await headcount(admin)).toBe(entered);

  makeRoom();
  await admin.enter(branchId);
  await server.stop('SIGKILL');
  expect(await headcount(await (await site.start()).asAdmin())).toBe(entered + 1);
});

test('when the engine itself finds no room, the program says so and nothing is lost', async context => {
  const { disk, site, server, makeRoom } = await schoolOnFullDisk(context);
  await server.stop('SIGKILL');
  const overflowTheLog = `
    import { openDatabase } from './server/src/db/database';
    import { openEmbedded } from './server/src/db/embedded';
    const database = openDatabase(await openEmbedded(process.env.DATA_DIR), console);
    await database.script("select pg_logical_emit_message(true, '', repeat('x', 20000000))");`;
  const { status, stderr } = spawnSync(process.execPath, ['--import=tsx', '--input-type=module'], {
    input: overflowTheLog,
    env: site.settings,
    encoding: 'utf8',
  });
  expect([status, stderr]).toEqual([1, expect.stringMatching(/^The .*disk.* full/)]);
  await expect(site.run('backup', join(disk, 'school.backup'))).rejects.toThrow(/full|No space/);
  expect(readdirSync(disk).sort()).toEqual(['data', 'filler']);

  makeRoom();
  expect(await headcount(await (await site.start()).asAdmin())).toBe(1);
});
