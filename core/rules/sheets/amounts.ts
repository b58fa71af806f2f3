export type DecimalMark = 'point' | 'comma';

/** A written number as a plain decimal, under each mark that it can be read with. */
export type AmountReadings = Partial<Record<DecimalMark, string>> & {
  /** What stood beside the digits: "Rs", "€", "days". */
  unit: string;
};

const UNIT = String.raw`[\p{L}\p{Sc}]{1,6}`;
const WRITTEN = new RegExp(
  String.raw`^(-?) ?(?:(${UNIT})(\.?) ?)?(-?)([.,]?\d[\d.,' ]*?) ?(?:\/[-=]|[.,]-)? ?(?:(${UNIT})\.?)?$`,
  'u',
);
// Groups are thousands, or lakhs and crores.
const FORMS: Record<DecimalMark, RegExp> = {
  point: /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{3})+|[1-9]\d?(?:[, ]\d{2})+[, ]\d{3})(?:\.(\d+))?$/,
  comma: /^(\d*|[1-9]\d{0,2}(?:[.' ]\d{3})+)(?:,(\d+))?$/,
};
const LONGEST_AMOUNT = 40;

function readWith(mark: DecimalMark, sign: string, digits: string): string | undefined {
  const [, whole, fraction] = FORMS[mark].exec(digits) ?? [];
  return whole === undefined
    ? undefined
    : `${sign}${whole.replace(/\D/g, '') || '0'}${fraction ? `.${fraction}` : ''}`;
}

/** "1.20E+05" may be a rounded 120,400, so only an exponent whose digits reach the units is read. */
function withoutExponent(text: string): string {
  const [, fraction = '', exponent] = /^\d(?:\.(\d+))?E\+?(\d\d?)$/i.exec(text) ?? [];
  return fraction.length >= Number(exponent) ? String(Number(text)) : text;
}

export function amountReadings(text: string): AmountReadings {
  const plain = withoutExponent(text).normalize('NFKC').replace(/’/g, "'").replace('−', '-');
  const parts = text.length <= LONGEST_AMOUNT ? WRITTEN.exec(plain) : null;
  if (!parts) {
    return { unit: '' };
  }
  const [, outerSign, before = '', dot, innerSign, written = '', after = ''] = parts;
  // The dot ends an abbreviation in "Rs.500", but starts the fraction in "$.50".
  const digits = dot && /\p{Sc}$/u.test(before) ? `.${written}` : written;
  const sign = outerSign || innerSign ? '-' : '';
  return {
    unit: before + after,
    point: readWith('point', sign, digits),
    comma: readWith('comma', sign, digits),
  };
}

/** The marks that some amount in a file can only be using for decimals. */
export function marksInUse(amounts: readonly AmountReadings[]): Set<DecimalMark> {
  const marks = new Set<DecimalMark>();
  for (const { point, comma } of amounts) {
    if (Boolean(point) !== Boolean(comma)) {
      marks.add(point ? 'point' : 'comma');
    }
  }
  return marks;
}

/**
 * Which mark to read an amount with, or null if the user must say. Only one mark before three
 * digits, as in "30,000" and "1.234", can go either way.
 */
export function markFor(
  { point, comma }: AmountReadings,
  inUse: ReadonlySet<DecimalMark>,
  decimalPlaces: number,
): DecimalMark | null {
  if (!point || !comma || point === comma) {
    return comma ? 'comma' : 'point';
  }
  const [asDecimals, asThousands, fraction] = point.includes('.')
    ? (['point', 'comma', point] as const)
    : (['comma', 'point', comma] as const);
  if (decimalPlaces < 3) {
    // Three decimals could only be a formula's unrounded result, which never ends in a zero.
    return inUse.has(asDecimals) && !fraction.endsWith('0') ? null : asThousands;
  }
  if (inUse.size === 1) {
    return inUse.has('point') ? 'point' : 'comma';
  }
  return inUse.size === 0 && asDecimals === 'point' ? 'point' : null;
}
