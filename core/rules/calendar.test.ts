import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { kindAfterMove, MONDAY_TO_FRIDAY, usualKind, workDay } from './calendar';
import { addDays, BEGINNING, datesIn } from './dates';
import { describeWeek } from './weekWords';

const TERMS = { startsOn: BEGINNING, week: MONDAY_TO_FRIDAY, weekdayOffs: [] };
const SIX_DAYS = [1, 1, 1, 1, 1, 1, 0];
const HALF_SATURDAYS = [1, 1, 1, 1, 1, 0.5, 0];
const MONDAY_TO_WEDNESDAY = [1, 1, 1, 0, 0, 0, 0];
const EVEN_SATURDAYS = [2, 4].map(nth => ({ nth, weekday: 6 }));

const february = day => addDays('2027-01-31', day);
const entry = (kind, first, last = first, branchId = null) => ({
  name: kind,
  kind,
  start: february(first),
  end: february(last),
  branchId,
});
const calendarOf = ({ terms = {}, entries = [] } = {}) => ({
  termsByBranch: new Map([['main', [{ ...TERMS, ...terms }]]]),
  entries,
});

function totals({ own = null, month = '2027-02', ...setup }) {
  const days = datesIn(month).map(date =>
    workDay(calendarOf(setup), { branchId: 'main', week: own }, date),
  );
  return ['share', 'due'].map(field => days.reduce((sum, day) => sum + day[field], 0));
}

describe('a month’s working days, and how many of them the person is due', () => {
  test.each([
    ['Monday to Friday', {}, 20, 20],
    ['March', { month: '2027-03' }, 23, 23],
    [
      'six days less the 2nd and 4th Saturday',
      { terms: { week: SIX_DAYS, weekdayOffs: EVEN_SATURDAYS } },
      22,
      22,
    ],
    ['five days and half Saturdays', { terms: { week: HALF_SATURDAYS } }, 22, 22],
    [
      'a 5th Monday off, in March',
      { month: '2027-03', terms: { weekdayOffs: [{ nth: 5, weekday: 1 }] } },
      22,
      22,
    ],
    ['a holiday', { entries: [entry('holiday', 10)] }, 19, 19],
    ['a holiday on a Sunday', { entries: [entry('holiday', 7)] }, 20, 20],
    ['another branch’s holiday', { entries: [entry('holiday', 10, 10, 'north')] }, 20, 20],
    ['a vacation that leaves two days', { entries: [entry('vacation', 3, 28)] }, 20, 2],
    [
      'a holiday inside a vacation',
      { entries: [entry('vacation', 8, 12), entry('holiday', 10)] },
      19,
      15,
    ],
    ['a make-up Saturday', { entries: [entry('makeup', 6)] }, 21, 21],
    [
      'a make-up day on a 2nd Saturday',
      { terms: { week: SIX_DAYS, weekdayOffs: EVEN_SATURDAYS }, entries: [entry('makeup', 13)] },
      23,
      23,
    ],
    [
      'a make-up day inside a vacation',
      { entries: [entry('vacation', 8, 12), entry('makeup', 10)] },
      20,
      16,
    ],
    [
      'a make-up day that became a holiday',
      { entries: [entry('makeup', 6), entry('holiday', 6)] },
      20,
      20,
    ],
    ['an own week of Monday to Wednesday', { own: MONDAY_TO_WEDNESDAY }, 12, 12],
    [
      'the same with a make-up Saturday',
      { own: MONDAY_TO_WEDNESDAY, entries: [entry('makeup', 6)] },
      12,
      12,
    ],
    [
      'an own six days, with the branch’s Saturdays off',
      { own: SIX_DAYS, terms: { weekdayOffs: EVEN_SATURDAYS } },
      22,
      22,
    ],
  ])('%s', (_, setup, workingDays, due) => {
    expect(totals(setup)).toEqual([workingDays, due]);
  });

  test('a vacation never changes payroll’s divisor, and a holiday never adds a day', () => {
    const week = fc.array(fc.constantFrom(0, 0.5, 1), { minLength: 7, maxLength: 7 });
    const day = fc.integer({ min: 1, max: 28 });
    const entries = fc.array(
      fc
        .tuple(fc.constantFrom('holiday', 'vacation', 'makeup'), day, day)
        .map(parts => entry(...parts)),
    );
    const setups = fc.record({ terms: fc.record({ week }), own: fc.option(week), entries });
    fc.assert(
      fc.property(setups, day, day, (setup, first, last) => {
        const adding = kind =>
          totals({ ...setup, entries: [...setup.entries, entry(kind, first, last)] });
        const [divisor, due] = totals(setup);
        expect(due).toBeLessThanOrEqual(divisor);
        expect(adding('vacation')[0]).toBe(divisor);
        expect(adding('holiday')[0]).toBeLessThanOrEqual(divisor);
      }),
      { seed: 2027 },
    );
  });
});

describe('the usual kind', () => {
  test.each([
    ['Thursday to Monday', {}, 4, 8, 'holiday'],
    ['Thursday to Tuesday', {}, 4, 9, 'vacation'],
    [
      'Thursday to Monday with a half Saturday',
      { terms: { week: HALF_SATURDAYS } },
      4,
      8,
      'vacation',
    ],
    [
      'four days of which one is a holiday already',
      { entries: [entry('holiday', 2)] },
      1,
      4,
      'holiday',
    ],
  ])('of %s', (_, setup, first, last, kind) => {
    expect(usualKind(calendarOf(setup), entry(null, first, last))).toBe(kind);
  });

  test('counts Monday to Friday before there is any branch', () => {
    const bare = { termsByBranch: new Map(), entries: [] };
    expect([8, 9].map(last => usualKind(bare, entry(null, 4, last)))).toEqual([
      'holiday',
      'vacation',
    ]);
  });

  test.each([
    [entry('holiday', 1), 12, 'vacation'],
    [entry('vacation', 1, 12), 2, 'holiday'],
    [entry('holiday', 1, 5), 12, 'holiday'],
    [entry('vacation', 1), 2, 'vacation'],
    [entry('makeup', 1), 12, 'makeup'],
  ])('follows new dates unless the kind was chosen: %o to day %i is a %s', (old, last, kind) => {
    expect(kindAfterMove(calendarOf({ entries: [old] }), old, entry(null, 1, last))).toBe(kind);
  });
});

test.each([
  ['Monday to Friday', MONDAY_TO_FRIDAY, []],
  ['Monday to Friday, half day Saturday', HALF_SATURDAYS, []],
  ['Monday to Saturday, 2nd and 4th Saturday off', SIX_DAYS, EVEN_SATURDAYS],
  ['Monday, Wednesday and Friday', [1, 0, 1, 0, 1, 0, 0], []],
  ['Half day Monday and Tuesday', [0.5, 0.5, 0, 0, 0, 0, 0], []],
])('a week reads "%s"', (words, week, offs) => {
  expect(describeWeek(week, offs)).toBe(words);
});
