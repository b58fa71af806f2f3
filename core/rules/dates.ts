/** A calendar date, `YYYY-MM-DD`. Dates compare correctly as strings. */
export type IsoDate = string;
/** `YYYY-MM` */
export type IsoMonth = string;
/** A wall-clock time, `HH:mm`. */
export type ClockTime = string;

/** The open ends of a dated record, so that no comparison has to handle null. */
export const BEGINNING: IsoDate = '1900-01-01';
export const FOREVER: IsoDate = '9999-12-31';

// All arithmetic is in UTC, where every day has the same length, whatever zone the process is in.
export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export function addDays(date: IsoDate, days: number): IsoDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(start: IsoDate, end: IsoDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** Every date from `start` to `end`, both included. */
export function datesBetween(start: IsoDate, end: IsoDate): IsoDate[] {
  return Array.from({ length: daysBetween(start, end) + 1 }, (_, index) => addDays(start, index));
}

/** 1 for Monday to 7 for Sunday. */
export function weekdayOf(date: IsoDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function monthOf(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function addMonths(month: IsoMonth, months: number): IsoMonth {
  const count = Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1 + months;
  return `${Math.floor(count / 12)}-${String((count % 12) + 1).padStart(2, '0')}`;
}

export function firstDayOf(month: IsoMonth): IsoDate {
  return `${month}-01`;
}

export function lastDayOf(month: IsoMonth): IsoDate {
  return addDays(firstDayOf(addMonths(month, 1)), -1);
}

export function datesIn(month: IsoMonth): IsoDate[] {
  return datesBetween(firstDayOf(month), lastDayOf(month));
}

export function earlier(a: IsoDate, b: IsoDate): IsoDate {
  return a < b ? a : b;
}

export function later(a: IsoDate, b: IsoDate): IsoDate {
  return a > b ? a : b;
}

export function minutesOf(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}
