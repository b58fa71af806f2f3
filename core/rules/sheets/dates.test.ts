import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../dates';
import { formatDay } from '../format';
import { dateReadings, orderOf } from './dates';

const read = text => dateReadings(text, '2027-02-01');

test.each([
  '2021-06-03',
  '2021/6/3',
  '20210603',
  '2021-06-03T00:00:00Z',
  '3 June 2021',
  '03-Jun-21',
  '03JUN2021',
  '3rd of June, 2021',
  'Jun. 3, 2021 12:00 AM',
  'Thursday, June 3rd 2021',
  '44350',
])('%s is 3 June 2021 in either order', text => {
  expect(read(text)).toEqual({ dmy: '2021-06-03', mdy: '2021-06-03' });
});

test.each([
  ['03/06/2021', '2021-06-03', '2021-03-06'],
  ['25.12.98', '1998-12-25', undefined],
  ['12-25-20', undefined, '2020-12-25'],
  ['1 Sept 85', '1985-09-01', '1985-09-01'],
  ['29/02/2021', undefined, undefined],
  ['0/1/2021', undefined, undefined],
  ['June 2021', undefined, undefined],
  ['2021', undefined, undefined],
  ['1-3 June 2021', undefined, undefined],
])('%s is %s with the day first and %s with the month first', (text, dmy, mdy) => {
  expect(read(text)).toEqual({ dmy, mdy });
});

test.each([
  [['03/06/2021', '25/06/2021'], 'dmy'],
  [['03/06/2021', '6/25/2021'], 'mdy'],
  [['03/06/2021', '25 Jun 2021', '2021-06-25'], null],
])('the order of %j is %s', (dates, order) => {
  expect(orderOf(dates.map(read))).toBe(order);
});

test('any date reads back from each way of writing it', () => {
  fc.assert(
    fc.property(fc.nat(40_000), days => {
      const date = addDays('1940-01-01', days);
      const [year, month, day] = date.split('-');
      expect(read(`${day}/${month}/${year}`).dmy).toBe(date);
      expect(read(`${month}/${day}/${year}`).mdy).toBe(date);
      expect(read(formatDay(date)).mdy).toBe(date);
    }),
    { seed: 1 },
  );
});
