import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

const { values, positionals } = parseArgs({
  options: { rounds: { type: 'string', default: '50' } },
  allowPositionals: true,
});
const drills = positionals.length > 0 ? positionals : ['drills/faults'];
const { status } = spawnSync('npx', ['vitest', 'run', '-c', 'drills/vitest.config.ts', ...drills], {
  env: { ...process.env, KILL_ROUNDS: values.rounds },
  stdio: 'inherit',
});
process.exit(status ?? 1);
