import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { contentsOf } from '../../test/contents';
import { emptyEngine } from '../../test/database';
import { emptyCluster } from '../../test/emptyCluster';
import { newSchool, server } from '../../test/harness';
import { scratchFolder } from '../../test/installation';
import { foundSchool } from '../../test/school';
import { startServer } from '../../test/server';
import { openDatabase, type Database } from '../db/database';
import { openInMemory } from '../db/embedded';
import { appliedMigrations, knownMigrations, migrate } from '../db/migrate';
import { sql } from '../db/sql';
import { makeUpSchool } from '../demo/school';
import { backUp, inSnapshot } from './backUp';
import { restore } from './restore';

const { log } = server.runtime;

async function emptyDatabase(engine = emptyEngine(log)) {
  const database = openDatabase(await engine, log);
  onTestFinished(database.close);
  return database;
}

async function backupOf(database: Database) {
  const file = join(scratchFolder(), 'school.backup');
  await inSnapshot(database, snapshot => backUp(snapshot, file));
  return file;
}

test('a backup taken under load is of one instant', async () => {
  const school = await newSchool();
  const hiring = Promise.all(Array.from({ length: 100 }, () => school.enter()));
  await school.admin.get('/people');
  const file = await backupOf(server.db);
  await hiring;

  const restored = await emptyDatabase();
  await restore(restored, file);
  const { employees, salaries, audit_log: trail } = (await contentsOf(restored)).tables;
  expect(salaries).toHaveLength(employees.length);
  expect(trail.filter(entry => entry.includes('employee.added'))).toHaveLength(employees.length);
});

test('a file that is cut short, altered, foreign or too new is refused, and nothing changes', async () => {
  await newSchool();
  const file = await backupOf(server.db);
  const whole = readFileSync(file);
  const edited = (from: RegExp, to: string) =>
    gzipSync(gunzipSync(whole).toString().replace(from, to));
  const target = await emptyDatabase();
  for (const [bytes, message = 'damaged'] of [
    [''],
    ['name,code\n'],
    [gzipSync('{"some":"other file"}\n')],
    [whole.subarray(0, whole.length / 2)],
    [whole.subarray(0, -1)],
    [edited(/.*"part":"end".*\n/, '')],
    [edited(/.*"table":"audit_log".*\n/, '')],
    [edited(/"table":"secrets"/, '"table":"secrets; select 1"')],
    [edited(/001-accounts/, '999-future'), 'newer than this program'],
  ]) {
    writeFileSync(file, bytes);
    await expect(restore(target, file)).rejects.toThrow(message);
    expect((await contentsOf(target)).tables).toEqual({});
  }
  await expect(restore(target, `${file}.missing`)).rejects.toThrow('cannot be read');
});

test('restore refuses a database with data, but takes one that was only started', async () => {
  await newSchool();
  const file = await backupOf(server.db);
  await expect(restore(server.db, file)).rejects.toThrow('already has data');

  const started = await startServer();
  onTestFinished(started.stop);
  await restore(started.db, file);
  expect(await contentsOf(started.db)).toEqual(await contentsOf(server.db));
});

test('a backup from an older release is restored and then migrated', async () => {
  const older = await emptyDatabase();
  await older.transaction(db => migrate(db, ['001-accounts.sql']));
  await older.script(`insert into institutions values (gen_random_uuid(), 'Old', 'UTC', 'INR', 2)`);
  const file = await backupOf(older);

  const restored = await emptyDatabase();
  await restore(restored, file);
  expect(await appliedMigrations(restored)).toEqual(await knownMigrations());
  expect(await restored.all(sql`select name from institutions`)).toEqual([{ name: 'Old' }]);
});

test('a database newer than the program is refused', async () => {
  const newer = await emptyDatabase();
  await newer.script(`create table migrations as select '999-future.sql' as name`);
  await expect(newer.transaction(migrate)).rejects.toThrow('newer than this program');
});

test('the server keeps a week of nightly backups, and no other file is touched', async () => {
  const BACKUP_DIR = scratchFolder();
  writeFileSync(join(BACKUP_DIR, 'before-upgrade.backup'), '');
  const site = await startServer({ BACKUP_DIR, BACKUPS_KEPT: '' });
  onTestFinished(site.stop);
  const school = await foundSchool(site);
  for (let day = 1; day <= 9; day++) {
    await school.advanceTo(`2027-02-0${day} 00:00`);
  }
  const week = [3, 4, 5, 6, 7, 8, 9].map(day => `nightly-2027-02-0${day}.backup`);
  expect(readdirSync(BACKUP_DIR)).toEqual(['before-upgrade.backup', ...week]);

  const restored = await emptyDatabase();
  await restore(restored, join(BACKUP_DIR, week[6]));
  expect(await contentsOf(restored)).toEqual(await contentsOf(site.db));
});

test('a whole school goes to the embedded database and back with every table equal', async () => {
  await (await newSchool()).enter({ name: 'கவிதா "K" O’Neil \\ \u2028 {a,b} 🙂' });
  await makeUpSchool(server.runtime, { employees: 40, months: 2, seed: 1 });
  const original = await contentsOf(server.db);

  const embedded = await emptyDatabase(openInMemory(await emptyCluster()));
  await restore(embedded, await backupOf(server.db));
  expect(await contentsOf(embedded)).toEqual(original);

  const back = await emptyDatabase();
  await restore(back, await backupOf(embedded));
  expect(await contentsOf(back)).toEqual(original);
}, 240_000);
