import type { IsoDate } from '../dates';
import { formatMoney, MONTH_NAMES } from '../format';
import { toDecimal, type Currency, type Money } from '../money';

/** An amount inside a working: "30,000" or "1,304.35". */
export function figure(amount: Money, currency: Currency): string {
  return formatMoney(toDecimal(amount, currency), currency.code).replace(/[^\d,.−]|\.0+$/g, '');
}

/** "a, b and c" */
export function listed(items: readonly (string | number)[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join();
}

export const dayNumber = (date: IsoDate): number => Number(date.slice(8));

const monthNameOf = (date: IsoDate = ''): string => MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';

/** Dates of one month: "9 and 10 February". */
export function listedDates(dates: readonly IsoDate[]): string {
  return `${listed(dates.map(dayNumber))} ${monthNameOf(dates[0])}`;
}

/** A range within one month: "15 to 28 February". */
export function spanOfDates(start: IsoDate, end: IsoDate): string {
  return `${start === end ? '' : `${dayNumber(start)} to `}${listedDates([end])}`;
}
