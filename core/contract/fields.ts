import * as z from 'zod';

// Each input's rules and messages stand once here, for the form and the server alike.

const TYPE_NAMES: Record<string, string> = {
  string: 'one piece of text',
  number: 'a number',
  boolean: 'true or false',
  array: 'a list',
};

/** For a rule with no message of its own, in place of Zod's, which are written for programmers. */
function plainMessage(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'invalid_value':
      return `Choose one of ${issue.values.join(', ')}`;
    case 'too_small':
      return `Give at least ${issue.minimum}`;
    case 'too_big':
      return `Use at most ${issue.maximum}${issue.origin === 'string' ? ' characters' : ''}`;
    case 'invalid_type':
      return issue.input === undefined
        ? 'Required'
        : `Give ${TYPE_NAMES[issue.expected] ?? 'a set of fields'}`;
    case 'invalid_format':
      return issue.format === 'url' ? 'Enter a whole URL' : 'That is not in the right form';
    default:
      return 'That value cannot be used here';
  }
}
z.config({ customError: plainMessage });

/** A NUL, or half of a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const id = z.guid('Choose one').toLowerCase();

/** Free text that may be empty and may span lines. */
export function prose(maxLength: number = 2000): z.ZodString {
  return z
    .string('Required')
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine(value => !UNSTORABLE.test(value), 'Contains a character that cannot be stored');
}

/** One required line. */
export function line(maxLength: number = 120): z.ZodString {
  return prose(maxLength)
    .min(1, 'Required')
    .regex(/^[^\r\n]*$/, 'Use one line');
}

export const reason = prose(1000).min(1, 'Give a reason');

export const email = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters')
  .pipe(z.email('Enter an e-mail address like name@school.edu'));

const inLivingMemory = (value: string): boolean => value >= '1940' && value < '2100';
const YEAR_LIMITS = 'Use a year from 1940 to 2099';

export const date = z.iso.date('Enter a date').refine(inLivingMemory, YEAR_LIMITS);

export const month = z
  .string('Choose a month')
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Enter a month like 2027-02')
  .refine(inLivingMemory, YEAR_LIMITS);

export const clockTime = z
  .string('Enter a time')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time like 09:00');

export const amount = z
  .string('Enter an amount, as text like "30000.50"')
  .trim()
  .regex(/^\d{1,11}(\.\d{1,4})?$/, 'Enter an amount like 30000 or 30000.50');

export function numberBetween(min: number, max: number): z.ZodNumber {
  const message = `Enter a number from ${min} to ${max}`;
  return z.number(message).min(min, message).max(max, message);
}

export function wholeNumber(min: number, max: number): z.ZodNumber {
  return numberBetween(min, max).int('Enter a whole number');
}

export const point = { lat: numberBetween(-90, 90), lng: numberBetween(-180, 180) };

export const share = z.literal([0, 0.5, 1]);
export const week = z
  .array(share)
  .length(7, 'Give seven days, Monday first')
  .refine(days => days.some(Boolean), 'Choose at least one working day');

/** A boolean in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()], 'Give true or false');

export const nothing = z.object({});
export const byId = z.object({ id });

export const paging = {
  limit: z.coerce.number<number>().pipe(wholeNumber(1, 200)).default(50),
  cursor: z.string().max(1000).optional(),
};

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** The output of a route that answers with a file instead of JSON. */
export const download = z.object({
  fileName: z.string(),
  contentType: z.string(),
  body: z.custom<Uint8Array | string>(),
});
export type Download = z.infer<typeof download>;

export const problem = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type Problem = z.infer<typeof problem>;
