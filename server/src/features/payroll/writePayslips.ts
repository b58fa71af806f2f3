import { createHash } from 'node:crypto';
import { addMonths } from '@school-hr/core/rules/dates';
import type { Pay } from '@school-hr/core/rules/payroll/calculate';
import { raw, rowsOf, sql, type Sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { EMPLOYEES } from '../people';
import type { Calculated } from './calculator';
import type { Run } from './runs';

const CALCULATED = {
  employeeId: 'uuid',
  branchId: 'uuid',
  movement: 'text',
  hasAbsence: 'boolean',
  hasArrears: 'boolean',
  digest: 'text',
  monthlySalary: 'bigint',
  workingDays: 'real',
  paidDays: 'real',
  lopDays: 'real',
  gross: 'bigint',
  allowances: 'bigint',
  lopDeduction: 'bigint',
  otherDeductions: 'bigint',
  employerContributions: 'bigint',
  net: 'bigint',
  unpaidDays: 'jsonb',
  lines: 'jsonb',
};

const NAME_COLUMNS = ['branch_name', 'name', 'code', 'department', 'designation', 'search_text'];
const NAMES_NOW = sql`b.name, u.name, e.code, e.department, e.designation, e.search_text`;

const COLUMNS = [
  'run_id',
  'previous_net',
  ...NAME_COLUMNS,
  ...Object.keys(CALCULATED).map(field => field.replace(/[A-Z]/g, '_$&').toLowerCase()),
];

export function digestOf({ lines, workingDays, paidDays }: Pay): string {
  return createHash('sha256')
    .update(JSON.stringify([workingDays, paidDays, lines]))
    .digest('base64url');
}

/** A statement that writes payslips into a draft, taking over any that another draft of the month holds. */
export function upsertPayslips(
  { institution }: Work,
  { id, month }: Pick<Run, 'id' | 'month'>,
  payslips: readonly Calculated[],
): Sql {
  const rows = payslips.map(({ payee, pay, movement }) => ({
    employeeId: payee.employeeId,
    branchId: payee.branchId,
    movement,
    hasAbsence: pay.unpaidDays.some(day => day.cause === 'absent'),
    hasArrears: pay.lines.some(line => line.source === 'arrears'),
    digest: digestOf(pay),
    ...pay,
  }));
  return sql`
    insert into payslips (institution_id, month, ${raw(COLUMNS.join())})
    select ${institution.id}, ${month}, ${id},
      (select net from payslips where employee_id = e.id and month = ${addMonths(month, -1)}),
      ${NAMES_NOW}, given.*
    from ${rowsOf(rows, CALCULATED)}, ${EMPLOYEES}, branches b
    where e.id = given."employeeId" and b.id = given."branchId"
    on conflict (employee_id, month) do update
      set ${raw(COLUMNS.map(column => `${column} = excluded.${column}`).join())}`;
}

/** Brings a draft's names up to date, so that a spelling put right since needs no recalculation. */
export async function refreshNames(work: Work, run: Run): Promise<void> {
  await work.db.run(sql`
    update payslips p set (${raw(NAME_COLUMNS.join())}) = (${NAMES_NOW})
    from ${EMPLOYEES}, branches b
    where p.run_id = ${run.id} and e.id = p.employee_id and b.id = p.branch_id
      and (${raw(NAME_COLUMNS.map(column => `p.${column}`).join())}) <> (${NAMES_NOW})`);
}
