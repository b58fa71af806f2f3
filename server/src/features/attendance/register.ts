import type { DayState, MonthTotals } from '@school-hr/core/contract/attendance';
import type { Download, Page } from '@school-hr/core/contract/fields';
import type { registerRoutes, RegisterRow } from '@school-hr/core/contract/register';
import type { InputOf } from '@school-hr/core/contract/route';
import { workDay, type WorkDay } from '@school-hr/core/rules/calendar';
import { datesIn, type IsoDate } from '@school-hr/core/rules/dates';
import { stateOf } from '@school-hr/core/rules/dayStatus';
import { isEmployedOn } from '@school-hr/core/rules/employment';
import { inForce } from '@school-hr/core/rules/timeline';
import { loadMayDecide } from '../../access/mayDecide';
import { usersInView, type ScopedWork } from '../../access/scope';
import { fetchPage, mapPage } from '../../db/paging';
import { andMatches } from '../../db/search';
import { sql } from '../../db/sql';
import { csvFile, type Cell } from '../../files/tables';
import { loadCalendar } from '../calendar';
import { EMPLOYEES, postingsOf, type Employee } from '../people';
import { inMonthOf } from './month';
import { TOTALS } from './records';

interface MonthRow {
  recorded: Record<IsoDate, DayState> | null;
  totals: MonthTotals;
}

export async function listRegister(
  work: ScopedWork,
  { month, branchId, q, ...paging }: InputOf<typeof registerRoutes.list>,
): Promise<Page<RegisterRow>> {
  const dates = datesIn(month);
  const page = await fetchPage<Employee & { month: MonthRow }>(
    work.db,
    {
      // A subquery, so that it runs only for the rows of the page.
      select: sql`e.id, e.user_id, u.name, u.role, u.branch_id, e.code, e.designation, e.join_date, e.exit_date,
        (select json_build_object('totals', ${TOTALS},
          'recorded', json_object_agg(a.date, case when a.held then 'held' else a.status end))
        from attendance a where ${inMonthOf(sql`e.id`, month)}) as month`,
      from: EMPLOYEES,
      where: sql`${await usersInView(work, branchId)} ${andMatches('e.search_text', q)}
        and e.join_date <= ${dates.at(-1)} and (e.exit_date is null or e.exit_date >= ${dates[0]})`,
      orderBy: ['lower(u.name)', 'u.id'],
    },
    paging,
  );
  const calendar = await loadCalendar(work);
  const postings = await postingsOf(
    work,
    page.items.map(({ id }) => id),
  );
  const mayDecide = await loadMayDecide(work);

  // Most people share a branch and a week, so each date is worked out once for them all.
  const known = new Map<string, WorkDay>();
  function workDayOf(employeeId: string, date: IsoDate): WorkDay {
    const posting = inForce(postings.get(employeeId) ?? [], date);
    const key = `${date} ${posting.branchId} ${posting.week}`;
    const day = known.get(key) ?? workDay(calendar, posting, date);
    known.set(key, day);
    return day;
  }

  return mapPage(page, ({ month: { recorded, totals }, ...employee }) => {
    const states = dates.map(date =>
      stateOf(recorded?.[date], {
        isEmployed: isEmployedOn(employee, postings.get(employee.id) ?? [], date),
        workDay: workDayOf(employee.id, date),
      }),
    );
    return { ...employee, states, totals, mayMark: mayDecide(employee) };
  });
}

const STATE_WORDS: Record<DayState, string> = {
  present: 'Present',
  late: 'Late',
  outside: 'Outside',
  absent: 'Absent',
  held: 'On hold',
  on_leave: 'Leave',
  excused: 'Excused',
  holiday: 'Holiday',
  off: 'Off',
};

const TOTAL_HEADINGS = {
  present: 'Days present',
  late: 'Late arrivals',
  outside: 'Days outside',
  absent: 'Days absent',
  held: 'Days on hold',
  onLeave: 'Days on leave',
} satisfies Partial<Record<keyof MonthTotals, string>>;
const TOTALLED = Object.keys(TOTAL_HEADINGS) as (keyof typeof TOTAL_HEADINGS)[];

const ROWS_AT_A_TIME = 1000;

export async function exportRegister(
  work: ScopedWork,
  input: InputOf<typeof registerRoutes.csv>,
): Promise<Download> {
  const rows: Cell[][] = [];
  let cursor: string | undefined;
  do {
    const page = await listRegister(work, { ...input, limit: ROWS_AT_A_TIME, cursor });
    for (const { code, name, designation, states, totals } of page.items) {
      rows.push([
        code,
        name,
        designation,
        ...states.map(state => state && STATE_WORDS[state]),
        ...TOTALLED.map(total => totals[total]),
        { amount: (totals.minutes / 60).toFixed(2) },
      ]);
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return csvFile({
    name: `attendance-${input.month}`,
    headings: [
      'Code',
      'Name',
      'Designation',
      ...datesIn(input.month),
      ...Object.values(TOTAL_HEADINGS),
      'Hours',
    ],
    rows,
  });
}
