import type { EmployeePay } from '@school-hr/core/contract/paySetup';
import { BEGINNING, later } from '@school-hr/core/rules/dates';
import { splitGross } from '@school-hr/core/rules/payroll/salary';
import { inForce } from '@school-hr/core/rules/timeline';
import { loadMayDecide } from '../../access/mayDecide';
import type { ScopedWork } from '../../access/scope';
import { showAmount } from '../../work/localise';
import { requireEmployee, salariesOf } from '../people';
import { readMaskedAccount } from './bank';
import { openingPayOf } from './opening';
import { loadPayPolicy } from './policy';

export async function readEmployeePay(work: ScopedWork, id: string): Promise<EmployeePay> {
  const employee = await requireEmployee(work, id);
  const salaries = (await salariesOf(work, [id])).get(id) ?? [];
  const current = inForce(salaries, later(work.today, employee.joinDate));
  const { split } = await loadPayPolicy(work);
  return {
    id,
    name: employee.name,
    grossMonthly: showAmount(work, current.gross),
    parts: splitGross(current.gross, split).map(({ name, amount }) => ({
      name,
      amount: showAmount(work, amount),
    })),
    // A revision that is only planned is not yet the employee's to know.
    salaries: salaries
      .filter(salary => work.reach !== 'self' || salary.startsOn <= current.startsOn)
      .map(({ startsOn, gross }) => ({
        from: startsOn === BEGINNING ? null : startsOn,
        grossMonthly: showAmount(work, gross),
      }))
      .reverse(),
    bank: await readMaskedAccount(work, id),
    opening: (await openingPayOf(work, [id])).get(id) ?? null,
    canManage: (await loadMayDecide(work))(employee),
  };
}
