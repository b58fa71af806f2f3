import type { Page } from '@school-hr/core/contract/fields';
import type {
  LeaveBalance,
  leaveBalanceRoutes,
  Ledger,
  LedgerLine,
} from '@school-hr/core/contract/leaveBalances';
import type { InputOf } from '@school-hr/core/contract/route';
import { later, type IsoDate } from '@school-hr/core/rules/dates';
import { groupBy } from '@school-hr/core/rules/grouping';
import { statementOn, totalDays } from '@school-hr/core/rules/leave/ledger';
import { leaveYearOf, within } from '@school-hr/core/rules/leave/years';
import { loadMayDecide } from '../../access/mayDecide';
import type { ScopedWork } from '../../access/scope';
import { fetchPage, mapPage } from '../../db/paging';
import { sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { requireEmployee, type Employee } from '../people';
import { openBooks, type Books } from './books';
import { loadLeaveTypes, requireType, TYPE_COLUMNS, TYPE_ORDER, type StoredType } from './policy';
import { BOOKING_COLUMNS, CHARGED_TO_REQUEST, type Booking } from './requests';

type Statement = LeaveBalance & { lines: LedgerLine[] };

/**
 * Gives any balance in these books for the leave year of `date`, with what has accrued by then
 * or by today, whichever is later. `pending` leaves out the request `exceptId`.
 */
export async function statementsOf(
  work: Work,
  books: Books,
  date: IsoDate = work.today,
  exceptId?: string,
): Promise<(employee: Employee, type: StoredType) => Statement> {
  const year = leaveYearOf(books.yearStarts, date);
  const requests = await work.db.all<Booking & { unpaidInYear: number }>(sql`
    select ${BOOKING_COLUMNS},
      (select count(*) / 2.0 from leave_days d where ${CHARGED_TO_REQUEST} and not d.paid
        and d.date between ${year.start} and ${year.end}) as unpaid_in_year
    from leave_requests r
    where r.employee_id = any(${books.employeeIds})
      and r.starts_on <= ${year.end} and r.ends_on >= ${year.start}
      and (r.state = 'pending' or r.unpaid_days > 0)`);
  const byAccount = groupBy(requests, ({ employeeId, typeId }) => employeeId + typeId);

  return (employee, type) => {
    const account = books.accountOf(employee, type);
    const { lines, toAccrue } = account
      ? statementOn(account, year, later(date, work.today))
      : { lines: [], toAccrue: 0 };
    const own = byAccount.get(employee.id + type.id) ?? [];
    const askedFor = own
      .filter(({ id, state }) => state === 'pending' && id !== exceptId)
      .flatMap(request => books.datesOf(employee, type, request));
    return {
      typeId: type.id,
      typeName: type.name,
      paid: type.paid,
      archived: type.archived,
      year,
      lines,
      toAccrue,
      remaining: totalDays(lines),
      taken: Math.abs(totalDays(lines.filter(line => line.requestId))),
      pending: totalDays(within(year, askedFor)),
      unpaid: own.reduce((total, { unpaidInYear }) => total + unpaidInYear, 0),
    };
  };
}

/** Each employee's balance of every type, in the leave year of `date`. */
export async function balancesOf(
  work: Work,
  employees: readonly Employee[],
  date?: IsoDate,
): Promise<Map<string, LeaveBalance[]>> {
  const types = await loadLeaveTypes(work);
  const statementOf = await statementsOf(work, await openBooks(work, employees), date);
  return new Map(
    employees.map(employee => [employee.id, types.map(type => statementOf(employee, type))]),
  );
}

export async function listBalances(
  work: ScopedWork,
  { employeeId, date, ...paging }: InputOf<typeof leaveBalanceRoutes.list>,
): Promise<Page<LeaveBalance>> {
  const employee = await requireEmployee(work, employeeId);
  const statementOf = await statementsOf(work, await openBooks(work, [employee]), date);
  const types = await fetchPage<StoredType>(
    work.db,
    {
      select: TYPE_COLUMNS,
      from: sql`leave_types t`,
      where: sql`t.institution_id = ${work.institution.id}`,
      orderBy: TYPE_ORDER,
    },
    paging,
  );
  return mapPage(types, type => statementOf(employee, type));
}

export async function readLedger(
  work: ScopedWork,
  { employeeId, typeId, date }: InputOf<typeof leaveBalanceRoutes.ledger>,
): Promise<Ledger> {
  const employee = await requireEmployee(work, employeeId);
  const type = await requireType(work, typeId);
  const statementOf = await statementsOf(work, await openBooks(work, [employee]), date);
  return {
    ...statementOf(employee, type),
    employeeId: employee.id,
    employeeName: employee.name,
    mayAdjust: type.paid && (await loadMayDecide(work))(employee),
  };
}
