import type { ClockTime, IsoDate } from './dates';

export interface WallClock {
  date: IsoDate;
  time: ClockTime;
}

const formats = new Map<string, Intl.DateTimeFormat>();

function formatFor(timeZone: string): Intl.DateTimeFormat {
  let format = formats.get(timeZone);
  if (!format) {
    // Swedish short formats are ISO 8601: "2027-02-01 09:05".
    format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    formats.set(timeZone, format);
  }
  return format;
}

/** What a clock in `timeZone` shows. For the server only: phones' zone support is unreliable. */
export function wallClock(instant: Date | string, timeZone: string): WallClock {
  const text = formatFor(timeZone).format(new Date(instant));
  return { date: text.slice(0, 10), time: text.slice(-5) };
}

/** What the same clock shows that much later. It needs no zone, and so misses a change of the clocks. */
export function clockAfter({ date, time }: WallClock, elapsedMs: number): WallClock {
  const text = new Date(Date.parse(`${date}T${time}Z`) + elapsedMs).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** Intl takes abbreviations too, but reads BST as Bangladesh and gives EST no summer time. */
export function isTimeZone(name: string): boolean {
  try {
    return /^UTC$|\//i.test(name) && Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

/** The instant at which a clock in `timeZone` shows that date and time. */
export function instantOf({ date, time }: WallClock, timeZone: string): Date {
  const asIfUtc = Date.parse(`${date}T${time}Z`);
  const offsetAt = (instant: number): number => {
    const shown = wallClock(new Date(instant), timeZone);
    return Date.parse(`${shown.date}T${shown.time}Z`) - new Date(instant).setUTCSeconds(0, 0);
  };
  // Twice, because the first guess may fall on the other side of a change of the clocks.
  return new Date(asIfUtc - offsetAt(asIfUtc - offsetAt(asIfUtc)));
}
