import type { Cycle } from '@school-hr/core/contract/cycles';
import type { Page } from '@school-hr/core/contract/fields';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { isInScope, type ScopedWork } from '../../access/scope';
import { fetchPage, mapPage, type Paging } from '../../db/paging';
import { empty, raw, sql, type Sql } from '../../db/sql';
import { conflict, forbidden, notFound } from '../../errors';

export interface CycleRow extends Omit<Cycle, 'state' | 'branchName' | 'frozen' | 'may'> {
  releasedOn: IsoDate | null;
}
type DescribedCycle = CycleRow & Pick<Cycle, 'branchName' | 'frozen'>;

const COLUMNS = sql`c.id, c.name, c.period_start, c.period_end, c.due_date, c.criteria,
  c.self_review, c.branch_id, c.departments, c.released_on`;

// Ordered by the index, or the planner hopes for an early match and reads past cycles instead.
const DESCRIBED_COLUMNS = sql`${COLUMNS},
  (select name from branches where id = c.branch_id) as branch_name,
  (select employee_id from evaluations
    where cycle_id = c.id and (0 < any(scores) or '' <> any(remarks))
    order by employee_id limit 1) is not null as frozen`;

function isVisible({ reach, actor }: ScopedWork): Sql {
  return reach === 'institution'
    ? sql`true`
    : sql`(c.branch_id is null or c.branch_id = ${actor.branchId}
        or exists (select from evaluations where evaluator_id = ${actor.userId} and cycle_id = c.id))`;
}

function present(work: ScopedWork, row: DescribedCycle): Cycle {
  return {
    ...row,
    state: row.releasedOn ? 'released' : 'open',
    may: { edit: isInScope(work, row) },
  };
}

/** Forms are written under a `share` lock, so that an edit or a release sees all of them or none. */
export async function requireCycle(
  work: ScopedWork,
  id: string,
  lock?: 'share' | 'update',
): Promise<CycleRow> {
  const cycle = await work.db.first<CycleRow & { isVisible: boolean }>(sql`
    select ${COLUMNS}, ${isVisible(work)} as is_visible from cycles c
    where c.id = ${id} and c.institution_id = ${work.institution.id}
    ${lock ? raw(`for ${lock}`) : empty}`);
  if (!cycle) {
    throw notFound('cycle');
  }
  if (!cycle.isVisible) {
    throw forbidden('You do not have access to that cycle.');
  }
  return cycle;
}

export function assertOpen(cycle: CycleRow): void {
  if (cycle.releasedOn) {
    throw conflict('This cycle has been released. An admin can reopen it.');
  }
}

export async function readCycle(work: ScopedWork, id: string): Promise<Cycle> {
  await requireCycle(work, id);
  return present(
    work,
    await work.db.one(sql`select ${DESCRIBED_COLUMNS} from cycles c where c.id = ${id}`),
  );
}

export async function listCycles(work: ScopedWork, paging: Paging): Promise<Page<Cycle>> {
  const page = await fetchPage<DescribedCycle>(
    work.db,
    {
      select: DESCRIBED_COLUMNS,
      from: sql`cycles c`,
      where: sql`c.institution_id = ${work.institution.id} and ${isVisible(work)}`,
      orderBy: ['c.period_end', 'c.id'],
      descending: true,
    },
    paging,
  );
  return mapPage(page, row => present(work, row));
}

const MOST_OPEN_CYCLES = 20;

export function findOpenCycles(work: ScopedWork): Promise<CycleRow[]> {
  return work.db.all(sql`
    select ${COLUMNS} from cycles c
    where c.institution_id = ${work.institution.id} and c.released_on is null and ${isVisible(work)}
    order by c.period_end desc limit ${MOST_OPEN_CYCLES}`);
}
