import type * as z from 'zod';
import type { Action } from './actions';

export const API_PREFIX = '/api/v1';

/** One HTTP route. The server's checks, the app's types and OpenAPI all come from it. */
export interface Route<
  Input extends z.ZodObject = z.ZodObject,
  Output extends z.ZodType = z.ZodType,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** `open` needs no sign-in. */
  action: Action | 'open';
  /** Path parameters and the query or JSON body, as one object. */
  input: Input;
  output: Output;
  /** The body is a file's bytes, so the input travels in the query. */
  upload?: true;
}

export function route<Input extends z.ZodObject, Output extends z.ZodType>(
  definition: Route<Input, Output>,
): Route<Input, Output> {
  return definition;
}

export function inputIsInQuery({ method, upload }: Route): boolean {
  return method === 'GET' || method === 'DELETE' || upload === true;
}

/** What a client sends. */
export type RequestOf<R extends Route> = z.input<R['input']>;
/** The same once checked, with defaults filled in. */
export type InputOf<R extends Route> = z.output<R['input']>;
export type ReplyOf<R extends Route> = z.output<R['output']>;

/** Parts an input into the route's path and the fields that are left for the query or the body. */
export function fillPath(
  { path: pattern }: Route,
  input: object,
): { path: string; fields: Record<string, unknown> } {
  const fields: Record<string, unknown> = { ...input };
  const path = pattern.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(fields[name]);
    delete fields[name];
    return encodeURIComponent(value);
  });
  return { path, fields };
}
