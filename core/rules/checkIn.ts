import type { BranchTerms } from './calendar';
import { minutesOf, type ClockTime } from './dates';

const USUAL_DAY_MIN = 8 * 60;

/** What a person's arrival on one date is measured against. */
export interface Expectation {
  terms: Pick<BranchTerms, 'radiusM' | 'workStart' | 'workEnd' | 'graceMin'>;
  ownStart: ClockTime | null;
  firstHalfOnLeave: boolean;
}

function dayLength({ workStart, workEnd }: Expectation['terms']): number {
  return workEnd ? minutesOf(workEnd) - minutesOf(workStart) : USUAL_DAY_MIN;
}

export function isAfterHours(
  time: ClockTime,
  { terms, ownStart }: Pick<Expectation, 'terms' | 'ownStart'>,
): boolean {
  return minutesOf(time) >= minutesOf(ownStart ?? terms.workStart) + dayLength(terms);
}

export function punctuality(arrival: ClockTime, expectation: Expectation): 'present' | 'late' {
  const { terms, ownStart, firstHalfOnLeave } = expectation;
  const dueAt =
    minutesOf(ownStart ?? terms.workStart) + (firstHalfOnLeave ? dayLength(terms) / 2 : 0);
  return minutesOf(arrival) > dueAt + terms.graceMin ? 'late' : 'present';
}

export function judgeCheckIn(
  arrival: ClockTime,
  distanceM: number,
  expectation: Expectation,
): 'present' | 'late' | 'outside' {
  return distanceM > expectation.terms.radiusM ? 'outside' : punctuality(arrival, expectation);
}
