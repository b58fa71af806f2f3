import type { Branch, branchRoutes } from '@school-hr/core/contract/branches';
import type { Page } from '@school-hr/core/contract/fields';
import type { InputOf } from '@school-hr/core/contract/route';
import {
  MONDAY_TO_FRIDAY,
  termsOn,
  type BranchTerms,
  type Calendar,
} from '@school-hr/core/rules/calendar';
import { differences, isEmpty } from '@school-hr/core/rules/changes';
import { BEGINNING, FOREVER } from '@school-hr/core/rules/dates';
import { changeFrom, inForce } from '@school-hr/core/rules/timeline';
import { branchInView, requireBranch, type ScopedWork } from '../../access/scope';
import { fetchPage, mapPage, type Paging } from '../../db/paging';
import { rowsOf, sql, when } from '../../db/sql';
import { audit, edited } from '../../work/audit';
import { createOnce } from '../../work/createOnce';
import type { Work } from '../../work/work';
import { changeCalendar, loadCalendar } from './calendar';

/** A check-in is judged against the fence once, so these change no recorded day. */
const FENCE_FIELDS = ['lat', 'lng', 'radiusM'];

function present(work: Work, calendar: Calendar, id: string, name: string): Branch {
  return { ...termsOn(calendar, id, work.today), id, name, institutionId: work.institution.id };
}

async function storeTerms(
  { db, institution }: Work,
  branchId: string,
  timeline: readonly BranchTerms[],
): Promise<void> {
  await db.run(sql`delete from branch_terms where branch_id = ${branchId}`);
  await db.run(sql`
    insert into branch_terms (institution_id, branch_id, starts_on, lat, lng, radius_m,
      work_start, work_end, grace_min, week, weekday_offs)
    select ${institution.id}, ${branchId}, given.*
    from ${rowsOf(timeline, { startsOn: 'date', lat: 'float8', lng: 'float8', radiusM: 'int', workStart: 'text', workEnd: 'text', graceMin: 'int', week: 'real[]', weekdayOffs: 'jsonb' })}`);
}

export async function readBranch(work: ScopedWork, id: string): Promise<Branch> {
  const { name } = await requireBranch(work, id);
  return present(work, await loadCalendar(work), id, name);
}

export async function listBranches(work: ScopedWork, paging: Paging): Promise<Page<Branch>> {
  const only = await branchInView(work);
  const calendar = await loadCalendar(work);
  const page = await fetchPage<{ id: string; name: string }>(
    work.db,
    {
      select: sql`id, name`,
      from: sql`branches`,
      where: sql`id = any(${[...calendar.termsByBranch.keys()]}) ${when(only, sql`and id = ${only}`)}`,
      orderBy: ['lower(name)'],
    },
    paging,
  );
  return mapPage(page, ({ id, name }) => present(work, calendar, id, name));
}

export async function addBranch(
  work: ScopedWork,
  { id: clientId, ...input }: InputOf<typeof branchRoutes.add>,
): Promise<Branch> {
  const { workEnd = null, week = MONDAY_TO_FRIDAY, weekdayOffs = [] } = input;
  const branchId = await createOnce(work, 'branches', clientId, id =>
    changeCalendar(work, async () => {
      await work.db.run(sql`
        insert into branches (id, institution_id, name) values (${id}, ${work.institution.id}, ${input.name})`);
      await storeTerms(work, id, [{ ...input, startsOn: BEGINNING, workEnd, week, weekdayOffs }]);
      audit(work, { action: 'branch.added', recordId: id, after: input });
      return null;
    }),
  );
  return readBranch(work, branchId);
}

export async function editBranch(
  work: ScopedWork,
  input: InputOf<typeof branchRoutes.edit>,
): Promise<Branch> {
  const { id, name, from = work.today } = input;
  const branch = await requireBranch(work, id);
  if (name && name !== branch.name) {
    await work.db.run(sql`update branches set name = ${name} where id = ${id}`);
    audit(work, { action: 'branch.renamed', recordId: id, ...edited(branch, { name }) });
  }
  await changeCalendar(work, async () => {
    const timeline = (await loadCalendar(work)).termsByBranch.get(id) ?? [];
    const replaced = inForce(timeline, from);
    const change = differences(replaced, input);
    if (isEmpty(change)) {
      return null;
    }
    await storeTerms(work, id, changeFrom(timeline, from, change));
    const { before } = edited(replaced, change);
    audit(work, { action: 'branch.edited', recordId: id, before, after: { ...change, from } });
    const movesOnlyTheFence = Object.keys(change).every(field => FENCE_FIELDS.includes(field));
    return movesOnlyTheFence ? null : { branchId: id, start: from, end: FOREVER };
  });
  return readBranch(work, id);
}
