import { workDay, type Calendar, type Share } from '@school-hr/core/rules/calendar';
import { weekdayOf, type IsoDate } from '@school-hr/core/rules/dates';
import { sql, type Sql } from '../../db/sql';

const OWN_SHARES: (Share | null)[] = [null, 0, 0.5, 1];

/**
 * `workDay(...).due` as an expression on `postings p`, for counting thousands of people in SQL.
 * On one date the answer depends only on the branch and on that weekday of the person's own week,
 * so the rule is asked once for each such pair and the database looks the answer up.
 */
export function dueOn(calendar: Calendar, date: IsoDate): Sql {
  const branchIds = [...calendar.termsByBranch.keys()];
  const answers = branchIds.map(branchId =>
    OWN_SHARES.map(own => {
      const week = own === null ? null : Array<Share>(7).fill(own);
      return workDay(calendar, { branchId, week }, date).due;
    }),
  );
  return sql`(${answers}::real[])
    [array_position(${branchIds}::uuid[], p.branch_id)]
    [coalesce(p.week[${weekdayOf(date)}] * 2 + 2, 1)::int]`;
}
