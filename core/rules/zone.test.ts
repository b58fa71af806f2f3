import { expect, test } from 'vitest';
import { clockAfter, isTimeZone } from './zone';

test.each([
  ['Europe/London', true],
  ['asia/kolkata', true],
  ['UTC', true],
  ['BST', false],
  ['EST', false],
  ['+05:30', false],
  ['Mars/Olympus', false],
])('%s names a time zone: %s', (name, expected) => {
  expect(isTimeZone(name)).toBe(expected);
});

test('a clock counts on past midnight, from its seconds', () => {
  const clock = { date: '2027-02-28', time: '23:59:50' };
  expect(clockAfter(clock, 9_000)).toEqual({ date: '2027-02-28', time: '23:59' });
  expect(clockAfter(clock, 10_000)).toEqual({ date: '2027-03-01', time: '00:00' });
});
