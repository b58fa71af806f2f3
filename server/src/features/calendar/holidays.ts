import { randomUUID } from 'node:crypto';
import type { Page } from '@school-hr/core/contract/fields';
import {
  rangeProblem,
  type Holiday,
  type HolidayFields,
  type holidayRoutes,
} from '@school-hr/core/contract/holidays';
import type { InputOf } from '@school-hr/core/contract/route';
import { kindAfterMove, usualKind, type CalendarEntry } from '@school-hr/core/rules/calendar';
import { differences, isEmpty } from '@school-hr/core/rules/changes';
import { BEGINNING, earlier, FOREVER, later } from '@school-hr/core/rules/dates';
import { reachOf } from '../../access/policy';
import {
  branchInView,
  isInScope,
  requireBranch,
  scoped,
  type ScopedWork,
} from '../../access/scope';
import { fetchPage, mapPage } from '../../db/paging';
import { rowsOf, sql, when } from '../../db/sql';
import { conflict, forbidden, invalid } from '../../errors';
import { audit, edited } from '../../work/audit';
import { createOnce } from '../../work/createOnce';
import { changeCalendar, loadCalendar, type CalendarChange } from './calendar';

type HolidayRow = Omit<Holiday, 'mayEdit'>;

const HOLIDAYS = sql`holidays h left join branches b on b.id = h.branch_id`;
const COLUMNS = sql`
  h.id, h.name, h.kind, h.starts_on as start, h.ends_on as end, h.branch_id, b.name as branch_name`;

export const ALREADY_LISTED = conflict('The calendar already has that on those dates.', 'name');

function present(work: ScopedWork, row: HolidayRow): Holiday {
  const reach = reachOf(work.actor.role, 'branches.manage');
  return { ...row, mayEdit: reach !== undefined && isInScope({ ...work, reach }, row) };
}

async function requireHoliday(work: ScopedWork, id: string): Promise<HolidayRow> {
  const row = await work.db.first<HolidayRow>(sql`
    select ${COLUMNS} from ${HOLIDAYS} where h.id = ${id} and h.institution_id = ${work.institution.id}`);
  return scoped(work, 'holiday', row);
}

async function assertAllowed(work: ScopedWork, entries: readonly HolidayFields[]): Promise<void> {
  for (const branchId of new Set(entries.map(entry => entry.branchId))) {
    if (branchId) {
      await requireBranch(work, branchId);
    } else if (!isInScope(work, { branchId: null })) {
      throw forbidden('Only an Admin can change the calendar of every branch. Choose your branch.');
    }
  }
  const problem = entries.map(rangeProblem).find(Boolean);
  if (problem) {
    throw invalid('end', problem);
  }
}

/** The smallest change that covers both. */
function spanning(a: CalendarChange, b: CalendarChange): CalendarChange {
  return {
    branchId: a.branchId === b.branchId ? a.branchId : null,
    start: earlier(a.start, b.start),
    end: later(a.end, b.end),
  };
}

export async function listHolidays(
  work: ScopedWork,
  { from = BEGINNING, to = FOREVER, branchId, ...paging }: InputOf<typeof holidayRoutes.list>,
): Promise<Page<Holiday>> {
  const only = await branchInView(work, branchId);
  const page = await fetchPage<HolidayRow>(
    work.db,
    {
      select: COLUMNS,
      from: HOLIDAYS,
      where: sql`h.institution_id = ${work.institution.id}
        and h.starts_on <= ${to} and h.ends_on >= ${from}
        ${when(only, sql`and (h.branch_id is null or h.branch_id = ${only})`)}`,
      orderBy: ['h.starts_on', 'h.id'],
    },
    paging,
  );
  return mapPage(page, row => present(work, row));
}

/**
 * Adds entries as one change, leaving out those whose name, dates and branch the calendar already
 * has. Answers with how many were new.
 */
export async function addHolidays(
  work: ScopedWork,
  entries: readonly (HolidayFields & { id?: string })[],
): Promise<number> {
  await assertAllowed(work, entries);
  let added: (CalendarEntry & { id: string })[] = [];
  await changeCalendar(work, async () => {
    const calendar = await loadCalendar(work);
    const rows = entries.map(({ id = randomUUID(), branchId = null, kind, ...entry }) => ({
      ...entry,
      id,
      branchId,
      kind: kind ?? usualKind(calendar, { ...entry, branchId }),
    }));
    added = await work.db.all(sql`
      insert into holidays (institution_id, id, branch_id, name, kind, starts_on, ends_on)
      select ${work.institution.id}, given.*
      from ${rowsOf(rows, { id: 'uuid', branchId: 'uuid', name: 'text', kind: 'text', start: 'date', end: 'date' })}
      on conflict do nothing
      returning id, branch_id, name, kind, starts_on as start, ends_on as end`);
    added.forEach(({ id, ...after }) =>
      audit(work, { action: 'holiday.added', recordId: id, after }),
    );
    return added[0] ? added.reduce(spanning, added[0]) : null;
  });
  return added.length;
}

export async function addHoliday(
  work: ScopedWork,
  input: InputOf<typeof holidayRoutes.add>,
): Promise<Holiday> {
  const holidayId = await createOnce(work, 'holidays', input.id, async id => {
    if ((await addHolidays(work, [{ ...input, id }])) === 0) {
      throw ALREADY_LISTED;
    }
  });
  return present(work, await requireHoliday(work, holidayId));
}

export async function editHoliday(
  work: ScopedWork,
  { id, ...wanted }: InputOf<typeof holidayRoutes.edit>,
): Promise<Holiday> {
  await changeCalendar(work, async () => {
    const before = await requireHoliday(work, id);
    const after = { ...before, ...differences(before, wanted) };
    await assertAllowed(work, [after]);
    after.kind = wanted.kind ?? kindAfterMove(await loadCalendar(work), before, after);
    const change = differences(before, after);
    if (isEmpty(change)) {
      return null;
    }
    await work.db.run(sql`
      update holidays set name = ${after.name}, kind = ${after.kind}, branch_id = ${after.branchId},
        starts_on = ${after.start}, ends_on = ${after.end}
      where id = ${id}`);
    audit(work, { action: 'holiday.edited', recordId: id, ...edited(before, change) });
    return spanning(before, after);
  });
  return present(work, await requireHoliday(work, id));
}

export function removeHoliday(work: ScopedWork, id: string): Promise<void> {
  return changeCalendar(work, async () => {
    const before = await requireHoliday(work, id);
    await work.db.run(sql`delete from holidays where id = ${id}`);
    audit(work, { action: 'holiday.deleted', recordId: id, before });
    return before;
  });
}
