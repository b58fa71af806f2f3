import type { Page } from '@school-hr/core/contract/fields';
import type { LeaveRequest, leaveRoutes } from '@school-hr/core/contract/leave';
import type { InputOf } from '@school-hr/core/contract/route';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { formatRange } from '@school-hr/core/rules/format';
import type { Subject } from '../../access/admins';
import { loadMayDecide } from '../../access/mayDecide';
import { scoped, usersInView, type ScopedWork } from '../../access/scope';
import { fetchPage, mapPage } from '../../db/paging';
import { sql, when, type Sql } from '../../db/sql';
import { holdCalendar } from '../calendar';
import { EMPLOYEES, findEmployees, requireEmployee, type Employee } from '../people';

/** What the rules need of a request. */
export type Booking = Pick<
  LeaveRequest,
  'id' | 'employeeId' | 'typeId' | 'start' | 'end' | 'half' | 'state' | 'days' | 'unpaidDays'
>;

export type RequestRow = Omit<LeaveRequest, 'mayDecide' | 'mayCancel' | 'mayWithdraw'> & Subject;

const REQUESTS = sql`${EMPLOYEES} join leave_requests r on r.employee_id = e.id`;

export const BOOKING_COLUMNS = sql`r.id, r.employee_id, r.type_id, r.starts_on as start,
  r.ends_on as end, r.half, r.state, r.days, r.unpaid_days`;

export const NAME_COLUMNS = sql`u.name as employee_name,
  (select name from leave_types where id = r.type_id) as type_name`;

const COLUMNS = sql`${BOOKING_COLUMNS}, ${NAME_COLUMNS}, r.half is not null as half_day, r.reason,
  r.reviewer_id, r.comment, r.created_at, e.user_id, u.role, u.branch_id,
  (select name from users where id = r.reviewer_id) as reviewer_name,
  case when r.change_state is not null then json_build_object('state', r.change_state,
    'end', r.change_end, 'reason', r.change_reason, 'comment', r.change_comment) end as change`;

/** A condition on `leave_requests r`: pending or approved, and touching these dates. */
export function standsBetween(start: IsoDate, end: IsoDate): Sql {
  return sql`r.state in ('pending', 'approved')
    and daterange(r.starts_on, r.ends_on, '[]') && daterange(${start}, ${end}, '[]')`;
}

/** A condition: `leave_days d` is charged to the approved request `r`. Requests never overlap. */
export const CHARGED_TO_REQUEST = sql`r.state = 'approved' and d.employee_id = r.employee_id
  and d.date between r.starts_on and r.ends_on and d.half = coalesce(r.half, d.half)`;

/** "leave for 8 Feb – 12 Feb 2027". Others may see a banner, so it does not name the type. */
export function inWords({ start, end }: Pick<Booking, 'start' | 'end'>): string {
  return `leave for ${formatRange(start, end)}`;
}

async function presenter(work: ScopedWork): Promise<(row: RequestRow) => LeaveRequest> {
  const decides = await loadMayDecide(work);
  return row => {
    const isOwn = row.userId === work.actor.userId;
    const isWaiting = row.state === 'pending' || row.change?.state === 'pending';
    return {
      ...row,
      mayDecide: isWaiting && decides(row),
      mayCancel: isWaiting && isOwn,
      mayWithdraw: !isWaiting && row.state === 'approved' && (isOwn || decides(row)),
    };
  };
}

export async function requireRequest(work: ScopedWork, id: string): Promise<RequestRow> {
  const row = await work.db.first<RequestRow>(sql`
    select ${COLUMNS} from ${REQUESTS}
    where r.id = ${id} and r.institution_id = ${work.institution.id}`);
  return scoped(work, 'leave request', row);
}

/** A request as it is once no other change to its employee's leave is under way. */
export async function lockRequest(
  work: ScopedWork,
  id: string,
): Promise<{ request: RequestRow; employee: Employee }> {
  await holdCalendar(work);
  const [found] = await findEmployees(
    work,
    sql`e.id = (select employee_id from leave_requests where id = ${id}) for no key update`,
  );
  const employee = scoped(work, 'leave request', found);
  return { employee, request: await requireRequest(work, id) };
}

export async function readRequest(work: ScopedWork, id: string): Promise<LeaveRequest> {
  return (await presenter(work))(await requireRequest(work, id));
}

export async function listRequests(
  work: ScopedWork,
  { employeeId, branchId, state, ...paging }: InputOf<typeof leaveRoutes.list>,
): Promise<Page<LeaveRequest>> {
  if (employeeId) {
    await requireEmployee(work, employeeId);
  }
  const page = await fetchPage<RequestRow>(
    work.db,
    {
      select: COLUMNS,
      from: REQUESTS,
      where: sql`r.institution_id = ${work.institution.id} and ${await usersInView(work, branchId)}
        ${when(employeeId, sql`and r.employee_id = ${employeeId}`)}
        ${when(state, sql`and r.state = ${state}`)}`,
      orderBy: ['r.starts_on', 'r.id'],
      descending: true,
    },
    paging,
  );
  return mapPage(page, await presenter(work));
}
