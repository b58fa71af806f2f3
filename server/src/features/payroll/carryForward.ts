import type { IsoMonth } from '@school-hr/core/rules/dates';
import { netOf, type PayLine } from '@school-hr/core/rules/payroll/lines';
import { rowsOf, sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { recordRecoveries } from '../paySetup';
import { recordSettled, type UnsettledMonth } from './arrears';
import type { Calculator } from './calculator';

/** What later months have to know of a run that is being finalized. */
export interface Outcome extends Pick<Calculator, 'unsettled' | 'excused'> {
  month: IsoMonth;
  /** Everyone whom the run looked at, with or without a payslip. */
  employeeIds: string[];
  /** Each person's lines for which `isCarried` holds. */
  carried: Map<string, PayLine[]>;
}

export const isCarried = ({ source }: PayLine): boolean =>
  source === 'arrears' || source === 'advance' || source === 'yearly';

function isSquare(owed: UnsettledMonth, carried: readonly PayLine[] = []): boolean {
  const settled = carried.filter(line => line.forMonth === owed.month);
  return (
    !owed.isProvisional &&
    settled.length === owed.lines.length &&
    netOf(settled) === netOf(owed.lines)
  );
}

async function keepUnsquareMonthsMarked(
  { db, institution }: Work,
  outcome: Outcome,
): Promise<void> {
  const remaining = [...outcome.unsettled.values()]
    .flat()
    .filter(owed => !isSquare(owed, outcome.carried.get(owed.employeeId)))
    .map(({ employeeId, month }) => ({ employeeId, month }));
  const provisional = [...outcome.excused].map(employeeId => ({
    employeeId,
    month: outcome.month,
  }));
  await db.run(sql`
    delete from unsettled_months
    where month <= ${outcome.month} and employee_id in (select unnest(${outcome.employeeIds}::uuid[]))`);
  await db.run(sql`
    insert into unsettled_months (institution_id, employee_id, month)
    select ${institution.id}, given.*
    from ${rowsOf([...remaining, ...provisional], { employeeId: 'uuid', month: 'text' })}`);
}

export async function carryForward(work: Work, outcome: Outcome): Promise<void> {
  const linesFrom = (source: PayLine['source']): { employeeId: string; line: PayLine }[] =>
    [...outcome.carried].flatMap(([employeeId, lines]) =>
      lines.filter(line => line.source === source).map(line => ({ employeeId, line })),
    );
  await recordSettled(work, linesFrom('arrears'));
  await recordRecoveries(
    work,
    linesFrom('advance').map(({ line }) => ({ advanceId: line.refId ?? '', amount: line.amount })),
  );
  const instalments = linesFrom('yearly').map(({ employeeId, line }) => ({ employeeId, ...line }));
  await work.db.run(sql`
    insert into yearly_instalments (institution_id, month, employee_id, rule_id, amount)
    select ${work.institution.id}, ${outcome.month}, given.*
    from ${rowsOf(instalments, { employeeId: 'uuid', refId: 'uuid', amount: 'bigint' })}`);
  await keepUnsquareMonthsMarked(work, outcome);
}
