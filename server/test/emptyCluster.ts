import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { PGlite } from '@electric-sql/pglite';

const IMAGE = 'node_modules/.cache/empty-cluster.tar';

/** Creating a cluster takes seconds, so every test server starts from an image of one. */
export default async function saveEmptyCluster() {
  if (!existsSync(IMAGE)) {
    const pglite = await PGlite.create();
    const image = await pglite.dumpDataDir('none');
    await pglite.close();
    await mkdir(dirname(IMAGE), { recursive: true });
    await writeFile(IMAGE, Buffer.from(await image.arrayBuffer()));
  }
}

export async function emptyCluster() {
  return new Blob([await readFile(IMAGE)]);
}
