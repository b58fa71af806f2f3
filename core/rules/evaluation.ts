export const SCORES = [1, 2, 3, 4, 5] as const;
export const TOP_SCORE = 5;
export const FULL_WEIGHT = 100;
export const CYCLES_IN_A_TREND = 6;

const SCORE_NAMES = ['Unsatisfactory', 'Developing', 'Effective', 'Strong', 'Outstanding'];

/** Scores in the order of the criteria. A blank is null or absent, and never counts as zero. */
export type Marks = readonly (number | null | undefined)[];

const addUp = (values: readonly number[]): number => values.reduce((sum, each) => sum + each, 0);

export function weightOf(criteria: readonly { weight: number | null }[]): number {
  return addUp(criteria.map(({ weight }) => weight || 0));
}

/** Σ(score × weight): the total in hundredths, which is whole and so exact. Null with any blank. */
export function pointsOf(criteria: readonly { weight: number }[], marks: Marks): number | null {
  const points = addUp(criteria.map(({ weight }, index) => weight * (marks[index] ?? NaN)));
  return Number.isNaN(points) ? null : points;
}

/** One form's total, or the mean of several, rounded once to two places. Null without any. */
export function totalOf(...forms: readonly (number | null)[]): number | null {
  const points = forms.filter(each => each !== null);
  return points.length ? Math.round(addUp(points) / points.length) / FULL_WEIGHT : null;
}

/** The mean of what several forms gave the criterion at `index`. */
export function meanScore(forms: readonly { scores: Marks }[], index: number): number | null {
  return totalOf(...forms.map(({ scores }) => (scores[index] ?? 0) * FULL_WEIGHT || null));
}

const BAND_POINTS = 50;
const BANDS = 8;

/** How many people fall in each half point from 1 to 5. A perfect 5 joins the last band. */
export function spreadOf(
  tallies: readonly { points: number; count: number }[],
): { from: number; count: number }[] {
  const bandOf = (points: number): number =>
    Math.min(Math.floor((points - FULL_WEIGHT) / BAND_POINTS), BANDS - 1);
  return Array.from({ length: BANDS }, (_, band) => ({
    from: 1 + (band * BAND_POINTS) / FULL_WEIGHT,
    count: addUp(tallies.filter(({ points }) => bandOf(points) === band).map(({ count }) => count)),
  }));
}

/** Whole percentages, or null where there is nothing to judge by. Leave counts against neither. */
export function attendanceRates(days: { present: number; late: number; absent: number }): {
  attendance: number | null;
  punctuality: number | null;
} {
  const percent = (part: number, whole: number): number | null =>
    whole ? Math.round((100 * part) / whole) : null;
  const attended = days.present + days.late;
  return {
    attendance: percent(attended, attended + days.absent),
    punctuality: percent(days.present, attended),
  };
}

/** The word for the nearest whole score. */
export function scoreName(score: number): string {
  return SCORE_NAMES[Math.round(score) - 1] ?? '';
}

/** "4.0", "4.4", "4.01", or a dash for none. */
export function formatScore(score: number | null): string {
  return score === null ? '–' : score.toFixed(2).replace(/0$/, '');
}
