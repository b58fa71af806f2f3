import { roundedQuotient, type Money } from '../money';

/** A quantity that has not been rounded yet. Every line is rounded once, from one of these. */
export interface Exact {
  dividend: bigint;
  divisor: bigint;
}

const PERCENT_STEPS = 10_000;

export function ratio(dividend: number, divisor: number = 1): Exact {
  return { dividend: BigInt(dividend), divisor: BigInt(divisor) };
}

/** A percentage with up to four decimals. */
export function percent(value: number): Exact {
  return ratio(Math.round(value * PERCENT_STEPS), 100 * PERCENT_STEPS);
}

export function times(a: Exact, b: Exact): Exact {
  return { dividend: a.dividend * b.dividend, divisor: a.divisor * b.divisor };
}

export function plus(a: Exact, b: Exact): Exact {
  return {
    dividend: a.dividend * b.divisor + b.dividend * a.divisor,
    divisor: a.divisor * b.divisor,
  };
}

export function total(terms: readonly Exact[]): Exact {
  return terms.reduce(plus, ratio(0));
}

export function rounded({ dividend, divisor }: Exact): Money {
  return roundedQuotient(dividend, divisor);
}
