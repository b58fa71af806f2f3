import { addMonths, type IsoMonth } from '../dates';

const ordinalOf = (month: IsoMonth): number =>
  Number(month.slice(0, 4)) * 12 + Number(month.slice(5));

/** How many months there are from `first` to `last`, both included. */
export function countMonths(first: IsoMonth, last: IsoMonth): number {
  return ordinalOf(last) - ordinalOf(first) + 1;
}

/** The financial year that holds `month`. `startsIn` is 1 for January to 12 for December. */
export function financialYearOf(
  month: IsoMonth,
  startsIn: number,
): { first: IsoMonth; last: IsoMonth } {
  const first = addMonths(month, -((ordinalOf(month) - startsIn) % 12));
  return { first, last: addMonths(first, 11) };
}
