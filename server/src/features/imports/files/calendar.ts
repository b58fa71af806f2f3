import ICAL from 'ical.js';
import { addDays, later, type IsoDate } from '@school-hr/core/rules/dates';
import { groupBy } from '@school-hr/core/rules/grouping';
import { excerpt, tidy } from '@school-hr/core/rules/sheets/text';
import { wallClock } from '@school-hr/core/rules/zone';
import { invalid } from '../../../errors';
import type { Work } from '../../../work/work';
import { overLimit, type Sheet } from './sheet';

const HEADINGS = { number: 0, cells: ['Name', 'First day', 'Last day', 'Remarks'] };
/** Repeating events are listed this far beyond the present year. */
const YEARS_AHEAD = 2;
const MOST_EVENTS = 20_000;

interface Occurrence {
  name: string;
  start: IsoDate;
  end: IsoDate;
  remarks: string;
}

/** The library searches without end for a date that a finer rule never gives, such as 30 February. */
function repeatsSimply({ component }: ICAL.Event): boolean {
  return component.getAllProperties('rrule').every(property => {
    const { freq, parts } = property.getFirstValue() as ICAL.Recur;
    const byWeekday = freq === 'WEEKLY' || freq === 'MONTHLY';
    return freq === 'YEARLY' || Object.keys(parts).every(part => byWeekday && part === 'BYDAY');
  });
}

function* occurrencesOf({ institution, today }: Work, event: ICAL.Event): Generator<Occurrence> {
  const local = (moment: ICAL.Time): { date: IsoDate; time: string } =>
    moment.zone === ICAL.Timezone.utcTimezone && !moment.isDate
      ? wallClock(moment.toJSDate(), institution.timezone)
      : { date: moment.toString().slice(0, 10), time: moment.toString().slice(11, 16) || '00:00' };
  if (!repeatsSimply(event)) {
    throw invalid(
      'file',
      `“${excerpt(event.summary)}” repeats in a way that cannot be read. Remove it from the file.`,
    );
  }
  const lastYear = Number(today.slice(0, 4)) + YEARS_AHEAD;
  const starts = event.iterator();
  for (let next = starts.next(); next; next = starts.next()) {
    if (event.isRecurring() && next.year > lastYear) {
      return;
    }
    const { item, startDate, endDate } = event.getOccurrenceDetails(next);
    const [from, until] = [local(startDate), local(endDate)];
    if (item.component.getFirstPropertyValue('status') !== 'CANCELLED') {
      yield {
        name: excerpt(tidy(item.summary ?? ''), 120) || 'Holiday',
        start: from.date,
        // An event ends just before its end, so one that ends at midnight leaves that day out.
        end: later(from.date, addDays(until.date, until.time === '00:00' ? -1 : 0)),
        remarks: tidy(item.description ?? ''),
      };
    }
  }
}

/** A sheet of events for each year, the nearest year first. */
export function readCalendar(work: Work, text: string): Sheet[] {
  const lines = text
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .map(line => line.trimEnd());
  const components = ICAL.Component.fromString(lines.join('\n')).getAllSubcomponents('vevent');
  const uidOf = (component: ICAL.Component): unknown => component.getFirstPropertyValue('uid');
  const isMoved = (component: ICAL.Component): boolean => component.hasProperty('recurrence-id');
  const moved = groupBy(components.filter(isMoved), uidOf);

  const events: Occurrence[] = [];
  for (const component of components.filter(each => !isMoved(each))) {
    const event = new ICAL.Event(component, { exceptions: moved.get(uidOf(component)) ?? [] });
    for (const occurrence of occurrencesOf(work, event)) {
      if (events.push(occurrence) > MOST_EVENTS) {
        throw overLimit(MOST_EVENTS, 'events');
      }
    }
  }
  events.sort((a, b) => a.start.localeCompare(b.start));
  // A year ahead is nearer than a year behind.
  const distance = (year: string): number =>
    Math.abs(Number(year) - Number(work.today.slice(0, 4)) - 0.1);
  return [...groupBy(events, ({ start }) => start.slice(0, 4))]
    .sort(([a], [b]) => distance(a) - distance(b))
    .map(([year, ofYear]) => ({
      name: year,
      rows: [
        HEADINGS,
        ...ofYear.map(({ name, start, end, remarks }, index) => ({
          number: index + 1,
          cells: [name, start, end, remarks],
        })),
      ],
    }));
}
