import { hash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { sep } from 'node:path';
import { build as bundle } from 'esbuild';
import { build as buildWebApp } from 'vite';
import manifest from '../package.json';

rmSync('dist/server', { recursive: true, force: true });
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

const appFiles = readdirSync('dist/web', { recursive: true, encoding: 'utf8' })
  .filter(file => /\.(html|js|css|ttf|svg)$/.test(file))
  .map(file => ({
    url: `/${file.replaceAll(sep, '/')}`,
    // A file under assets has its hash in its name.
    revision: file.startsWith('assets') ? null : hash('sha1', readFileSync(`dist/web/${file}`)),
  }));
await bundle({
  entryPoints: ['app/web/serviceWorker.ts'],
  outdir: 'dist/web',
  bundle: true,
  minify: true,
  define: { APP_FILES: JSON.stringify(appFiles) },
});
