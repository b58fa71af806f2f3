import manifest from '../package.json';
import { backUp, inSnapshot } from '../server/src/backup/backUp';
import { boot } from '../server/src/boot';
import { openInMemory } from '../server/src/db/embedded';
import { makeUpSchool } from '../server/src/demo/school';
import { readSettings } from '../server/src/settings';

const file = `server/test/releases/${manifest.version}.backup`;
const runtime = await boot(readSettings({}), {
  engine: await openInMemory(),
  clock: () => new Date('2027-01-05T05:00:00Z'),
});
await makeUpSchool(runtime, { employees: 12, months: 2, seed: 1 });
// The file is public, so each server that restores it must make a sign-in key of its own.
await runtime.database.script('delete from secrets');
await inSnapshot(runtime.database, snapshot => backUp(snapshot, file));
await runtime.database.close();
console.log(`Wrote ${file}`);
