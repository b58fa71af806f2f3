import type { Page } from '@school-hr/core/contract/fields';
import type { Payslip } from '@school-hr/core/contract/payroll';
import type { PayslipDetail, payslipRoutes } from '@school-hr/core/contract/payslips';
import type { InputOf } from '@school-hr/core/contract/route';
import { isInScope, ownEmployeeId, scoped, type ScopedWork } from '../../access/scope';
import { fetchPage, mapPage } from '../../db/paging';
import { sql, when } from '../../db/sql';
import { notFound } from '../../errors';
import { PAYSLIP_COLUMNS, PAYSLIPS, presentPayslip, type PayslipRow } from '../payroll';
import { requireEmployee } from '../people';
import { yearToDate } from './yearToDate';

export async function listPayslips(
  work: ScopedWork,
  input: InputOf<typeof payslipRoutes.list>,
): Promise<Page<Payslip>> {
  const { employeeId = ownEmployeeId(work) } = input;
  const isOwn = employeeId === work.actor.employeeId;
  if (!isOwn) {
    await requireEmployee(work, employeeId);
  }
  const page = await fetchPage<PayslipRow>(
    work.db,
    {
      select: PAYSLIP_COLUMNS,
      from: PAYSLIPS,
      where: sql`p.institution_id = ${work.institution.id} and p.employee_id = ${employeeId}
        and r.state = 'published'
        ${when(!isOwn && work.reach === 'branch', sql`and p.branch_id = ${work.actor.branchId}`)}`,
      orderBy: ['p.month'],
      descending: true,
    },
    input,
  );
  return mapPage(page, row => presentPayslip(work, row));
}

/** Until it is published, a payslip exists only for those who run its branch's payroll. */
export async function requirePayslip(work: ScopedWork, id: string): Promise<PayslipRow> {
  const found = await work.db.first<PayslipRow & { userId: string }>(sql`
    select ${PAYSLIP_COLUMNS}, e.user_id from ${PAYSLIPS} join employees e on e.id = p.employee_id
    where p.id = ${id} and p.institution_id = ${work.institution.id}`);
  const payslip = scoped(work, 'payslip', found);
  if (payslip.state !== 'published' && !isInScope(work, { branchId: payslip.branchId })) {
    throw notFound('payslip');
  }
  return payslip;
}

export async function readPayslip(work: ScopedWork, id: string): Promise<PayslipDetail> {
  const payslip = await requirePayslip(work, id);
  return { ...presentPayslip(work, payslip), yearToDate: await yearToDate(work, payslip) };
}
