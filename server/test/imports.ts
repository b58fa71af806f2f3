import type { ApiClient } from './client';

/** Sends a file, or lines of text, to an import. Answers with the whole reply, whatever its status. */
export function sendFile(
  client: ApiClient,
  kind: string,
  file: Uint8Array | string[],
  options = {},
) {
  const query = Object.entries(options).map(([name, value]): [string, string] => [
    name,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  const bytes = Array.isArray(file) ? Buffer.from(file.join('\n')) : file;
  return client.try.post(`/imports/${kind}?${new URLSearchParams(query)}`, bytes);
}
