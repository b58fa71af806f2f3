/** Whole minor units (cents, paise, fils). Only this module makes or combines them. */
export type Money = number & { readonly unit: 'minor' };

export interface Currency {
  code: string;
  /** Decimal places: 2 for INR, 0 for JPY, 3 for KWD. */
  digits: number;
}

export const ZERO = 0 as Money;

export function minorUnits(units: number): Money {
  if (!Number.isSafeInteger(units)) {
    throw new RangeError('An amount must be a whole number of minor units');
  }
  return (units === 0 ? 0 : units) as Money;
}

/** Reads "27000.00" or "-5". Null if the text is no decimal, or is finer than the currency. */
export function parseMoney(text: string, { digits }: Currency): Money | null {
  const [, whole, fraction = ''] = /^(-?\d+)(?:\.(\d*?)0*)?$/.exec(text) ?? [];
  if (whole === undefined || fraction.length > digits) {
    return null;
  }
  const units = Number(whole + fraction.padEnd(digits, '0'));
  return Number.isSafeInteger(units) ? minorUnits(units) : null;
}

/** The API's form of an amount: "27000.00". */
export function toDecimal(amount: Money, { digits }: Currency): string {
  const units = String(Math.abs(amount)).padStart(digits + 1, '0');
  const point = units.length - digits;
  return `${amount < 0 ? '-' : ''}${units.slice(0, point)}${digits ? '.' : ''}${units.slice(point)}`;
}

export function sum(amounts: readonly Money[]): Money {
  return minorUnits(amounts.reduce<number>((total, amount) => total + amount, 0));
}

export function subtract(amount: Money, taken: Money): Money {
  return minorUnits(amount - taken);
}

/** An exact quotient of minor units, rounded once, half away from zero. */
export function roundedQuotient(dividend: bigint, divisor: bigint): Money {
  const away = dividend < 0n === divisor < 0n ? divisor : -divisor;
  return minorUnits(Number((2n * dividend + away) / (2n * divisor)));
}

/** `amount × numerator ÷ denominator`, both whole numbers: count half days, not days. */
export function scale(amount: Money, numerator: number, denominator: number): Money {
  return roundedQuotient(BigInt(amount) * BigInt(numerator), BigInt(denominator));
}
