import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';

const HERMES = resolve(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const folder = resolve('app/build');
mkdirSync(folder, { recursive: true });

for (const platform of ['android', 'ios']) {
  const bundle = `${folder}/${platform}.js`;
  const options = `--platform ${platform} --dev false --entry-file index.js`.split(' ');
  execFileSync('npx', ['react-native', 'bundle', ...options, '--bundle-output', bundle], {
    cwd: 'app',
    stdio: 'inherit',
  });
  execFileSync(HERMES, ['-O', '-w', '-emit-binary', '-out', `${folder}/${platform}.hbc`, bundle], {
    stdio: 'inherit',
  });
}
