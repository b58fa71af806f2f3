import type { ResultSummary, resultRoutes } from '@school-hr/core/contract/evaluationResults';
import type { Page } from '@school-hr/core/contract/fields';
import type { InputOf } from '@school-hr/core/contract/route';
import { totalOf } from '@school-hr/core/rules/evaluation';
import type { ScopedWork } from '../../access/scope';
import { fetchPage, mapPage, type Paging } from '../../db/paging';
import { sql, type Sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { requireEmployee } from '../people';
import { COUNTS } from './roster';

interface ResultRow extends Omit<ResultSummary, 'total'> {
  points: number[];
  goals: string[][];
}

/** A person's released results that meet a condition on `cycles c` and the result `r`, latest first. */
export async function findResults(
  { db }: Work,
  employeeId: string | null,
  condition: Sql,
  paging: Paging,
): Promise<Page<ResultSummary & { goals: string[] }>> {
  const page = await fetchPage<ResultRow>(
    db,
    {
      select: sql`f.*, c.name as cycle_name, c.period_start, c.period_end, r.acknowledged_on`,
      from: sql`evaluation_results r join cycles c on c.id = r.cycle_id cross join lateral (
        select min(v.id::text) as id, array_agg(v.points) as points, json_agg(v.goals) as goals
        from evaluations v
        where v.cycle_id = r.cycle_id and v.employee_id = r.employee_id and ${COUNTS}) as f`,
      where: sql`r.employee_id = ${employeeId} and ${condition}`,
      orderBy: ['c.period_end', 'c.id'],
      descending: true,
    },
    paging,
  );
  return mapPage(page, row => ({
    ...row,
    total: totalOf(...row.points),
    goals: [...new Set(row.goals.flat())],
  }));
}

export async function listResults(
  work: ScopedWork,
  input: InputOf<typeof resultRoutes.list>,
): Promise<Page<ResultSummary>> {
  const employee = await requireEmployee(work, input.employeeId);
  return findResults(work, employee.id, sql`true`, input);
}
