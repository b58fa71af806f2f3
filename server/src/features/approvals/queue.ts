import type { Approval, ApprovalCounts, approvalRoutes } from '@school-hr/core/contract/approvals';
import type { InputOf, ReplyOf } from '@school-hr/core/contract/route';
import { wallClock } from '@school-hr/core/rules/zone';
import { usersToDecide } from '../../access/decidable';
import type { ScopedWork } from '../../access/scope';
import { fetchPage, mapPage } from '../../db/paging';
import { sql, when, type Queryable, type Sql } from '../../db/sql';
import { PENDING_CORRECTIONS } from '../attendance';
import { PENDING_LEAVE } from '../leave';
import { EMPLOYEES } from '../people';

const REQUESTS = sql`
  select 'leave' as kind, id, institution_id, employee_id, ask, type_name,
    starts_on, ends_on, days, new_end, reason, asked_at
  from ${PENDING_LEAVE} l
  union all
  select 'correction', id, institution_id, employee_id, 'correct', null,
    date, date, null, null, reason, created_at
  from ${PENDING_CORRECTIONS} c`;

// `offset 0` makes the planner look up each applicant, where it would read the whole staff list.
const APPLICANTS = sql`lateral (
  select u.*, e.department from ${EMPLOYEES} where e.id = q.employee_id offset 0) u`;

async function waitingForUser(work: ScopedWork, branchId?: string | null): Promise<Sql> {
  return sql`q.institution_id = ${work.institution.id} and ${await usersToDecide(work, branchId)}`;
}

function count(db: Queryable, waiting: Sql): Promise<ApprovalCounts> {
  return db.one(sql`
    select count(*) filter (where kind = 'leave') as leave,
      count(*) filter (where kind = 'correction') as correction
    from (${REQUESTS}) q, ${APPLICANTS} where ${waiting}`);
}

/** How many requests of each kind the user's Approvals list holds. */
export async function countApprovals(
  work: ScopedWork,
  branchId?: string | null,
): Promise<ApprovalCounts> {
  return count(work.db, await waitingForUser(work, branchId));
}

export async function listApprovals(
  work: ScopedWork,
  { kind, branchId, ...paging }: InputOf<typeof approvalRoutes.list>,
): Promise<ReplyOf<typeof approvalRoutes.list>> {
  const waiting = await waitingForUser(work, branchId);
  const page = await fetchPage<Omit<Approval, 'askedOn'> & { askedAt: string }>(
    work.db,
    {
      select: sql`q.kind, q.id, q.ask, q.employee_id, u.name as employee_name, u.department,
        (select name from branches where id = u.branch_id) as branch_name, q.type_name,
        q.starts_on as start, q.ends_on as end, q.days, q.new_end, q.reason, q.asked_at`,
      from: sql`(${REQUESTS} order by asked_at, id) q, ${APPLICANTS}`,
      where: sql`${waiting} ${when(kind, sql`and q.kind = ${kind}`)}`,
      orderBy: ['q.asked_at', 'q.id'],
    },
    paging,
  );
  return {
    ...mapPage(page, row => ({
      ...row,
      askedOn: wallClock(row.askedAt, work.institution.timezone).date,
    })),
    counts: await count(work.db, waiting),
  };
}
