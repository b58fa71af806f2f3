import type { payrollRoutes } from '@school-hr/core/contract/payrollRuns';
import type { InputOf } from '@school-hr/core/contract/route';
import { assertMayDecide } from '../../access/admins';
import type { ScopedWork } from '../../access/scope';
import { rowsOf, sql } from '../../db/sql';
import { audit } from '../../work/audit';
import { findEmployees, requireEmployee } from '../people';
import { arrearsDue, recordSettled } from './arrears';
import { calculateDraft } from './drafts';
import { describeEnd, findLooseEnds, type LooseEnd } from './looseEnds';
import { openItemsOf } from './openItems';
import { auditRun, holdDraft } from './runs';
import { idsOf } from './staff';

/** Covers only what is open now, so that an item raised later is seen before Finalize too. */
export async function payOpenItems(work: ScopedWork, id: string): Promise<void> {
  const items = await openItemsOf(work, await holdDraft(work, id));
  const favoured = [...new Set(idsOf(items.filter(item => !item.paidForNow)))];
  if (favoured.length === 1) {
    await assertMayDecide(
      work,
      await findEmployees(work, sql`e.id = any(${favoured})`),
      'open items',
    );
  }
  await work.db.run(sql`
    update payroll_runs set paid_for_now = ${items.map(item => item.id)} where id = ${id}`);
  auditRun(work, 'open_items_paid', await calculateDraft(work, id));
}

/** All of them, or one employee's, as long as the user may decide for each. */
async function choose(
  work: ScopedWork,
  ends: LooseEnd[],
  employeeId?: string,
): Promise<LooseEnd[]> {
  const chosen = ends.filter(({ employee }) => employee.id === (employeeId ?? employee.id));
  const employees =
    employeeId && chosen.length === 0
      ? [await requireEmployee(work, employeeId)]
      : chosen.map(({ employee }) => employee);
  await assertMayDecide(work, employees, 'arrears');
  return chosen;
}

function auditEnds(work: ScopedWork, action: string, ends: readonly LooseEnd[]): void {
  for (const end of ends) {
    const { id, userId } = end.employee;
    audit(work, { action, recordId: id, subjectId: userId, after: describeEnd(work, end) });
  }
}

export async function decideMissedMonths(
  work: ScopedWork,
  id: string,
  { pay, employeeId, month }: InputOf<typeof payrollRoutes.decideMissedMonths>,
): Promise<void> {
  const { missedMonths } = await findLooseEnds(work, await holdDraft(work, id));
  const ends = (await choose(work, missedMonths, employeeId))
    .map(end => ({
      ...end,
      months: end.months.filter(missed => missed.month === (month ?? missed.month)),
    }))
    .filter(end => end.months.length > 0);
  const decided = ends.flatMap(end => end.months);
  await work.db.run(sql`
    insert into missed_month_decisions (institution_id, pay, employee_id, month)
    select ${work.institution.id}, ${pay}, given.*
    from ${rowsOf(decided, { employeeId: 'uuid', month: 'text' })}`);
  auditEnds(work, pay ? 'missed_pay.approved' : 'missed_pay.skipped', ends);
  if (pay) {
    await calculateDraft(work, id);
  }
}

export async function settleDebt(
  work: ScopedWork,
  id: string,
  { employeeId }: InputOf<typeof payrollRoutes.settleDebt>,
): Promise<void> {
  const { debts } = await findLooseEnds(work, await holdDraft(work, id));
  const ends = await choose(work, debts, employeeId);
  await recordSettled(
    work,
    ends.flatMap(({ months }) => arrearsDue(months).map(line => ({ employeeId, line }))),
  );
  auditEnds(work, 'leaver_debt.settled', ends);
}
