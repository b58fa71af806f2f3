import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished, vi } from 'vitest';
import { startPostgres } from '../../scripts/postgres';
import { startProcess, type ServerProcess } from '../../scripts/serverProcess';
import { apiClient } from './client';
import { CAMPUS, readingAt, uniqueEmail } from './school';

export const ADMIN = 'admin@school.test';

/** A folder that lasts until the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'school-hr-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** A PostgreSQL that lasts until the test ends. */
export async function scratchPostgres() {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  return postgres;
}

/** Uses a running server as people do, reading the sign-in codes that it prints. */
function usersOf(server: ServerProcess) {
  const anonymous = apiClient(server.url);
  const printed = (pattern: RegExp, from = 0) =>
    vi.waitUntil(() => pattern.exec(server.output().slice(from))?.[1], {
      interval: 2,
      timeout: 10_000,
    });

  async function signIn(email: string) {
    const from = server.output().length;
    const { challengeId } = await anonymous.post('/auth/start', { email });
    const code = await printed(new RegExp(`${email}: (\\d{6})`), from);
    const tokens = await anonymous.post('/auth/verify', { challengeId, code });
    return { ...apiClient(server.url, () => tokens.accessToken), tokens };
  }

  async function asAdmin() {
    const admin = await signIn(ADMIN);
    const enter = (branchId: string, fields = {}) =>
      admin.post('/people', {
        name: 'Kavitha Raman',
        code: randomUUID().slice(0, 13),
        role: 'teacher',
        department: 'Science',
        designation: 'Teacher',
        branchId,
        joinDate: '2020-01-01',
        grossMonthly: '30000',
        ...fields,
      });
    async function hire(branchId: string) {
      const person = await enter(branchId, { email: uniqueEmail() });
      const client = await signIn(person.email);
      return {
        ...person,
        ...client,
        checkIn: () => client.post('/attendance/check-in', readingAt(50)),
      };
    }
    const addBranch = async (name = 'Main Campus') =>
      (await admin.post('/branches', { name, ...CAMPUS })).id;
    return { ...admin, addBranch, enter, hire };
  }

  return { ...server, anonymous, printed, asAdmin };
}

/** The built program with settings of its own, as an operator runs it. It ends with the test. */
export function installation(given: NodeJS.ProcessEnv = {}, program = resolve('bin/school-hr.js')) {
  const folder = scratchFolder();
  const settings = { DATA_DIR: join(folder, 'data'), ...given };
  const run = (...args: string[]) =>
    promisify(execFile)(process.execPath, [program, ...args], { env: settings, cwd: folder });
  return {
    folder,
    settings,
    run,
    init: (email = ADMIN, timezone = 'Asia/Kolkata') =>
      run(
        'init',
        '--name=Hillside',
        '--currency=INR',
        '--admin-name=Asha',
        `--timezone=${timezone}`,
        `--admin-email=${email}`,
      ),
    async start(command = ['serve']) {
      const server = await startProcess(settings, [program, ...command], folder);
      onTestFinished(async () => {
        await server.stop('SIGKILL');
      });
      return usersOf(server);
    },
  };
}
