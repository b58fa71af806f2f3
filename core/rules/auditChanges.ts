import { ROLE_NAMES, type Role } from '../contract/actions';
import type { TrailEntry } from '../contract/auditTrail';
import { inWords } from './auditWords';
import { FOREVER } from './dates';
import { formatDate, formatMoney, formatMonth, MONTH_NAMES } from './format';
import { parseMoney, toDecimal, type Currency } from './money';
import { describeOffs, describeWeek } from './weekWords';

export interface Glossary {
  currency: Currency;
  nameOf(id: string): string | undefined;
}

export type Fields = Record<string, unknown> | null;

export const ID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

const TYPED_FIELD = /name$|code$|^(title|label|rollNo|resumeUrl|body|notes?|reason|comment)$/i;
const MONEY_FIELD = /amount|gross|instalment|total|net$|allowances|deduction|contributions/i;
const CHOICE_FIELD = /^(state|status|stage|kind|audience|half|accrual)$/;
const MONTH_NUMBER_FIELD = /startMonth|yearStart/i;
const PERCENT_FIELD = /^(percent|weight)$/;
const SELF_EXPLAINING_FIELD = /^(name|label|kind|amount|percent|weight)$/;

const NOTHING = 'None';
const WHEN_EMPTY: Record<string, string> = {
  absent: 'Nobody',
  branchId: 'All branches',
  departments: 'Every department',
  week: 'Same as the branch',
  workStart: 'Same as the branch',
};

// The database hands fields back sorted by length, which would put an end before its start.
// prettier-ignore
const LEADING_FIELDS = [
  'name', 'title', 'label', 'code', 'type', 'kind', 'weight', 'month', 'date', 'start', 'end',
  'periodStart', 'periodEnd', 'workStart', 'workEnd',
];

function fieldsOf(record: object): string[] {
  const ordered = new Set([...LEADING_FIELDS, ...Object.keys(record)]);
  return [...ordered].filter(field => field in record && field !== 'id');
}

function showText(field: string, text: string, { currency, nameOf }: Glossary): string {
  if (TYPED_FIELD.test(field)) {
    return text;
  }
  if (/^\d{4}-(0[1-9]|1[0-2])(-\d\d)?$/.test(text)) {
    return text.length === 7 ? formatMonth(text) : formatDate(text);
  }
  if (MONEY_FIELD.test(field) && /^-?\d+(\.\d+)?$/.test(text)) {
    const amount = parseMoney(text, currency);
    return formatMoney(amount === null ? text : toDecimal(amount, currency), currency.code);
  }
  if (field === 'role') {
    return ROLE_NAMES[text as Role];
  }
  return CHOICE_FIELD.test(field)
    ? inWords(text)
    : text.replace(ID_PATTERN, id => nameOf(id) ?? 'Since deleted');
}

function showRecord(record: NonNullable<Fields>, glossary: Glossary): string {
  return fieldsOf(record)
    .filter(field => record[field] !== null)
    .map(field => {
      const shown = showValue(field, record[field], glossary);
      return SELF_EXPLAINING_FIELD.test(field) ? shown : `${inWords(field)}: ${shown}`;
    })
    .join(' · ');
}

function showValue(field: string, value: unknown, glossary: Glossary): string {
  if (value === null || value === FOREVER || String(value) === '') {
    return WHEN_EMPTY[field] ?? NOTHING;
  }
  if (Array.isArray(value)) {
    switch (field) {
      case 'week':
        return describeWeek(value);
      case 'weekdayOffs':
        return describeOffs(value);
      default:
        return value
          .map(item => showValue(field, item, glossary))
          .join(typeof value[0] === 'object' ? '\n' : field === 'levels' ? ' / ' : ', ');
    }
  }
  switch (typeof value) {
    case 'string':
      return showText(field, value, glossary);
    case 'boolean':
      return value ? 'Yes' : 'No';
    case 'object':
      return showRecord({ ...value }, glossary);
    default:
      return (
        (MONTH_NUMBER_FIELD.test(field) && MONTH_NAMES[Number(value) - 1]) ||
        `${value}${PERCENT_FIELD.test(field) ? '%' : ''}`
      );
  }
}

/**
 * Any feature's `before` and `after`, field by field. A side is null where it lacks the field, and
 * a field that never held anything is left out.
 */
export function describeChanges(
  before: Fields,
  after: Fields,
  glossary: Glossary,
): TrailEntry['changes'] {
  const show = (side: Fields, field: string): string | null =>
    side && field in side ? showValue(field, side[field], glossary) : null;
  const changes = fieldsOf({ ...before, ...after })
    .map(field => ({
      label: inWords(field),
      before: show(before, field),
      after: show(after, field),
    }))
    .filter(change => [change.before, change.after].some(side => side && side !== NOTHING));
  // An id and its name say the same thing.
  return [...new Map(changes.map(change => [change.label, change])).values()];
}
