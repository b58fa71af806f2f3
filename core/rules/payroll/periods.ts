import { termsOn, workDay, type Calendar, type Posting, type WorkDay } from '../calendar';
import {
  addDays,
  datesIn,
  earlier,
  firstDayOf,
  lastDayOf,
  later,
  type IsoDate,
  type IsoMonth,
} from '../dates';
import type { Money } from '../money';
import { inForce, type Dated } from '../timeline';
import { dayNumber } from './wording';

export interface Employment {
  joinDate: IsoDate;
  exitDate: IsoDate | null;
  postings: readonly Pick<Posting, 'startsOn' | 'branchId' | 'week' | 'onBreak'>[];
  salaries: readonly (Dated & { gross: Money })[];
}

/** A month of the working calendar, worked out once for everyone who shares a branch and week. */
export interface PayMonth {
  month: IsoMonth;
  first: IsoDate;
  last: IsoDate;
  calendar: Calendar;
  /** Every day of the month, had the week in force on `date` held throughout. */
  daysAsOn(posting: Pick<Posting, 'branchId' | 'week'>, date: IsoDate): readonly WorkDay[];
}

export function payMonthOf(calendar: Calendar, month: IsoMonth): PayMonth {
  const first = firstDayOf(month);
  const known = new Map<string, WorkDay[]>();
  return {
    month,
    first,
    last: lastDayOf(month),
    calendar,
    daysAsOn(posting, date) {
      const terms = termsOn(calendar, posting.branchId, date);
      const key = `${posting.branchId} ${terms.startsOn} ${posting.week}`;
      let days = known.get(key);
      if (!days) {
        const termsByBranch = new Map([[posting.branchId, [{ ...terms, startsOn: first }]]]);
        days = datesIn(month).map(day => workDay({ ...calendar, termsByBranch }, posting, day));
        known.set(key, days);
      }
      return days;
    },
  };
}

/** A stretch of a month in which every working day pays the same. */
export interface Period {
  start: IsoDate;
  end: IsoDate;
  salary: Money;
  /** The days that the salary pays for: the whole month's working days, or else its dates. */
  divisor: number;
  /** How many of those fall in the period. */
  days: number;
  byCalendarDays: boolean;
  /** Each date from `start` to `end`. */
  workDays: readonly WorkDay[];
}

const worthOf = (days: readonly WorkDay[]): number =>
  days.reduce((worth, day) => worth + day.share, 0);

function periodOf(month: PayMonth, employment: Employment, start: IsoDate, end: IsoDate): Period {
  const wholeMonth = month.daysAsOn(inForce(employment.postings, start), start);
  const workDays = wholeMonth.slice(dayNumber(start) - 1, dayNumber(end));
  const workingDays = worthOf(wholeMonth);
  const byCalendarDays = workingDays === 0;
  return {
    start,
    end,
    salary: inForce(employment.salaries, start).gross,
    divisor: byCalendarDays ? wholeMonth.length : workingDays,
    days: byCalendarDays ? workDays.length : worthOf(workDays),
    byCalendarDays,
    workDays,
  };
}

/** The employed part of a month, cut wherever the pay for a day changes. Empty if there is none. */
export function periodsOf(month: PayMonth, employment: Employment): Period[] {
  const { joinDate, exitDate, postings, salaries } = employment;
  const first = later(month.first, joinDate);
  const last = earlier(month.last, exitDate ?? month.last);
  if (first > last) {
    return [];
  }
  const branchTerms = postings.map(({ branchId }) => month.calendar.termsByBranch.get(branchId));
  const cuts = new Set([first]);
  for (const timeline of [postings, salaries, ...branchTerms]) {
    for (const { startsOn } of timeline ?? []) {
      if (startsOn > first && startsOn <= last) {
        cuts.add(startsOn);
      }
    }
  }

  const periods: Period[] = [];
  [...cuts].sort().forEach((start, index, starts) => {
    if (inForce(postings, start).onBreak) {
      return;
    }
    const next = starts[index + 1];
    const period = periodOf(month, employment, start, next ? addDays(next, -1) : last);
    const previous = periods.at(-1);
    if (
      previous?.salary === period.salary &&
      previous.divisor === period.divisor &&
      previous.end === addDays(start, -1)
    ) {
      previous.end = period.end;
      previous.days += period.days;
      previous.workDays = [...previous.workDays, ...period.workDays];
    } else {
      periods.push(period);
    }
  });
  return periods;
}
