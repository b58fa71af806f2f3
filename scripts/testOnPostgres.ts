import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres';

const postgres = await startPostgres();
const { status } = spawnSync('npx', ['vitest', 'run', ...process.argv.slice(2)], {
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  stdio: 'inherit',
});
postgres.remove();
process.exit(status ?? 1);
