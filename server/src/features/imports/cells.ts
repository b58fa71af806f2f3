import { formatDate, formatMoney, plural } from '@school-hr/core/rules/format';
import { parseMoney, toDecimal } from '@school-hr/core/rules/money';
import { amountReadings, markFor, marksInUse } from '@school-hr/core/rules/sheets/amounts';
import { dateReadings, orderOf } from '@school-hr/core/rules/sheets/dates';
import { excerpt, wordsOf, type SheetCell } from '@school-hr/core/rules/sheets/text';
import type { Work } from '../../work/work';
import type { Field } from './importer';
import type { Review } from './review';

export type Reading =
  | { value: unknown }
  | { fault: string }
  | { option: 'dateOrder' | 'decimalMark'; question: string; values: Record<string, Reading> };

export type CellReader = (cell: SheetCell) => Reading;
type Setting = Pick<Review<object>, 'options' | 'notes'>;

const quoted = (cell: SheetCell): string => `“${excerpt(cell)}”`;

/** Reads dates in the one order of day and month that all of a file's `cells` point to. */
export function dateReader(
  { today }: Work,
  { options }: Setting,
  cells: readonly SheetCell[],
): CellReader {
  const told = orderOf(cells.map(cell => dateReadings(String(cell), today)));
  return cell => {
    const readings = dateReadings(String(cell), today);
    const { dmy, mdy } = readings;
    if (!told && dmy && mdy && dmy !== mdy) {
      return {
        option: 'dateOrder',
        question: `Is ${quoted(cell)} ${formatDate(dmy)} (day first) or ${formatDate(mdy)} (month first)?`,
        values: { dmy: { value: dmy }, mdy: { value: mdy } },
      };
    }
    const value = readings[options.dateOrder ?? told ?? 'dmy'];
    if (value) {
      return { value };
    }
    return (dmy ?? mdy)
      ? { fault: `${quoted(cell)} has the ${dmy ? 'day' : 'month'} first, unlike the other dates.` }
      : { fault: `${quoted(cell)} is not a date. Write it like ${formatDate(today)}.` };
  };
}

const ABBREVIATIONS =
  /^(?:[a-z]{0,2}\p{Sc}|rs|re|rupees|rp|rm|r|kr|[kut]sh|tk|dhs?|kd|sr|zł|kč|ft|fr|lei|euros?)$/iu;
const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));

function asMoney(
  { institution: { currency } }: Work,
  { notes }: Setting,
  decimal: string,
  unit: string,
): Reading | null {
  const { code, digits } = currency;
  const isOwn =
    unit.toUpperCase() === code ||
    formatMoney('', code) === unit ||
    (code.endsWith('R') && /^r[seu]/i.test(unit));
  if (unit && !isOwn) {
    if (!ABBREVIATIONS.test(unit) && !CURRENCY_CODES.has(unit.toUpperCase())) {
      return null;
    }
    notes.add(`Amounts marked ${unit} are taken as ${code}. Nothing is converted.`);
  }
  const amount = parseMoney(decimal, currency);
  return amount === null
    ? { fault: `${decimal} does not fit: ${code} amounts have ${plural(digits, 'decimal place')}.` }
    : { value: toDecimal(amount, currency) };
}

function asDays(decimal: string, unit: string): Reading | null {
  return /^(?:d|days?)?$/i.test(unit) ? { value: Number(decimal) } : null;
}

/** Reads amounts or days, with the rest of a file's `cells` to settle those that could go either way. */
export function numberReader(
  work: Work,
  setting: Setting,
  cells: readonly SheetCell[],
  type: 'amount' | 'days',
): CellReader {
  const inUse = marksInUse(cells.filter(cell => typeof cell === 'string').map(amountReadings));
  const decimalPlaces = type === 'amount' ? work.institution.currency.digits : 3;
  const expected = type === 'amount' ? 'an amount like 30000 or 30,000.50' : 'a number of days';
  return cell => {
    const readings = amountReadings(String(cell));
    const { point, comma, unit } = readings;
    const read = (decimal?: string): Reading =>
      (decimal &&
        (type === 'amount' ? asMoney(work, setting, decimal, unit) : asDays(decimal, unit))) || {
        fault: `${quoted(cell)} is not ${expected}.`,
      };
    if (typeof cell === 'number') {
      return read(point);
    }
    const mark = markFor(readings, inUse, decimalPlaces);
    return mark
      ? read(readings[setting.options.decimalMark ?? mark] ?? readings[mark])
      : {
          option: 'decimalMark',
          question: `Is ${quoted(cell)} ${point} (decimal point) or ${comma} (decimal comma)?`,
          values: { point: read(point), comma: read(comma) },
        };
  };
}

export function choiceReader({ choices = [], label, respell = text => text }: Field): CellReader {
  const key = (text: string): string => wordsOf(text).join('');
  const offered = choices
    .slice(0, 8)
    .map(choice => choice.label)
    .join(', ');
  const advice = offered
    ? `Use one of: ${offered}${choices.length > 8 ? '…' : '.'}`
    : `Add a ${label.toLowerCase()} first.`;
  return cell => {
    const text = respell(String(cell));
    const chosen =
      choices.find(choice => choice.label.toLowerCase() === text.toLowerCase()) ??
      choices.find(choice =>
        [choice.label, ...(choice.also ?? [])].some(each => key(each) === key(text)),
      );
    return chosen ?? { fault: `${quoted(cell)} cannot be chosen. ${advice}` };
  };
}

export const readText: CellReader = cell => ({ value: String(cell) });

/** A spreadsheet that takes a long code for a number keeps only its first digits. */
export const readCode: CellReader = cell =>
  (typeof cell === 'number' ? cell >= 1e15 : /^\d[.,\d]*E\+\d+$/i.test(cell))
    ? {
        fault: `The spreadsheet has rounded ${quoted(cell)}. Format the column as text and type it again.`,
      }
    : { value: String(cell).replace(/^'(?=\d+$)/, '') };
