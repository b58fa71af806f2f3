import {
  holidayFields,
  rangeProblem,
  type HolidayFields,
  type HolidayKind,
} from '@school-hr/core/contract/holidays';
import type { CalendarEntry } from '@school-hr/core/rules/calendar';
import { isInScope } from '../../../access/scope';
import { addHolidays, loadCalendar } from '../../calendar';
import { overLimit } from '../files/sheet';
import type { Choice, Importer } from '../importer';
import { MOST_ROWS_LISTED } from '../review';
import { branchField } from './commonFields';

type Values = HolidayFields & { remarks: string };

const KINDS: Choice<HolidayKind>[] = [
  {
    value: 'holiday',
    label: 'Holiday',
    also: ['Public holiday', 'National holiday', 'Bank holiday'],
  },
  { value: 'vacation', label: 'Vacation', also: ['Break'] },
  { value: 'makeup', label: 'Make-up day', also: ['Make-up', 'Working day'] },
];
const EVERY_BRANCH: Choice<string> = { value: '', label: 'All branches', also: ['All'] };

/** How calendar publishers mark the days that they list but nobody has off. */
const NO_DAY_OFF = /not a (?:public |bank )?holiday|^observance\b/i;

function covers(entry: CalendarEntry, { start, end, branchId, kind }: HolidayFields): boolean {
  const sameDates = entry.start === start && entry.end === end;
  const insideHoliday = entry.kind === 'holiday' && entry.start <= start && end <= entry.end;
  return (
    (entry.branchId === null || entry.branchId === branchId) &&
    (entry.kind === 'makeup') === (kind === 'makeup') &&
    (sameDates || insideHoliday)
  );
}

const { shape } = holidayFields;

export const holidayImporter: Importer<Values> = {
  tables: 'holidays',

  async fields(work) {
    const branch = await branchField(work);
    const anyBranch = {
      ...branch,
      choices: [...(branch.choices ?? []), EVERY_BRANCH],
      fallback: undefined,
      otherwise: EVERY_BRANCH.label,
    };
    return {
      name: {
        label: 'Name',
        headings: [
          'Holiday',
          'Holiday name',
          'Occasion',
          'Festival',
          'Event',
          'Title',
          'Subject',
          'Description',
        ],
        type: 'text',
        schema: shape.name,
      },
      start: {
        label: 'First day',
        headings: ['Start', 'Start date', 'From', 'From date', 'Date', 'Holiday date'],
        type: 'date',
        schema: shape.start,
      },
      end: {
        label: 'Last day',
        headings: ['End', 'End date', 'To', 'To date', 'Until'],
        type: 'date',
        schema: shape.end,
        otherwise: 'One day each',
      },
      kind: {
        label: 'Kind',
        headings: [],
        type: 'choice',
        choices: KINDS,
        otherwise: 'Vacation if over three working days',
      },
      branchId: isInScope(work, { branchId: null }) ? anyBranch : branch,
      remarks: { label: 'Remarks', headings: ['Notes', 'Comments'], type: 'text', readOnly: true },
    };
  },

  async plan(work, rows, review) {
    // Each must be on screen to be ticked.
    if (rows.length > MOST_ROWS_LISTED) {
      throw overLimit(MOST_ROWS_LISTED, 'holidays');
    }
    const { entries } = await loadCalendar(work);
    const byDates = new Map<string, HolidayFields>();
    for (const row of rows) {
      const { remarks = '', ...values } = row.values;
      if (!review.has(row, values, 'name', 'start')) {
        continue;
      }
      const { name, start, end = start, kind } = values;
      const holiday = { name, start, end, kind, branchId: values.branchId || null };
      const fault = rangeProblem(holiday);
      if (fault) {
        review.problem(row, 'end', fault);
      }
      const shown = { ...values, end: end === start ? undefined : end };
      if (entries.some(entry => covers(entry, holiday))) {
        review.list(row, 'unchanged', name, shown);
        continue;
      }
      const isTicked =
        review.options.ticked?.includes(row.number) ??
        ![name, remarks].some(text => NO_DAY_OFF.test(text));
      review.list(row, isTicked ? 'added' : 'skipped', name, shown);
      if (!isTicked) {
        continue;
      }
      const key = [start, end, holiday.branchId, kind].join();
      const twin = byDates.get(key);
      if (twin) {
        review.counts.added -= 1;
        review.notes.add('Events on the same date make one day off.');
        twin.name = twin.name.includes(name)
          ? twin.name
          : (shape.name.safeParse(`${twin.name} / ${name}`).data ?? twin.name);
      } else {
        byDates.set(key, holiday);
      }
    }
    return () => addHolidays(work, [...byDates.values()]);
  },
};
