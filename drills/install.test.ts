import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { installation, scratchFolder } from '../server/test/installation';

// Vitest sets NODE_ENV, which would make the web app's build a development one.
const npm = (cwd: string, ...args: string[]) =>
  promisify(execFile)('npm', args, { cwd, env: { ...process.env, NODE_ENV: undefined } });

async function packTarball() {
  const folder = scratchFolder();
  await npm('.', 'pack', '--pack-destination', folder);
  return join(folder, readdirSync(folder)[0]);
}

test.each([
  ['the packed tarball', packTarball],
  ['a git URL of the last commit', async () => `git+${pathToFileURL('.')}`],
])('installed from %s, it serves the web app and takes a check-in', async (_, source) => {
  const folder = scratchFolder();
  await npm(
    folder,
    'install',
    '--prefix',
    folder,
    '--no-audit',
    '--prefer-offline',
    await source(),
  );
  const packages = readdirSync(join(folder, 'node_modules'));
  expect(packages.filter(name => /react|metro|hermes|babel|vite|esbuild/.test(name))).toEqual([]);

  const site = installation({}, join(folder, 'node_modules/.bin/school-hr'));
  await site.init();
  const server = await site.start();
  const [script] = /\/assets\/[^"]+\.js/.exec(await (await fetch(`${server.url}/people`)).text());
  expect((await fetch(server.url + script)).headers.get('Content-Type')).toContain('javascript');
  const admin = await server.asAdmin();
  const teacher = await admin.hire(await admin.addBranch());
  expect(await teacher.checkIn()).toMatchObject({ distanceM: 50 });
});

test('the lock file names no registry', () => {
  expect(readFileSync('package-lock.json', 'utf8')).not.toMatch(/"resolved": "\w+:/);
});
