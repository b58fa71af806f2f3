import { expect, test } from 'vitest';
import { addMonths, lastDayOf } from './dates';

test.each([
  ['2027-01', 0, '2027-01'],
  ['2027-01', -1, '2026-12'],
  ['2027-09', 1, '2027-10'],
  ['2027-11', 1, '2027-12'],
  ['2027-12', 1, '2028-01'],
  ['2027-04', 12, '2028-04'],
  ['2027-03', -27, '2024-12'],
])('%s moved by %i months is %s', (month, months, expected) => {
  expect(addMonths(month, months)).toBe(expected);
});

test.each(['2027-02-28', '2028-02-29', '2027-04-30', '2027-12-31'])('%s ends its month', date => {
  expect(lastDayOf(date.slice(0, 7))).toBe(date);
});
