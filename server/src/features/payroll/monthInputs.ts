import type { IsoMonth } from '@school-hr/core/rules/dates';
import { groupBy } from '@school-hr/core/rules/grouping';
import type { MonthTerms, PayInputs, PayPolicy } from '@school-hr/core/rules/payroll/calculate';
import { financialYearOf } from '@school-hr/core/rules/payroll/financialYear';
import { ruleApplies } from '@school-hr/core/rules/payroll/payRules';
import { payMonthOf } from '@school-hr/core/rules/payroll/periods';
import { isWithin, type DayAway } from '@school-hr/core/rules/payroll/unpaidDays';
import { sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { costingAbsences } from '../attendance';
import { loadCalendar } from '../calendar';
import { loadPayRules } from '../paySetup';
import { postingsOf, salariesOf } from '../people';
import { stillPaidForNow } from './openItems';
import { idsOf, type Payee } from './staff';

/** A month, and the choices under which it is calculated. A forecast has no run. */
export interface MonthBasis {
  month: IsoMonth;
  policy: PayPolicy;
  runId?: string;
}

export interface MonthInputs {
  terms: MonthTerms;
  of(payee: Payee): PayInputs;
  /** The employees with an absence that is being paid for now. */
  excused: ReadonlySet<string>;
}

const byEmployee = <Row extends { employeeId: string | null }>(
  rows: readonly Row[],
): Map<string | null, Row[]> => groupBy(rows, row => row.employeeId);

/** What any number of people earned in a month, in a fixed number of statements. */
export async function loadMonthInputs(
  work: Work,
  { month, policy, runId }: MonthBasis,
  payees: readonly Payee[],
): Promise<MonthInputs> {
  const employeeIds = idsOf(payees);
  const payMonth = payMonthOf(await loadCalendar(work), month);
  const { first: start, last: end } = payMonth;
  const postings = await postingsOf(work, employeeIds);
  const salaries = await salariesOf(work, employeeIds);
  const rules = byEmployee(await loadPayRules(work, month, employeeIds));
  const disputes = byEmployee(runId ? await stillPaidForNow(work, runId, month) : []);

  const away = await work.db.all<DayAway & { employeeId: string }>(sql`
    select employee_id, date, 0.5 as days, 'unpaid_leave' as cause from leave_days
    where institution_id = ${work.institution.id} and date between ${start} and ${end}
      and not paid and employee_id in (select unnest(${employeeIds}::uuid[]))`);
  const excused = new Set<string>();
  for (const absence of await costingAbsences(work, { start, end, employeeIds })) {
    if (disputes.get(absence.employeeId)?.some(dispute => isWithin(dispute, absence.date))) {
      excused.add(absence.employeeId);
    } else {
      away.push({ ...absence, cause: 'absent' });
    }
  }
  const awayBy = byEmployee(away);

  return {
    terms: {
      ...policy,
      payMonth,
      currency: work.institution.currency,
      yearEnd: financialYearOf(month, policy.financialYearStart).last,
    },
    excused,
    of(payee) {
      const { employeeId, joinDate, exitDate } = payee;
      return {
        employment: {
          joinDate,
          exitDate,
          postings: postings.get(employeeId) ?? [],
          salaries: salaries.get(employeeId) ?? [],
        },
        away: awayBy.get(employeeId) ?? [],
        rules: [...(rules.get(null) ?? []), ...(rules.get(employeeId) ?? [])].filter(rule =>
          ruleApplies(rule, month, payee),
        ),
      };
    },
  };
}
