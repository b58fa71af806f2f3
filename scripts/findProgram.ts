import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export function findProgram(name: string, alsoIn: readonly string[] = []): string | undefined {
  return [...(process.env.PATH ?? '').split(delimiter), ...alsoIn]
    .map(folder => join(folder, name))
    .find(path => existsSync(path));
}
