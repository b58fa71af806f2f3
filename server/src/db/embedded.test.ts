import fs from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { scratchFolder } from '../../test/installation';
import { createLog } from '../log';
import { openDatabase } from './database';
import { openEmbedded } from './embedded';
import { sql } from './sql';

test('the embedded database syncs every commit, and its maintenance vacuums and checkpoints', async () => {
  const database = openDatabase(await openEmbedded(scratchFolder()), createLog('error'));
  onTestFinished(database.close);
  await database.script('create table marks (mark int)');
  const sync = vi.spyOn(fs, 'fdatasyncSync');
  for (let mark = 0; mark < 10; mark++) {
    sync.mockClear();
    await database.run(sql`insert into marks values (${mark})`);
    expect(sync).toHaveBeenCalled();
  }

  const state = sql`select pg_relation_size('marks') as bytes, redo_lsn from pg_control_checkpoint()`;
  await database.run(sql`delete from marks`);
  const before = await database.one(state);
  vi.spyOn(fs, 'statfsSync').mockReturnValueOnce({ bavail: 10, bsize: 4096 });
  await expect(database.maintain()).rejects.toThrow('nearly full');
  expect(await database.one(state)).toEqual(before);

  await database.maintain();
  const after = await database.one(state);
  expect(after.bytes).toBe(0);
  expect(after.redoLsn).not.toBe(before.redoLsn);
}, 120_000);
