import { randomUUID } from 'node:crypto';
import type { LedgerLine } from '@school-hr/core/contract/leaveBalances';
import { later } from '@school-hr/core/rules/dates';
import { groupBy } from '@school-hr/core/rules/grouping';
import { countDates, type LeaveDate, type Span } from '@school-hr/core/rules/leave/counting';
import type { Account } from '@school-hr/core/rules/leave/ledger';
import type { YearStart } from '@school-hr/core/rules/leave/years';
import { rowsOf, sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { loadCalendar } from '../calendar';
import { postingsOf, type Employee } from '../people';
import { loadYearStarts, type StoredType } from './policy';

export interface Entry extends LedgerLine {
  id?: string;
  employeeId: string;
  typeId: string;
  openingBalance?: number | null;
}

/** All that the leave rules need to know about some employees. */
export interface Books {
  yearStarts: readonly YearStart[];
  employeeIds: string[];
  /** In the order made. */
  entriesOf(employee: Employee, type: StoredType): Entry[];
  /** Makes later answers count these entries, without storing them. */
  pencilIn(entries: readonly Entry[]): void;
  /** Null for an unpaid type, which has no balance. */
  accountOf(employee: Employee, type: StoredType): Account | null;
  datesOf(employee: Employee, type: StoredType, span: Span): LeaveDate[];
}

export async function openBooks(work: Work, employees: readonly Employee[]): Promise<Books> {
  const employeeIds = employees.map(({ id }) => id);
  const calendar = await loadCalendar(work);
  const yearStarts = await loadYearStarts(work);
  const postings = await postingsOf(work, employeeIds);
  const rows = await work.db.all<Entry>(sql`
    select employee_id, type_id, date, kind, days, note, request_id, opening_balance
    from leave_entries where institution_id = ${work.institution.id} and employee_id = any(${employeeIds})
    order by seq`);
  const byAccount = groupBy(rows, ({ employeeId, typeId }) => employeeId + typeId);
  const entriesOf: Books['entriesOf'] = (employee, type) =>
    byAccount.get(employee.id + type.id) ?? [];

  return {
    yearStarts,
    employeeIds,
    entriesOf,
    pencilIn(entries) {
      for (const entry of entries) {
        const key = entry.employeeId + entry.typeId;
        byAccount.set(key, [...(byAccount.get(key) ?? []), entry]);
      }
    },
    accountOf: (employee, type) =>
      type.paid
        ? {
            yearStarts,
            joinDate: employee.joinDate,
            exitDate: employee.exitDate,
            terms: type.terms,
            keptFrom: later(employee.enteredOn, type.addedOn),
            entries: entriesOf(employee, type),
          }
        : null,
    datesOf: (employee, type, span) =>
      countDates(calendar, { ...employee, postings: postings.get(employee.id) ?? [] }, span, type),
  };
}

export async function insertEntries(work: Work, entries: readonly Entry[]): Promise<void> {
  const rows = entries.map(entry => ({ id: randomUUID(), ...entry }));
  if (rows.length > 0) {
    await work.db.run(sql`
      insert into leave_entries (institution_id, created_at, id, employee_id, type_id, date, kind,
        days, note, request_id, opening_balance)
      select ${work.institution.id}, ${work.now}, given.*
      from ${rowsOf(rows, { id: 'uuid', employeeId: 'uuid', typeId: 'uuid', date: 'date', kind: 'text', days: 'numeric', note: 'text', requestId: 'uuid', openingBalance: 'numeric' })}`);
  }
}
