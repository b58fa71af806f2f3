import { API_PREFIX } from '@school-hr/core/contract/route';

export interface Reply {
  status: number;
  /** Parsed JSON, or a Buffer for a file. */
  body: any;
  headers: Headers;
}

function verbs<T>(send: (method: string, path: string, body?: unknown) => Promise<T>) {
  return {
    get: (path: string) => send('GET', path),
    post: (path: string, body: unknown = {}) => send('POST', path, body),
    put: (path: string, body: unknown) => send('PUT', path, body),
    patch: (path: string, body: unknown) => send('PATCH', path, body),
    delete: (path: string) => send('DELETE', path),
  };
}

/**
 * `client.get(path)` answers with the body and throws on a refusal. `client.try.get(path)` answers
 * with the whole reply, whatever its status. A Buffer is sent as it is, anything else as JSON.
 */
export function apiClient(origin: string, token?: () => Promise<string> | string) {
  async function send(method: string, path: string, body?: unknown): Promise<Reply> {
    const isFile = body instanceof Uint8Array;
    const response = await fetch(origin + API_PREFIX + path, {
      method,
      headers: {
        'Content-Type': isFile ? 'application/octet-stream' : 'application/json',
        ...(token && { Authorization: `Bearer ${await token()}` }),
      },
      body: isFile ? new Uint8Array(body) : JSON.stringify(body),
    });
    const { status, headers } = response;
    const isJson = headers.get('Content-Type')?.includes('json');
    return {
      status,
      headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  async function succeed(method: string, path: string, body?: unknown) {
    const reply = await send(method, path, body);
    if (reply.status >= 400) {
      throw new Error(`${method} ${path} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
    }
    return reply.body;
  }

  return { ...verbs(succeed), try: verbs(send), send };
}

export type ApiClient = ReturnType<typeof apiClient>;
