import { expect, test } from 'vitest';
import { datesBetween } from '../dates';
import { monthDue } from './monthDue';

test.each([
  ['2027-03-01', '2027-01', '2027-02', []],
  ['2027-03-28', '2027-03', '2027-03', []],
  ['2027-03-01', undefined, '2027-03', []],
  ['2027-03-01', undefined, '2027-02', datesBetween('2027-02-01', '2027-02-26')],
  ['2027-03-26', undefined, '2027-03', datesBetween('2027-02-24', '2027-03-25')],
])('on %s, after a run for %s, the month due is %s', (today, lastRun, month, worked) => {
  expect(monthDue(today, lastRun, worked)).toBe(month);
});
