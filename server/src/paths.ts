import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// Found through the package's own name, which works from the source and from the bundle.
const packageRoot = dirname(createRequire(import.meta.url).resolve('school-hr/package.json'));

export const MIGRATIONS_DIR = join(packageRoot, 'server', 'migrations');
export const WEB_APP_DIR = join(packageRoot, 'dist', 'web');
