import type { leaveBalanceRoutes, Ledger } from '@school-hr/core/contract/leaveBalances';
import type { InputOf } from '@school-hr/core/contract/route';
import { plural } from '@school-hr/core/rules/format';
import {
  spendable,
  statementOn,
  totalDays,
  type Account,
} from '@school-hr/core/rules/leave/ledger';
import { leaveYearOf, within } from '@school-hr/core/rules/leave/years';
import { assertMayDecide } from '../../access/admins';
import type { ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { invalid, notFound } from '../../errors';
import { audit } from '../../work/audit';
import { createOnce } from '../../work/createOnce';
import type { Work } from '../../work/work';
import { holdCalendar } from '../calendar';
import { requireEmployee, type Employee } from '../people';
import { readLedger } from './balances';
import { insertEntries, openBooks, type Books, type Entry } from './books';
import { holdLeaveOf } from './locks';
import { loadLeaveTypes, requireType, type StoredType } from './policy';

export interface Opening {
  employee: Employee;
  typeId: string;
  days: number;
}

function requireAccount(books: Books, employee: Employee, type: StoredType): Account {
  const account = books.accountOf(employee, type);
  if (!account) {
    throw invalid('typeId', `${type.name} is not paid, so it has no balance.`);
  }
  return account;
}

export async function adjustBalance(
  work: ScopedWork,
  input: InputOf<typeof leaveBalanceRoutes.adjust>,
): Promise<Ledger> {
  const { employeeId, typeId, date = work.today, days, reason } = input;
  const entryId = await createOnce(work, 'leave_entries', input.id, async id => {
    await holdCalendar(work);
    const employee = await requireEmployee(work, employeeId, { lock: true });
    await assertMayDecide(work, [employee], 'leave balance');
    const type = await requireType(work, typeId);
    const account = requireAccount(await openBooks(work, [employee]), employee, type);
    const free = spendable(account, leaveYearOf(account.yearStarts, date).end);
    if (-days > free) {
      throw invalid('days', `At most ${plural(free, 'day')} can be taken away.`);
    }
    await insertEntries(work, [
      { id, employeeId, typeId, date, kind: 'adjustment', days, note: reason },
    ]);
    audit(work, {
      action: 'leave_balance.adjusted',
      recordId: id,
      subjectId: employee.userId,
      after: { type: type.name, date, days, reason },
    });
  });
  const entry = await work.db.first<Entry>(sql`
    select employee_id, type_id, date from leave_entries
    where id = ${entryId} and institution_id = ${work.institution.id}`);
  if (!entry) {
    throw notFound('adjustment');
  }
  return readLedger(work, entry);
}

/**
 * The openings that would move a balance, each with the balance now. A figure that was the last
 * one imported this year moves nothing, so that the same file never gives back leave taken since.
 */
export async function openingsThatChange<Row extends Opening>(
  work: Work,
  openings: readonly Row[],
): Promise<(Row & { typeName: string; current: number })[]> {
  const types = await loadLeaveTypes(work);
  const books = await openBooks(work, [...new Set(openings.map(({ employee }) => employee))]);
  const year = leaveYearOf(books.yearStarts, work.today);

  return openings.flatMap(opening => {
    const { employee, typeId, days } = opening;
    const type = types.find(({ id }) => id === typeId);
    if (!type) {
      throw notFound('leave type');
    }
    const account = requireAccount(books, employee, type);
    const current = totalDays(statementOn(account, year, work.today).lines);
    const last = within(year, books.entriesOf(employee, type)).findLast(
      entry => entry.kind === 'opening',
    );
    const isSettled = days === current || days === last?.openingBalance;
    return isSettled ? [] : [{ ...opening, typeName: type.name, current }];
  });
}

/** Sets this year's balances of employees within reach, one row for each. Answers with how many moved. */
export async function setOpeningBalances(
  work: ScopedWork,
  openings: readonly Opening[],
): Promise<number> {
  await holdLeaveOf(
    work,
    openings.map(({ employee }) => employee.id),
  );
  const changes = await openingsThatChange(work, openings);
  await assertMayDecide(
    work,
    changes.map(({ employee }) => employee),
    'leave balance',
  );
  await insertEntries(
    work,
    changes.map(({ employee, typeId, days, current }) => ({
      employeeId: employee.id,
      typeId,
      date: work.today,
      kind: 'opening',
      days: days - current,
      note: `Set to ${plural(days, 'day')}`,
      openingBalance: days,
    })),
  );
  for (const { employee, typeName, days, current } of changes) {
    audit(work, {
      action: 'leave_balance.imported',
      recordId: employee.id,
      subjectId: employee.userId,
      before: { days: current },
      after: { days, type: typeName },
    });
  }
  return changes.length;
}
