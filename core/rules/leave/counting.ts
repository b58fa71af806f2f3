import { workDay, type Calendar, type Posting } from '../calendar';
import { datesBetween, type IsoDate } from '../dates';
import { isEmployedOn } from '../employment';
import { inForce } from '../timeline';

export type Half = 'first' | 'second';

export interface Span {
  start: IsoDate;
  end: IsoDate;
  /** Null for whole days. */
  half: Half | null;
}

export interface Worker {
  joinDate: IsoDate;
  exitDate: IsoDate | null;
  postings: readonly Posting[];
}

export interface LeaveDate {
  date: IsoDate;
  /** How much of a working day it counts as. */
  days: number;
  /** The halves to charge. */
  halves: Half[];
  /** Why the person is not due at work, if they are not. */
  off: string | null;
}

// A half working day is taken to be the first half.
const HALVES: Half[] = ['first', 'second'];

/** Each date of a request. Unpaid leave also charges its vacation days, which would else be paid. */
export function countDates(
  calendar: Calendar,
  worker: Worker,
  span: Span,
  type: { paid: boolean },
): LeaveDate[] {
  const askedOf = (share: number): Half[] =>
    HALVES.slice(0, share * 2).filter(half => half === (span.half ?? half));

  return datesBetween(span.start, span.end).map(date => {
    if (!isEmployedOn(worker, worker.postings, date)) {
      return { date, days: 0, halves: [], off: 'Not employed' };
    }
    const { due, share, name } = workDay(calendar, inForce(worker.postings, date), date);
    return {
      date,
      days: askedOf(due).length / 2,
      halves: askedOf(type.paid ? due : share),
      off: due === 0 ? (name ?? 'Weekly off') : null,
    };
  });
}
