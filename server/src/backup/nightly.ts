import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { wallClock } from '@school-hr/core/rules/zone';
import { lock, sql } from '../db/sql';
import type { Runtime } from '../runtime';
import type { Settings } from '../settings';
import { backUp, inSnapshot } from './backUp';

const NIGHTLY = /^nightly-\d{4}-\d\d-\d\d\.backup(\.unfinished)?$/;

/** PostgreSQL usually has backups of its own, so there they are made only on request. */
function folderFor({ BACKUP_DIR, DATABASE_URL, DATA_DIR }: Settings): string | undefined {
  return BACKUP_DIR ?? (DATABASE_URL ? undefined : join(DATA_DIR, 'backups'));
}

async function removeOldest(folder: string, keep: number): Promise<void> {
  const ours = (await readdir(folder)).filter(name => NIGHTLY.test(name)).sort();
  const kept = ours.filter(name => name.endsWith('.backup')).slice(-keep);
  for (const name of ours.filter(candidate => !kept.includes(candidate))) {
    await rm(join(folder, name));
  }
}

/** Makes today's backup unless it is there, and only then lets the oldest go. */
export async function keepNightlyBackup({ settings, database, clock }: Runtime): Promise<void> {
  const folder = folderFor(settings);
  if (!folder || settings.BACKUPS_KEPT === 0) {
    return;
  }
  await inSnapshot(database, async db => {
    await lock(db, 'nightly backup');
    const school = await db.first<{ timezone: string }>(
      sql`select timezone from institutions order by timezone limit 1`,
    );
    const file =
      school && join(folder, `nightly-${wallClock(clock(), school.timezone).date}.backup`);
    if (file && !existsSync(file)) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await backUp(db, file);
      await removeOldest(folder, settings.BACKUPS_KEPT);
    }
  });
}
