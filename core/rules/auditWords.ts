import { ROLE_NAMES, type Role } from '../contract/actions';
import type { TrailEntry } from '../contract/auditTrail';
import { FOREVER } from './dates';
import { formatDate, formatMoney, formatMonth, MONTH_NAMES, WEEKDAY_NAMES } from './format';
import { parseMoney, toDecimal, type Currency } from './money';

export interface Glossary {
  currency: Currency;
  nameOf(id: string): string | undefined;
}

export const ID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Only the names that do not read well when split into words. */
const WORDS = new Map(
  Object.entries({
    activeUntil: 'Can sign in until',
    'attendance.checked_in': 'Checked in',
    'attendance.checked_out': 'Checked out',
    branchName: 'Branch',
    check_in: 'Check-in',
    checkInRequired: 'Must check in',
    checkInTime: 'Check-in',
    checkOutTime: 'Check-out',
    className: 'Class',
    distanceM: 'Distance (m)',
    email: 'E-mail',
    adminEmail: 'Admin’s e-mail',
    graceMin: 'Grace (minutes)',
    grossMonthly: 'Monthly salary',
    lat: 'Latitude',
    lng: 'Longitude',
    radiusM: 'Radius (m)',
    resumeUrl: 'Résumé link',
    rollNo: 'Roll number',
    timezone: 'Time zone',
  }),
);
const MONEY_FIELD = /amount|gross|instalment|total|net$|allowances|deduction|contributions/i;
const CHOICE_FIELD = /^(state|status|stage|kind|audience|half|outcome|accrual)$/;
const MONTH_NUMBER_FIELD = /months?$|yearStart/i;
const NOTHING = 'None';

/** "Branch" from `branchId`, "Pay rule added" from `pay_rule.added`. */
export function inWords(name: string): string {
  const words = name
    .replace(/^cycle(?![A-Z])/, 'evaluation cycle')
    .replace(/Id(s?)$/, '$1')
    .replace(/[._]|(?=[A-Z])/g, ' ')
    .toLowerCase();
  return WORDS.get(name) ?? words.charAt(0).toUpperCase() + words.slice(1);
}

function showText(field: string, text: string, glossary: Glossary): string {
  if (/^\d{4}-(0[1-9]|1[0-2])(-\d\d)?$/.test(text)) {
    return text.length === 7 ? formatMonth(text) : formatDate(text);
  }
  if (MONEY_FIELD.test(field) && /^-?\d+(\.\d+)?$/.test(text)) {
    const { currency } = glossary;
    const amount = parseMoney(text, currency);
    return formatMoney(amount === null ? text : toDecimal(amount, currency), currency.code);
  }
  if (field === 'role') {
    return ROLE_NAMES[text as Role];
  }
  return CHOICE_FIELD.test(field)
    ? inWords(text)
    : text.replace(ID_PATTERN, id => glossary.nameOf(id) ?? 'Since deleted');
}

function showWeek(shares: unknown[]): string {
  return WEEKDAY_NAMES.flatMap((day, index) =>
    shares[index] ? `${day.slice(0, 3)}${shares[index] === 1 ? '' : ' (half)'}` : [],
  ).join(', ');
}

function showValue(field: string, value: unknown, glossary: Glossary): string {
  if (value === null || value === '' || value === FOREVER) {
    return NOTHING;
  }
  if (Array.isArray(value)) {
    const items = value.map(item => showValue(field, item, glossary));
    const list = items.join(typeof value[0] === 'object' ? '\n' : ', ');
    return field === 'week' ? showWeek(value) : list || NOTHING;
  }
  switch (typeof value) {
    case 'string':
      return showText(field, value, glossary);
    case 'boolean':
      return value ? 'Yes' : 'No';
    case 'object':
      return Object.entries(value)
        .filter(([name, inner]) => name !== 'id' && inner !== null)
        .map(([name, inner]) => `${inWords(name)}: ${showValue(name, inner, glossary)}`)
        .join(' · ');
    default:
      return (MONTH_NUMBER_FIELD.test(field) && MONTH_NAMES[Number(value) - 1]) || String(value);
  }
}

export type Fields = Record<string, unknown> | null;

/** Any feature's `before` and `after`, field by field. A side is null where it lacks the field. */
export function describeChanges(
  before: Fields,
  after: Fields,
  glossary: Glossary,
): TrailEntry['changes'] {
  const show = (side: Fields, field: string): string | null =>
    side && field in side ? showValue(field, side[field], glossary) : null;
  return Object.keys({ ...before, ...after })
    .filter(field => field !== 'id')
    .map(field => ({
      label: inWords(field),
      before: show(before, field),
      after: show(after, field),
    }));
}
