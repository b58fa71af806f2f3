import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isTurnoutTooLow, judgeDay, type DayFacts } from './dayStatus';

const NO_SHOW: DayFacts = {
  terms: { radiusM: 200, workStart: '09:00', workEnd: null, graceMin: 10 },
  ownStart: null,
  firstHalfOnLeave: false,
  workDay: { due: 1, kind: 'working' },
  isEmployed: true,
  checkInRequired: true,
  leaveDays: 0,
  isClosed: true,
  isInDoubt: false,
  arrival: null,
  ruling: null,
  ruledInTime: null,
};
const at = (time, wasOutside = false) => ({ arrival: { time, wasOutside } });
const MORNING_OFF = { leaveDays: 0.5, firstHalfOnLeave: true };
const HOLIDAY = { workDay: { due: 0, kind: 'holiday' } };
const SUNDAY = { workDay: { due: 0, kind: 'weekly_off' } };

test.each<[string, object, string | null, number]>([
  ['on the last minute of grace', at('09:10'), 'present', 1],
  ['a minute after it', at('09:11'), 'late', 1],
  ['by their own start time', { ...at('10:05'), ownStart: '10:00' }, 'present', 1],
  ['after a morning’s leave, by mid-day', { ...at('13:10'), ...MORNING_OFF }, 'present', 0.5],
  ['after a morning’s leave, past mid-day', { ...at('13:11'), ...MORNING_OFF }, 'late', 0.5],
  [
    'past the middle of a shorter day',
    { ...at('12:11'), ...MORNING_OFF, terms: { ...NO_SHOW.terms, workEnd: '15:00' } },
    'late',
    0.5,
  ],
  ['from outside', at('09:00', true), 'outside', 1],
  ['from outside at 09:40, approved', { ...at('09:40', true), ruling: 'on_times' }, 'late', 1],
  ['from outside at 09:40, overruled', { ...at('09:40', true), ruling: 'present' }, 'present', 1],
  ['from outside, rejected', { ...at('09:00', true), ruling: 'upheld' }, 'absent', 1],
  [
    'from outside on a Sunday, rejected',
    { ...at('09:00', true), ...SUNDAY, ruling: 'upheld' },
    'holiday',
    0,
  ],
  ['late on a Sunday', { ...at('09:30'), ...SUNDAY }, 'late', 0],
  ['checked in on a whole day’s leave', { ...at('09:00'), leaveDays: 1 }, 'on_leave', 0],
  ['no check-in', {}, 'absent', 1],
  ['no check-in yet', { isClosed: false }, null, 1],
  ['no check-in, approved without times', { ruling: 'on_times' }, 'present', 1],
  ['no check-in, approved for 09:30', { ruling: 'on_times', ruledInTime: '09:30' }, 'late', 1],
  ['half a day’s leave, before the close', { ...MORNING_OFF, isClosed: false }, 'on_leave', 0.5],
  ['half a day’s leave and no check-in', MORNING_OFF, 'absent', 0.5],
  ['exempt', { checkInRequired: false }, null, 1],
  ['exempt but marked absent', { checkInRequired: false, ruling: 'absent' }, 'absent', 1],
  ['marked absent, then given leave', { ruling: 'absent', leaveDays: 1 }, 'on_leave', 0],
  ['excused', { ruling: 'excused' }, 'holiday', 1],
  ['a holiday', HOLIDAY, 'holiday', 0],
  ['a Sunday', SUNDAY, null, 0],
  ['before joining', { isEmployed: false }, null, 0],
])('%s', (_, facts, status, atStake) => {
  expect(judgeDay({ ...NO_SHOW, ...facts })).toEqual({ status, atStake, held: false });
});

test('an absence in doubt is held until an admin rules on it', () => {
  expect(judgeDay({ ...NO_SHOW, isInDoubt: true }).held).toBe(true);
  expect(judgeDay({ ...NO_SHOW, isInDoubt: true, ruling: 'upheld' })).toMatchObject({
    status: 'absent',
    held: false,
  });
});

test.each([
  [4, 0, false],
  [5, 0, true],
  [5, 4, true],
  [5, 5, false],
])('with %i missing and %i in, holding the date is %s', (missing, arrived, isHeld) => {
  const days = [
    ...Array(missing).fill(NO_SHOW),
    ...Array(arrived).fill({ ...NO_SHOW, ...at('09:00') }),
    ...Array(20).fill({ ...NO_SHOW, leaveDays: 1 }),
    ...Array(20).fill({ ...NO_SHOW, checkInRequired: false }),
  ];
  expect(isTurnoutTooLow(days)).toBe(isHeld);
});

test('evidence always keeps its record, and an absence costs only what was due and uncovered', () => {
  const share = fc.constantFrom(0, 0.5, 1);
  const facts = fc.record({
    workDay: fc.record({ due: share, kind: fc.constantFrom('working', 'holiday', 'vacation') }),
    isEmployed: fc.boolean(),
    checkInRequired: fc.boolean(),
    isClosed: fc.boolean(),
    isInDoubt: fc.boolean(),
    leaveDays: share,
    arrival: fc.option(
      fc.record({ time: fc.constantFrom('09:00', '11:00'), wasOutside: fc.boolean() }),
    ),
    ruling: fc.constantFrom(null, 'on_times', 'present', 'late', 'absent', 'excused', 'upheld'),
  });
  fc.assert(
    fc.property(facts, day => {
      const { status, held, atStake } = judgeDay({ ...NO_SHOW, ...day });
      expect(status !== null || day.arrival === null).toBe(true);
      expect(status === 'absent' || !held).toBe(true);
      if (status === 'absent') {
        expect(day.isEmployed && atStake > 0).toBe(true);
        expect(atStake + day.leaveDays).toBe(day.workDay.due);
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
