import type * as z from 'zod';
import { Refusal } from '../errors';

/** The checked input, or a 422 with the first complaint about each field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  given: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(given);
  if (parsed.success) {
    return parsed.data;
  }
  const fields: Record<string, string> = {};
  for (const issue of parsed.error.issues.slice(0, 50)) {
    fields[issue.path.join('.')] ??= issue.message;
  }
  const summary = Object.entries(fields)
    .slice(0, 3)
    .map(([field, message]) => (field ? `${field}: ${message}` : message));
  throw new Refusal(422, 'invalid', summary.join('; '), fields);
}
