import { addMonths, earlier, monthOf, type IsoDate, type IsoMonth } from '../dates';

/**
 * The month that a new run most likely pays. Before any run, it is the one that holds most of the
 * days lately worked, so that a first payroll on the 1st is for the month just ended.
 */
export function monthDue(
  today: IsoDate,
  lastRun: IsoMonth | undefined,
  latelyWorked: readonly IsoDate[],
): IsoMonth {
  return lastRun
    ? earlier(addMonths(lastRun, 1), monthOf(today))
    : monthOf(latelyWorked[Math.floor(latelyWorked.length / 2)] ?? today);
}
