import { rm } from 'node:fs/promises';
import { build as bundle } from 'esbuild';
import { build as buildWebApp } from 'vite';
import manifest from '../package.json';

await rm('dist/server', { recursive: true, force: true });
await bundle({
  entryPoints: ['server/src/cli/main.ts'],
  outdir: 'dist/server',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(manifest.dependencies),
});
await buildWebApp({ root: 'app', logLevel: 'warn' });
