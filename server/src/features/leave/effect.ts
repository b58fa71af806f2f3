import type { LeaveEffect, leaveRoutes } from '@school-hr/core/contract/leave';
import type { ReplyOf } from '@school-hr/core/contract/route';
import { earlier } from '@school-hr/core/rules/dates';
import { groupBy } from '@school-hr/core/rules/grouping';
import { charge, paidDays, unpaidDays, type Charge } from '@school-hr/core/rules/leave/charging';
import type { LeaveDate, Span } from '@school-hr/core/rules/leave/counting';
import { totalDays } from '@school-hr/core/rules/leave/ledger';
import { leaveYearOf, within, yearAfter } from '@school-hr/core/rules/leave/years';
import { reachOf } from '../../access/policy';
import type { ScopedWork } from '../../access/scope';
import type { Work } from '../../work/work';
import { requireEmployee, type Employee } from '../people';
import { othersAway } from './away';
import { statementsOf } from './balances';
import { openBooks, type Books } from './books';
import { costOf } from './cost';
import { requireType, type StoredType } from './policy';
import { holdingsOf } from './recount';
import { requireRequest } from './requests';

export interface Case {
  books: Books;
  employee: Employee;
  type: StoredType;
  span: Span;
}

/** For a request that exists: what it is charged now, and the dates that it would go on to have. */
interface Standing {
  id: string;
  held: Charge[];
  dates: LeaveDate[];
}

export async function effectOf(
  work: Work,
  { books, employee, type, span }: Case,
  { id, held, dates = books.datesOf(employee, type, span) }: Partial<Standing> = {},
): Promise<LeaveEffect> {
  const { yearStarts } = books;
  const { charges, entries } = charge(books.accountOf(employee, type), dates, held);
  const byDate = groupBy(charges, ({ date }) => date);

  const balances: LeaveEffect['balances'] = [];
  let year = leaveYearOf(yearStarts, span.start);
  while (type.paid && year.start <= span.end) {
    const statementOf = await statementsOf(work, books, earlier(span.end, year.end), id);
    const { remaining, pending } = statementOf(employee, type);
    const moves = within(year, entries);
    balances.push({
      year,
      before: remaining,
      after: remaining + totalDays(moves),
      otherPending: pending,
    });
    // What this year spends, the next cannot carry over.
    books.pencilIn(moves.map(line => ({ ...line, employeeId: employee.id, typeId: type.id })));
    year = yearAfter(yearStarts, year);
  }

  return {
    days: totalDays(dates),
    paidDays: paidDays(charges),
    unpaidDays: unpaidDays(charges),
    dates: dates.map(({ date, off }) => {
      const halves = byDate.get(date) ?? [];
      return { date, off, paid: paidDays(halves), unpaid: unpaidDays(halves) };
    }),
    balances,
    cost: await costOf(work, employee, charges),
  };
}

/** A request as it stands or, while something waits for a decision, as it would if approved now. */
export async function readEvidence(
  work: ScopedWork,
  id: string,
): Promise<ReplyOf<typeof leaveRoutes.evidence>> {
  const request = await requireRequest(work, id);
  const { state, change } = request;
  const employee = await requireEmployee(work, request.employeeId);
  const type = await requireType(work, request.typeId);
  const books = await openBooks(work, [employee]);
  const held = (await holdingsOf(work, [request])).get(id);

  const end = change?.state === 'pending' ? change.end : request.end;
  const stands = end !== null && (state === 'pending' || state === 'approved');
  const dates = stands ? books.datesOf(employee, type, { ...request, end }) : [];
  const seesColleagues = reachOf(work.actor.role, 'leave.manage');
  return {
    ...(await effectOf(work, { books, employee, type, span: request }, { id, held, dates })),
    othersAway: seesColleagues ? await othersAway(work, employee, request) : null,
  };
}
