import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findProgram } from './findProgram';
import { freePort } from './freePort';

const DEBIAN_HOME = '/usr/lib/postgresql';
const NOBODY = 65534;

export interface ThrowawayPostgres {
  url: string;
  /** The folder that holds its data. */
  cluster: string;
  start(): void;
  /** `immediate` is a crash: the next start has to replay the log. */
  stop(mode?: 'fast' | 'immediate'): void;
  remove(): void;
}

export function findPostgres(): string | undefined {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  return findProgram(
    'pg_ctl',
    versions.map(version => join(DEBIAN_HOME, version, 'bin')),
  );
}

/** A PostgreSQL of our own on loopback, in a temporary folder, with its default settings. */
export async function startPostgres(): Promise<ThrowawayPostgres> {
  const program = findPostgres();
  if (!program) {
    throw new Error('PostgreSQL is not installed: pg_ctl is not on the PATH.');
  }
  const folder = mkdtempSync(join(tmpdir(), 'school-hr-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (owner) {
    chownSync(folder, owner.uid, owner.gid);
  }
  const control = (...args: string[]): void => {
    execFileSync(program, ['-s', '-D', 'cluster', ...args], { ...owner, cwd: folder });
  };
  const port = await freePort();
  const start = (): void => control('start', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ""`);
  const stop: ThrowawayPostgres['stop'] = (mode = 'fast') => control('stop', '-m', mode);

  control('init', '-o', '-U postgres -A trust -E UTF8 --locale=C.UTF-8 --no-sync');
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    cluster: join(folder, 'cluster'),
    start,
    stop,
    remove() {
      stop();
      rmSync(folder, { recursive: true });
    },
  };
}
