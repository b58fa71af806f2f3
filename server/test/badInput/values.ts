import fc from 'fast-check';
import type { Input } from '../access/answers';

const cursorOf = (...keys: string[]) => Buffer.from(keys.join('\0')).toString('base64url');
const NO_SUCH_ID = '00000000-0000-4000-8000-000000000000';

const WRONG_TYPES: unknown[] = [
  undefined,
  null,
  true,
  false,
  'text',
  [],
  [[]],
  [null],
  {},
  { toString: 1 },
];
const NUMBERS = [0, -1, 0.5, 1e-7, 2 ** 31, 2 ** 53, 1e308, -1e308, 'nan', 'Infinity', '1e999'];
const AMOUNTS = ['0', '-1', '0.0001', '99999999999.99', '9'.repeat(40), '1,000', '१२३'];
const TEXTS = ['', ' ', 'a\0b', 'a\ud800', '\udc00b', 'a\r\nb', '__proto__', 'constructor'];
const AWKWARD_TEXT = '=\'"\\%_{$1};--<b>\u202e😀İ';
const TIMES = [
  ...['2027-02-30', '2027-13-01', '0000-00-00', '0001-01-01', '9999-12-31', '+275760-09-13'],
  ...['1940-01-01', '2099-12-31', '1940-01', '2099-12', '2027-00', '00:00', '23:59', '24:00'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-02-30T25:61:61Z'],
];
const CURSORS = [
  ...['!!', '9'.repeat(15), '1-999999999999999', cursorOf('x'), cursorOf('x', 'y')],
  ...[cursorOf('x', 'y', 'z'), cursorOf('2027-02-30', NO_SUCH_ID), cursorOf('', '')],
];
const JSON_TEXTS = ['{', 'null', '[1]', '{"__proto__":1}', '{"constructor":"x"}', '{"code":249}'];

const SPOILED: unknown[] = [
  ...WRONG_TYPES,
  ...NUMBERS,
  ...AMOUNTS,
  ...TEXTS,
  ...TIMES,
  ...CURSORS,
  ...JSON_TEXTS,
  AWKWARD_TEXT,
  NO_SUCH_ID,
  ['2027-02-01', '2027-02-02'],
];

export const anyValue = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...SPOILED) },
  fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }),
);

/** One place in a request: a field, or something inside it. */
export interface Spot {
  path: string[];
  /** Its JSON Schema. */
  schema: Input;
  value: unknown;
}

/** Of a union, the member that describes the value. */
function narrow(schema: Input, value: any): Input {
  const members: Input[] | undefined = schema.anyOf ?? schema.oneOf;
  const chosen = members?.find(member => member.properties?.type?.const === value?.type);
  return chosen ?? members?.[0] ?? schema;
}

export function spotsIn(properties: Input, input: Input, above: string[] = []): Spot[] {
  return Object.entries(properties).flatMap(([key, declared]) => {
    const [path, value] = [[...above, key], input[key]];
    const schema = narrow(declared, value);
    const inside = schema.items ? { 0: schema.items } : schema.properties;
    return [{ path, schema, value }, ...(inside && value ? spotsIn(inside, value, path) : [])];
  });
}

export function withValue(input: Input, [key, ...rest]: string[], value: unknown): Input {
  const inner = rest.length > 0 ? withValue(input[key!], rest, value) : value;
  return Object.assign(Array.isArray(input) ? [...input] : { ...input }, { [key!]: inner });
}

/** The values worth sending for a spot: at its limits, and the spoiled ones that could get past. */
export function edgesOf({ path, schema, value }: Spot): unknown[] {
  const { minimum, maximum, maxLength, maxItems, pattern } = schema;
  // Free text takes a date or a number as it takes any other word.
  const isFreeText = maxLength && !path.includes('cursor') && new RegExp(pattern).test('a b');
  return [
    ...(isFreeText ? [...WRONG_TYPES, ...TEXTS.slice(0, -1), AWKWARD_TEXT] : SPOILED),
    ...[minimum, maximum].filter(limit => limit !== undefined),
    ...(schema.enum ?? []),
    ...(maxLength ? ['ﷺ'.repeat(maxLength)] : []),
    ...(maxItems && Array.isArray(value) ? [Array(maxItems).fill(value[0])] : []),
  ];
}

/** A value of the spot's own type that is far beyond any limit, yet fits in a request's body. */
export function oversized({ schema, value }: Spot): unknown {
  const sizes: Input = {
    string: '1'.repeat(500_000),
    number: 1e300,
    integer: 2 ** 52,
    array: Array(10_000).fill(Array.isArray(value) ? value[0] : 'a'),
  };
  return sizes[schema.type];
}
