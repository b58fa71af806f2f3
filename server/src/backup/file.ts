import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import * as z from 'zod';
import { syncPath } from '../db/syncPath';
import { OperatorError } from '../errors';

// A backup is gzipped lines of JSON: a start, any number of batches of rows, and an end.
// Every later release must read this shape.
const part = z.discriminatedUnion('part', [
  z.object({ part: z.literal('school-hr backup'), migrations: z.array(z.string()) }),
  z.object({
    part: z.literal('rows'),
    table: z.string(),
    columns: z.array(z.string()),
    /** Each value in PostgreSQL's text form, which loses nothing. */
    rows: z.array(z.array(z.string().nullable())),
  }),
  z.object({
    part: z.literal('end'),
    rowCount: z.number(),
    sequences: z.array(z.object({ name: z.string(), value: z.string() })),
  }),
]);

export type Part = z.infer<typeof part>;

/** Writes aside and then renames, so that `file` is always a whole backup. Only its owner can read it. */
export async function writeParts(file: string, parts: AsyncIterable<Part>): Promise<void> {
  const unfinished = `${file}.unfinished`;
  async function* lines(): AsyncGenerator<string> {
    for await (const each of parts) {
      yield `${JSON.stringify(each)}\n`;
    }
  }
  try {
    await rm(unfinished, { force: true });
    const output = createWriteStream(unfinished, { flags: 'wx', mode: 0o600, flush: true });
    await pipeline(lines, createGzip({ level: 3 }), output);
    await rename(unfinished, file);
    syncPath(dirname(file));
  } catch (error) {
    await rm(unfinished, { force: true });
    throw new OperatorError(`The backup was not written. ${(error as Error).message}`);
  }
}

export function damagedBackup(file: string): OperatorError {
  return new OperatorError(
    `${file} is damaged, cut short or not a School HR backup. Nothing was changed.`,
  );
}

export async function* readParts(file: string): AsyncGenerator<Part, undefined> {
  const text = createGunzip().setEncoding('utf8');
  const input = createReadStream(file).on('error', error =>
    text.destroy(new OperatorError(`The backup cannot be read. ${error.message}`)),
  );
  try {
    // Not readline, which also breaks at U+2028 and reads ahead without limit.
    let unfinished = '';
    for await (const chunk of input.pipe(text) as AsyncIterable<string>) {
      const lines = chunk.split('\n');
      lines[0] = unfinished + lines[0];
      unfinished = lines.pop() ?? '';
      yield* lines.map(line => part.parse(JSON.parse(line)));
    }
  } catch (error) {
    throw error instanceof OperatorError ? error : damagedBackup(file);
  } finally {
    input.destroy();
  }
}
