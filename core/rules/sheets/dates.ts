import { addDays, type IsoDate } from '../dates';
import { MONTH_NAMES } from '../format';

export type DateOrder = 'dmy' | 'mdy';

/** A written date, under each order that it can be read in. The two are equal if it is plain. */
export type DateReadings = Partial<Record<DateOrder, IsoDate>>;

const TIME_OF_DAY = /(?:t|,? )\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)? ?(?:[ap]m|z|[+-]\d{2}:?\d{2})?$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL = /(\d)(?:st|nd|rd|th)(?: of)?/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const LONGEST_DATE = 50;
/** A two-digit year is at most this far ahead, and otherwise in the last century. */
const YEARS_AHEAD = 20;

function monthNumber(word: string): number {
  return /^\d\d?$/.test(word)
    ? Number(word)
    : 1 + MONTH_NAMES.findIndex(name => word.length >= 3 && name.toLowerCase().startsWith(word));
}

function realDate(
  [yearText = '', monthText = '', dayText = '']: readonly (string | undefined)[],
  today: IsoDate,
): IsoDate | undefined {
  if (!/^(\d\d|[1-9]\d{3})$/.test(yearText) || !/^\d\d?$/.test(dayText)) {
    return undefined;
  }
  let year = Number(yearText);
  if (yearText.length === 2) {
    year += 2000 + year <= Number(today.slice(0, 4)) + YEARS_AHEAD ? 2000 : 1900;
  }
  const month = monthNumber(monthText);
  const date = new Date(Date.UTC(year, month - 1, Number(dayText)));
  return date.getUTCMonth() + 1 === month ? date.toISOString().slice(0, 10) : undefined;
}

const plainly = (date: IsoDate | undefined): DateReadings => ({ dmy: date, mdy: date });

export function dateReadings(text: string, today: IsoDate): DateReadings {
  const bare = text
    .slice(0, LONGEST_DATE)
    .normalize('NFKC')
    .toLowerCase()
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(ORDINAL, '$1 ')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  if (/^\d{5}$/.test(bare)) {
    return plainly(addDays(SPREADSHEET_DAY_ZERO, Number(bare)));
  }
  const [first = '', second = '', third, extra] = bare.match(/\d+|\p{L}+/gu) ?? [];
  if (extra) {
    return {};
  }
  if (/^\d{4}$/.test(first)) {
    return plainly(realDate([first, second, third], today));
  }
  const dmy = realDate([third, second, first], today);
  const mdy = realDate([third, first, second], today);
  return /\D/.test(first + second) ? plainly(dmy ?? mdy) : { dmy, mdy };
}

/** The order that most of a file's telling dates are in, or null if none tells. */
export function orderOf(dates: readonly DateReadings[]): DateOrder | null {
  const dayFirst = dates.filter(({ dmy, mdy }) => dmy && !mdy).length;
  const monthFirst = dates.filter(({ dmy, mdy }) => mdy && !dmy).length;
  if (dayFirst + monthFirst === 0) {
    return null;
  }
  return dayFirst >= monthFirst ? 'dmy' : 'mdy';
}
