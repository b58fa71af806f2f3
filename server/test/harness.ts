import { afterAll } from 'vitest';
import { foundSchool } from './school';
import { startServer } from './server';

export { CAMPUS, readingAt, uniqueEmail } from './school';

/** One server for each test file. Tests keep apart by each founding a school of its own. */
export const server = await startServer();
afterAll(server.stop);

export const newSchool = (options?: Parameters<typeof foundSchool>[1]) =>
  foundSchool(server, options);
