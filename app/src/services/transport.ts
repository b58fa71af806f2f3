import axios, { type AxiosResponse } from 'axios';
import { download, problem } from '@school-hr/core/contract/fields';
import { API_PREFIX, fillPath, inputIsInQuery, type Route } from '@school-hr/core/contract/route';
import { OWN_SERVER } from '../platform/device';
import { store } from '../store';
import { Failure, noConnection } from './failure';

export interface Sending {
  /** The body of an upload route. */
  file?: Blob;
  signal?: AbortSignal;
  timeout?: number;
  serverUrl?: string;
  accessToken?: string;
}

const client = axios.create({ timeout: 30_000, validateStatus: null });

export function serverAddress(): string | null {
  return OWN_SERVER ?? store.getState().preferences.serverUrl;
}

/** One request. Any answer that is not our server's, such as a Wi-Fi login page, is "No connection". */
export async function send(
  route: Route,
  input: object,
  sending: Sending = {},
): Promise<AxiosResponse> {
  const { file, signal, timeout, accessToken, serverUrl = serverAddress() } = sending;
  const { path, fields } = fillPath(route, input);
  const wantsFile = route.output === download;

  const response = await client
    .request({
      method: route.method,
      url: serverUrl + API_PREFIX + path,
      params: inputIsInQuery(route) ? fields : undefined,
      data: inputIsInQuery(route) ? file : fields,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(file && { 'Content-Type': 'application/octet-stream' }),
      },
      responseType: wantsFile ? 'blob' : 'json',
      signal,
      timeout,
    })
    .catch(() => Promise.reject(noConnection()));

  const { status, headers, data } = response;
  const isJson = String(headers['content-type']).includes('json');
  if (status < 300 && (wantsFile ? headers['content-disposition'] : isJson)) {
    return response;
  }
  const refusal = problem.safeParse(wantsFile && isJson ? await new Response(data).json() : data);
  throw refusal.success ? new Failure(status, refusal.data) : noConnection();
}
