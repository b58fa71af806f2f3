import { weekdayOf, type IsoDate, type IsoMonth } from './dates';

// Written without Intl, whose output differs between phones, browsers and the server.

// prettier-ignore
export const MONTH_NAMES = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
] as const;
// prettier-ignore
export const WEEKDAY_NAMES = [
  'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday',
] as const;

const SYMBOLS: Record<string, string> = { INR: '₹', USD: '$', EUR: '€', GBP: '£', JPY: '¥' };
const THOUSANDS = /\B(?=(\d{3})+$)/g;
const LAKHS = /\B(?=(\d{2})*\d{3}$)/g;

const monthName = (month: IsoMonth): string => MONTH_NAMES[Number(month.slice(5, 7)) - 1] ?? '';

/** "February 2027" */
export function formatMonth(month: IsoMonth): string {
  return `${monthName(month)} ${month.slice(0, 4)}`;
}

/** "9 Feb" */
export function formatDayMonth(date: IsoDate): string {
  return `${Number(date.slice(8))} ${monthName(date).slice(0, 3)}`;
}

/** "9 Feb 2027" */
export function formatDate(date: IsoDate): string {
  return `${formatDayMonth(date)} ${date.slice(0, 4)}`;
}

/** "Tue 9 Feb 2027" */
export function formatDay(date: IsoDate): string {
  return `${WEEKDAY_NAMES[weekdayOf(date) - 1]?.slice(0, 3)} ${formatDate(date)}`;
}

/** "9 Feb – 11 Feb 2027", or the one date. */
export function formatRange(start: IsoDate, end: IsoDate): string {
  if (start === end) {
    return formatDate(start);
  }
  const sameYear = start.slice(0, 4) === end.slice(0, 4);
  return `${sameYear ? formatDayMonth(start) : formatDate(start)} – ${formatDate(end)}`;
}

/** A range, or a lone date with its weekday. */
export function formatDays(start: IsoDate, end: IsoDate): string {
  return start === end ? formatDay(start) : formatRange(start, end);
}

/** "₹1,20,000.00" from the API's "120000.00". */
export function formatMoney(decimal: string, currency: string): string {
  const grouped = decimal
    .replace('-', '')
    .replace(/^\d+/, whole => whole.replace(currency === 'INR' ? LAKHS : THOUSANDS, ','));
  return `${decimal.startsWith('-') ? '−' : ''}${SYMBOLS[currency] ?? `${currency} `}${grouped}`;
}

/** "10,000" */
export function formatCount(count: number): string {
  return String(count).replace(/\d+/, whole => whole.replace(THOUSANDS, ','));
}

/** "1 day", "2.5 days", "3 people" */
export function plural(count: number, one: string, many: string = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** To the nearest whole number, except that 100 means all and 0 means none. */
export function wholePercent(part: number, whole: number): number {
  if (part === 0) {
    return 0;
  }
  return part === whole ? 100 : Math.min(99, Math.max(1, Math.round((100 * part) / whole)));
}

/** "50 m", "1.2 km" */
export function formatDistance(metres: number): string {
  return metres < 1000 ? `${metres} m` : `${formatCount(Math.round(metres / 100) / 10)} km`;
}
