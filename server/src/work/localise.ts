import type { ClockTime } from '@school-hr/core/rules/dates';
import { plural } from '@school-hr/core/rules/format';
import { parseMoney, toDecimal, type Money } from '@school-hr/core/rules/money';
import { wallClock } from '@school-hr/core/rules/zone';
import { invalid } from '../errors';
import type { Work } from './work';

/** An input amount in the institution's currency. One that is too fine is refused, never rounded. */
export function readAmount(
  { institution: { currency } }: Work,
  field: string,
  text: string,
): Money {
  const amount = parseMoney(text, currency);
  if (amount === null) {
    throw invalid(
      field,
      `${currency.code} amounts have ${plural(currency.digits, 'decimal place')}.`,
    );
  }
  return amount;
}

export function showAmount(work: Work, amount: Money): string {
  return toDecimal(amount, work.institution.currency);
}

export function showTime(work: Work, instant: string | null): ClockTime | null {
  return instant && wallClock(instant, work.institution.timezone).time;
}
