import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cycleFields } from '../contract/cycles';
import { attendanceRates, formatScore, meanScore, pointsOf, spreadOf, totalOf } from './evaluation';
import { SUPPORT_CRITERIA, TEACHING_CRITERIA } from './evaluationTemplates';

const weighted = weights => weights.map(weight => ({ weight }));

test.each([
  [[60, 40], [4, 5], 4.4],
  [[34, 33, 33], [5, 4, 3], 4.01],
  [[100], [1], 1],
  [[60, 40], [4, null], null],
  [[60, 40], [4], null],
])('weights %j scored %j total %s', (weights, marks, total) => {
  expect(totalOf(pointsOf(weighted(weights), marks))).toBe(total);
});

test.each([
  [[440, 380], 4.1],
  [[401, 400], 4.01],
  [[400, 400, 500], 4.33],
  [[440, null], 4.4],
  [[], null],
])('forms of %j hundredths give %s', (forms, total) => {
  expect(totalOf(...forms)).toBe(total);
});

test('a criterion’s mean leaves out blanks', () => {
  const forms = [{ scores: [4, 5] }, { scores: [3, null] }];
  expect([0, 1, 2].map(index => meanScore(forms, index))).toEqual([3.5, 5, null]);
});

test('a total has at most two decimal places and lies between the lowest and highest score', () => {
  const cuts = fc.uniqueArray(fc.integer({ min: 1, max: 99 }), { maxLength: 19 });
  const scores = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 20, maxLength: 20 });
  const property = fc.property(cuts, scores, (at, all) => {
    const edges = [0, ...at.toSorted((a, b) => a - b), 100];
    const weights = edges.slice(1).map((edge, index) => edge - edges[index]);
    const marks = all.slice(0, weights.length);
    const total = totalOf(pointsOf(weighted(weights), marks));
    expect(String(total)).toMatch(/^\d(\.\d\d?)?$/);
    expect(total).toBeGreaterThanOrEqual(Math.min(...marks));
    expect(total).toBeLessThanOrEqual(Math.max(...marks));
  });
  fc.assert(property, { seed: 6 });
});

test('the spread has half-point bands, with 5 in the last', () => {
  const tallies = [100, 149, 150, 449, 450, 500].map(points => ({ points, count: 2 }));
  expect(spreadOf(tallies).map(({ count }) => count)).toEqual([4, 2, 0, 0, 0, 0, 2, 4]);
});

test.each([
  [{ present: 15, late: 3, absent: 2 }, 90, 83],
  [{ present: 0, late: 0, absent: 2 }, 0, null],
  [{ present: 0, late: 0, absent: 0 }, null, null],
])('%j is %s attendance and %s punctuality', (days, attendance, punctuality) => {
  expect(attendanceRates(days)).toEqual({ attendance, punctuality });
});

test('scores show one decimal place, or two where needed', () => {
  expect([4, 4.4, 4.01, null].map(formatScore)).toEqual(['4.0', '4.4', '4.01', '–']);
});

test.each([[TEACHING_CRITERIA], [SUPPORT_CRITERIA]])(
  'template %# is valid as it stands',
  criteria => {
    expect(cycleFields.shape.criteria.parse(criteria)).toEqual(criteria);
  },
);
