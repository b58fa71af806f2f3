import type { cycleRoutes, Overview } from '@school-hr/core/contract/cycles';
import type { InputOf } from '@school-hr/core/contract/route';
import { spreadOf } from '@school-hr/core/rules/evaluation';
import type { ScopedWork } from '../../access/scope';
import { join, raw, sql, type Sql } from '../../db/sql';
import { EMPLOYEES } from '../people';
import { requireCycle, type CycleRow } from './cycles';
import { COUNTS, isIn, isOverseen, mayKnowOf, STAGE, SUMS } from './roster';

const MOST_AVERAGES = 200;
const AVERAGE = sql`round(avg(points) / 100, 2)`;

/** The highest first. Beyond the limit, the smallest groups are left out. */
function averages(groups: Sql): Sql {
  return sql`(select coalesce(json_agg(g order by average desc, name), '[]')
    from (${groups} order by count desc limit ${MOST_AVERAGES}) as g)`;
}

interface ByPerson extends Pick<Overview, 'drafts' | 'selfReviews' | 'average' | 'byDepartment'> {
  stages: Partial<Overview['stages']> | null;
  tallies: { points: number; count: number }[] | null;
}

async function sumUpPeople(
  work: ScopedWork,
  cycle: CycleRow,
  branchId?: string | null,
): Promise<ByPerson> {
  // Unfiltered full joins are never run as loops, however small the planner takes a new cycle to be.
  const everyone = sql`
    select e.department, ${STAGE} as stage, f.*, ${await isOverseen(work, cycle, branchId)} as is_overseen
    from ${EMPLOYEES} and u.institution_id = ${work.institution.id}
      full join (
        select employee_id, ${SUMS} from evaluations v where cycle_id = ${cycle.id} group by employee_id
      ) as f on f.employee_id = e.id
      full join (select * from evaluation_results where cycle_id = ${cycle.id}) as r on r.employee_id = e.id`;
  return work.db.one(sql`
    with everyone as materialized (${everyone}),
      people as not materialized (select * from everyone where is_overseen),
      scored as not materialized (select * from people where points is not null)
    select coalesce(sum(drafts), 0) as drafts, coalesce(sum(self_reviews), 0) as self_reviews,
      ${AVERAGE} as average,
      (select json_object_agg(stage, count)
        from (select stage, count(*) from people group by stage) as g) as stages,
      (select json_agg(g) from (select points, count(*) from scored group by points) as g) as tallies,
      ${averages(sql`select department as name, count(*), ${AVERAGE} as average from scored group by department`)} as by_department
    from people`);
}

async function sumUpForms(
  work: ScopedWork,
  cycle: CycleRow,
  branchId?: string | null,
): Promise<Pick<Overview, 'byEvaluator'> & { count: number; means: number[] }> {
  const means = cycle.criteria.map((_, index) => raw(`round(avg(scores[${index + 1}]), 2)`));
  const known = sql`select e.id from ${EMPLOYEES} where ${await mayKnowOf(work, cycle, branchId)}`;
  return work.db.one(sql`
    with forms as (
      select v.evaluator_id, v.evaluator_name, v.scores, v.points from evaluations v
      where v.cycle_id = ${cycle.id} and ${COUNTS} and ${isIn(known, sql`v.employee_id`)})
    select count(*), json_build_array(${join(means)}) as means,
      ${averages(sql`select max(evaluator_name) as name, count(*), ${AVERAGE} as average from forms group by evaluator_id`)} as by_evaluator
    from forms`);
}

export async function readOverview(
  work: ScopedWork,
  { id, branchId }: InputOf<typeof cycleRoutes.overview>,
): Promise<Overview> {
  const cycle = await requireCycle(work, id);
  const [people, { count, means, byEvaluator }] = await Promise.all([
    sumUpPeople(work, cycle, branchId),
    sumUpForms(work, cycle, branchId),
  ]);
  return {
    ...people,
    stages: { missing: 0, scored: 0, released: 0, acknowledged: 0, ...people.stages },
    spread: spreadOf(people.tallies ?? []),
    byCriterion: cycle.criteria.flatMap(({ name }, index) =>
      means[index] ? [{ name, count, average: means[index] }] : [],
    ),
    byEvaluator,
  };
}
