import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { OperatorError } from './errors';
import { createApp } from './http/app';
import { startScheduler, type Scheduler } from './jobs/scheduler';
import type { Runtime } from './runtime';

const STOP_GRACE_MS = 5000;
// Longer than proxies keep an idle connection, so that none is closed just as it is reused.
const KEEP_ALIVE_MS = 130_000;

export interface Serving {
  scheduler: Scheduler;
  /** Lets requests in flight finish, then closes the database. */
  stop(): Promise<void>;
}

/** Catches up on the daily jobs, and only then listens. */
export async function serve(
  runtime: Runtime,
  makeServer: (app: RequestListener) => Server = createServer,
): Promise<Serving> {
  const { HOST, PORT, PUBLIC_URL } = runtime.settings;
  const scheduler = startScheduler(runtime);
  await scheduler.catchUp();

  const server = makeServer(createApp(runtime));
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  async function stop(): Promise<void> {
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), STOP_GRACE_MS);
    const closed = new Promise(resolve => server.close(resolve));
    runtime.stopping.abort();
    await Promise.all([closed, scheduler.stop()]);
    clearInterval(sweep);
    clearTimeout(deadline);
    await runtime.database.close();
  }

  try {
    await once(server.listen({ port: PORT, host: HOST, backlog: 4096 }), 'listening');
  } catch (error) {
    await stop();
    throw new OperatorError(`Cannot listen. Set another PORT or HOST. ${(error as Error).message}`);
  }
  if (!PUBLIC_URL) {
    runtime.publicUrl = `http://localhost:${(server.address() as AddressInfo).port}`;
  }
  return { scheduler, stop };
}
