import { differences, isEmpty } from './changes';
import { datesBetween, weekdayOf, type ClockTime, type IsoDate } from './dates';
import type { Point } from './geofence';
import { inForce, type Dated } from './timeline';

/** How much of a working day a date is. */
export type Share = 0 | 0.5 | 1;
/** Seven shares, Monday first. */
export type Week = Share[];

export const MONDAY_TO_FRIDAY: Week = [1, 1, 1, 1, 1, 0, 0];

/** A branch's fence, hours and week from a date. */
export interface BranchTerms extends Dated, Point {
  radiusM: number;
  workStart: ClockTime;
  workEnd: ClockTime | null;
  graceMin: number;
  week: Week;
  /** The 2nd Saturday is `{ nth: 2, weekday: 6 }`. */
  weekdayOffs: { nth: number; weekday: number }[];
}

export interface CalendarEntry {
  name: string;
  kind: 'holiday' | 'vacation' | 'makeup';
  start: IsoDate;
  end: IsoDate;
  /** Null for every branch. */
  branchId: string | null;
}

export interface Calendar {
  termsByBranch: ReadonlyMap<string, readonly BranchTerms[]>;
  entries: readonly CalendarEntry[];
}

/** Where and when an employee works from a date. A null field follows the branch. */
export interface Posting extends Dated {
  branchId: string;
  week: Week | null;
  workStart: ClockTime | null;
  checkInRequired: boolean;
  /** Between leaving and coming back, and so not employed. */
  onBreak?: boolean;
}

export interface WorkDay {
  /** What the date is worth in payroll. A vacation day keeps its worth. */
  share: Share;
  /** How much of it the person is due at work, and so how much leave it costs. */
  due: Share;
  kind: 'working' | 'weekly_off' | CalendarEntry['kind'];
  /** The name of the holiday, vacation or make-up day. */
  name: string | null;
}

export function termsOn(calendar: Calendar, branchId: string, date: IsoDate): BranchTerms {
  return inForce(calendar.termsByBranch.get(branchId) ?? [], date);
}

/** The one answer to "is this a working day?" for leave, attendance and payroll alike. */
export function workDay(
  calendar: Calendar,
  posting: Pick<Posting, 'branchId' | 'week'>,
  date: IsoDate,
): WorkDay {
  const covering = calendar.entries.filter(
    entry =>
      entry.start <= date &&
      date <= entry.end &&
      (entry.branchId === null || entry.branchId === posting.branchId),
  );
  const entryOf = (kind: CalendarEntry['kind']): CalendarEntry | undefined =>
    covering.find(entry => entry.kind === kind);
  const weekday = weekdayOf(date);

  const holiday = entryOf('holiday');
  if (holiday) {
    return { share: 0, due: 0, kind: 'holiday', name: holiday.name };
  }

  // A make-up day opens the branch. It does not call in someone whose own week has that day off.
  const makeup = entryOf('makeup');
  const makeupShare = posting.week?.[weekday - 1] ?? 1;
  if (makeup && makeupShare > 0) {
    return { share: makeupShare, due: makeupShare, kind: 'makeup', name: makeup.name };
  }

  const terms = termsOn(calendar, posting.branchId, date);
  const nth = Math.ceil(Number(date.slice(8)) / 7);
  const share = (posting.week ?? terms.week)[weekday - 1] ?? 0;
  if (share === 0 || terms.weekdayOffs.some(off => off.weekday === weekday && off.nth === nth)) {
    return { share: 0, due: 0, kind: 'weekly_off', name: null };
  }

  const vacation = entryOf('vacation');
  return vacation
    ? { share, due: 0, kind: 'vacation', name: vacation.name }
    : { share, due: share, kind: 'working', name: null };
}

const LONGEST_HOLIDAY_DAYS = 3;

type Span = Pick<CalendarEntry, 'start' | 'end' | 'branchId'>;

/** More than three working days, at any branch that they cover, are a vacation. */
export function usualKind(
  calendar: Calendar,
  { start, end, branchId }: Span,
): 'holiday' | 'vacation' {
  const isLong = (shareOn: (date: IsoDate) => number): boolean =>
    datesBetween(start, end).reduce((sum, date) => sum + shareOn(date), 0) > LONGEST_HOLIDAY_DAYS;
  const branchIds = [...calendar.termsByBranch.keys()].filter(id => !branchId || id === branchId);
  const isVacation =
    branchIds.length === 0
      ? isLong(date => MONDAY_TO_FRIDAY[weekdayOf(date) - 1] ?? 0)
      : branchIds.some(id =>
          isLong(date => workDay(calendar, { branchId: id, week: null }, date).share),
        );
  return isVacation ? 'vacation' : 'holiday';
}

/** An entry of the usual kind for its length stays so on new dates. Any other kind was chosen. */
export function kindAfterMove(
  calendar: Calendar,
  entry: CalendarEntry,
  to: Span,
): CalendarEntry['kind'] {
  const others = calendar.entries.filter(other => !isEmpty(differences(other, entry)));
  const without = { ...calendar, entries: others };
  return entry.kind === usualKind(without, entry) ? usualKind(without, to) : entry.kind;
}
