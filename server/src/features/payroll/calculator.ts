import type { MonthPay } from '@school-hr/core/contract/payroll';
import type { RunPayslip } from '@school-hr/core/contract/payrollRuns';
import type { IsoMonth } from '@school-hr/core/rules/dates';
import type { Money } from '@school-hr/core/rules/money';
import { calculatePay, type Pay } from '@school-hr/core/rules/payroll/calculate';
import { financialYearOf } from '@school-hr/core/rules/payroll/financialYear';
import { netOf, type ManualEntry } from '@school-hr/core/rules/payroll/lines';
import { sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { loadPayPolicy, openAdvancesOf } from '../paySetup';
import { arrearsDue, unsettledMonthsOf, type UnsettledMonth } from './arrears';
import { loadMonthInputs, type MonthBasis, type MonthInputs } from './monthInputs';
import { employedIn, findPayees, idsOf, movementOf, type Payee } from './staff';
import { presentPay } from './storedPayslips';

export interface Calculated {
  payee: Payee;
  pay: Pay;
  movement: RunPayslip['movement'];
}

export interface Calculator {
  /** The person's payslip; none if they were not employed in the month and are owed nothing. */
  calculate(payee: Payee): Calculated[];
  unsettled: ReadonlyMap<string, UnsettledMonth[]>;
  excused: MonthInputs['excused'];
}

async function takenThisYear(
  work: Work,
  { month, policy }: MonthBasis,
  employeeIds: readonly string[],
): Promise<Map<string, Record<string, Money>>> {
  const year = financialYearOf(month, policy.financialYearStart);
  const rows = await work.db.all<{ employeeId: string; ruleId: string; amount: Money }>(sql`
    select employee_id, rule_id, sum(amount) as amount from yearly_instalments
    where institution_id = ${work.institution.id} and month between ${year.first} and ${year.last}
      and month <> ${month}
      and employee_id in (select unnest(${employeeIds}::uuid[]))
    group by employee_id, rule_id`);
  const taken = new Map<string, Record<string, Money>>();
  for (const { employeeId, ruleId, amount } of rows) {
    taken.set(employeeId, { ...taken.get(employeeId), [ruleId]: amount });
  }
  return taken;
}

async function manualEntriesIn(work: Work, month: IsoMonth): Promise<Map<string, ManualEntry[]>> {
  const rows = await work.db.all<{ employeeId: string; entries: ManualEntry[] }>(sql`
    select employee_id, entries from manual_pay_entries
    where institution_id = ${work.institution.id} and month = ${month}`);
  return new Map(rows.map(row => [row.employeeId, row.entries]));
}

/** Loads all that these people's payslips for a month depend on. Only a run has manual lines. */
export async function loadCalculator(
  work: Work,
  basis: MonthBasis,
  payees: readonly Payee[],
): Promise<Calculator> {
  const employeeIds = idsOf(payees);
  const inputs = await loadMonthInputs(work, basis, payees);
  const unsettled = await unsettledMonthsOf(work, employeeIds, basis.month);
  const advances = await openAdvancesOf(work, employeeIds);
  const taken = await takenThisYear(work, basis, employeeIds);
  const manual = basis.runId ? await manualEntriesIn(work, basis.month) : undefined;
  return {
    unsettled,
    excused: inputs.excused,
    calculate(payee) {
      const { employeeId } = payee;
      const arrears = arrearsDue(unsettled.get(employeeId) ?? []);
      const pay = calculatePay(inputs.terms, {
        arrears,
        advances: advances.get(employeeId),
        takenThisYear: taken.get(employeeId),
        manual: manual?.get(employeeId),
        ...inputs.of(payee),
      });
      if (pay.lines.some(line => line.kind === 'salary')) {
        return [{ payee, pay, movement: movementOf(payee, basis.month) }];
      }
      return netOf(arrears) > 0 ? [{ payee, pay, movement: 'former' }] : [];
    },
  };
}

/** What a run made now would pay an employee, without manual lines. Null if they are not employed then. */
export async function forecastPay(
  work: Work,
  employeeId: string,
  month: IsoMonth,
): Promise<MonthPay | null> {
  const payees = await findPayees(work, month, sql`e.id = ${employeeId} and ${employedIn(month)}`);
  const calculator = await loadCalculator(
    work,
    { month, policy: await loadPayPolicy(work) },
    payees,
  );
  const [forecast] = payees.flatMap(calculator.calculate);
  return forecast ? presentPay(work, forecast.pay) : null;
}
