import {
  addDays,
  addMonths,
  BEGINNING,
  earlier,
  firstDayOf,
  later,
  monthOf,
  type IsoDate,
} from '../dates';
import { inForce, type Dated } from '../timeline';

/** From `startsOn`, leave years begin in this month: 1 for January. */
export interface YearStart extends Dated {
  month: number;
}

export interface LeaveYear {
  start: IsoDate;
  end: IsoDate;
}

export const CALENDAR_YEARS: readonly YearStart[] = [{ startsOn: BEGINNING, month: 1 }];

/** The leave year that holds a date. The first one after a change of month is short. */
export function leaveYearOf(starts: readonly YearStart[], date: IsoDate): LeaveYear {
  const { startsOn, month } = inForce(starts, date);
  const first = addMonths(monthOf(date), -((Number(date.slice(5, 7)) - month + 12) % 12));
  const following = firstDayOf(addMonths(first, 12));
  const nextChange = starts.find(change => change.startsOn > date)?.startsOn ?? following;
  return {
    start: later(firstDayOf(first), startsOn),
    end: addDays(earlier(following, nextChange), -1),
  };
}

export function yearAfter(starts: readonly YearStart[], year: LeaveYear): LeaveYear {
  return leaveYearOf(starts, addDays(year.end, 1));
}

export function within<T extends { date: IsoDate }>(year: LeaveYear, items: readonly T[]): T[] {
  return items.filter(({ date }) => year.start <= date && date <= year.end);
}

/** "2027", or "2026–27". */
export function nameOfYear({ start, end }: LeaveYear): string {
  const first = start.slice(0, 4);
  return end.startsWith(first) ? first : `${first}–${end.slice(2, 4)}`;
}
