import type { RequestListener } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { API_PREFIX } from '@school-hr/core/contract/route';

export interface Fault {
  /** The start of a request line, such as `POST /people`. */
  on: string;
  delayMs?: number;
  status?: number;
  message?: string;
  /** How many requests it strikes; by default all. */
  times?: number;
}

/** The real app behind a wrapper that can delay a request or refuse it in the app's place. */
export function withFaults(app: RequestListener, faults: Fault[]): RequestListener {
  return async (request, response) => {
    const line = `${request.method} ${request.url?.replace(API_PREFIX, '')}`;
    const isApi = request.url?.startsWith(API_PREFIX);
    const fault = faults.find(({ on, times }) => isApi && line.startsWith(on) && times !== 0);
    if (fault) {
      fault.times &&= fault.times - 1;
      await sleep(fault.delayMs);
    }
    if (!fault?.status) {
      return app(request, response);
    }
    response.writeHead(fault.status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify({ code: 'stand_in', message: fault.message ?? 'Refused.' }));
  };
}
