import type { Page } from '@school-hr/core/contract/fields';
import type { ManualLine, payrollRoutes, RunPayslip } from '@school-hr/core/contract/payrollRuns';
import type { InputOf } from '@school-hr/core/contract/route';
import { subtract } from '@school-hr/core/rules/money';
import { reasonsForChange } from '@school-hr/core/rules/payroll/comparison';
import { netOf, type ManualEntry, type PayLine } from '@school-hr/core/rules/payroll/lines';
import { assertMayDecide, type Subject } from '../../access/admins';
import { loadMayDecide } from '../../access/mayDecide';
import { scoped, type ScopedWork } from '../../access/scope';
import { fetchPage, mapPage } from '../../db/paging';
import { andMatches } from '../../db/search';
import { sql } from '../../db/sql';
import { conflict } from '../../errors';
import { audit } from '../../work/audit';
import { readAmount, showAmount } from '../../work/localise';
import { loadPayPolicy } from '../paySetup';
import { EMPLOYEES } from '../people';
import { loadCalculator } from './calculator';
import { holdRuns } from './locks';
import { hasConcern } from './review';
import { inRun, requireRun, RUN_IS_FINAL } from './runs';
import { answersFor, findPayees } from './staff';
import { PAYSLIP_COLUMNS, PAYSLIPS, presentPayslip, type PayslipRow } from './storedPayslips';
import { retally } from './tallies';
import { upsertPayslips } from './writePayslips';

interface Row extends PayslipRow, Pick<RunPayslip, 'movement'> {
  owner: Subject;
  manual: ManualEntry[] | null;
  lastMonths: PayLine[] | null;
}

const COLUMNS = sql`${PAYSLIP_COLUMNS}, p.movement,
  (select json_build_object('userId', u.id, 'role', u.role, 'branchId', p.branch_id)
    from ${EMPLOYEES} where e.id = p.employee_id) as owner,
  (select entries from manual_pay_entries where employee_id = p.employee_id and month = p.month) as manual,
  (select lines from payslips where p.net <> p.previous_net and employee_id = p.employee_id
    and month = to_char((p.month || '-01')::date - 1, 'YYYY-MM')) as last_months`;

function presentManual(work: ScopedWork, entries: readonly ManualEntry[] | null): ManualLine[] {
  return (entries ?? []).map(({ rate, ...entry }) => ({
    ...entry,
    amount: showAmount(work, rate),
  }));
}

async function loadPresenter(work: ScopedWork): Promise<(row: Row) => RunPayslip> {
  const mayDecide = await loadMayDecide(work);
  return row => ({
    ...presentPayslip(work, row),
    movement: row.movement,
    manualLines: presentManual(work, row.manual),
    change: row.lastMonths && {
      amount: showAmount(work, subtract(row.net, netOf(row.lastMonths))),
      reasons: reasonsForChange(row.lines, row.lastMonths).map(({ label, effect }) => ({
        label,
        effect: showAmount(work, effect),
      })),
    },
    canEdit: row.state === 'draft' && mayDecide(row.owner),
  });
}

export async function listRunPayslips(
  work: ScopedWork,
  input: InputOf<typeof payrollRoutes.payslips>,
): Promise<Page<RunPayslip>> {
  const run = await requireRun(work, input.id);
  const concerned = input.concern ? await hasConcern(work, run, input.concern) : sql`true`;
  const page = await fetchPage<Row>(
    work.db,
    {
      select: COLUMNS,
      from: PAYSLIPS,
      where: sql`${inRun(work, run)} and ${concerned} ${andMatches('p.search_text', input.q)}`,
      orderBy: ['lower(p.name)', 'p.id'],
    },
    input,
  );
  return mapPage(page, await loadPresenter(work));
}

async function requireRow(work: ScopedWork, id: string): Promise<Row> {
  const row = await work.db.first<Row>(sql`
    select ${COLUMNS} from ${PAYSLIPS} where p.id = ${id} and p.institution_id = ${work.institution.id}`);
  return scoped(work, 'payslip', row);
}

/** The whole payslip is calculated again, since a manual line can leave less room for a recovery. */
async function recalculatePayslip(
  work: ScopedWork,
  { employeeId, runId, month, branchId }: Row,
): Promise<void> {
  const payees = await findPayees(
    work,
    month,
    sql`e.id = ${employeeId} and ${answersFor(month, [branchId])}`,
  );
  const policy = await loadPayPolicy(work);
  const { calculate } = await loadCalculator(work, { month, policy, runId }, payees);
  const payslips = payees.flatMap(calculate);
  if (payslips.length === 0) {
    throw conflict('This run no longer pays that person. Recalculate it.');
  }
  await work.db.run(upsertPayslips(work, { id: runId, month }, payslips));
  await retally(work, month, branchId);
}

export async function editPayslip(
  work: ScopedWork,
  { id, manualLines }: InputOf<typeof payrollRoutes.editPayslip>,
): Promise<RunPayslip> {
  await holdRuns(work);
  const before = await requireRow(work, id);
  if (before.state !== 'draft') {
    throw RUN_IS_FINAL;
  }
  await assertMayDecide(work, [before.owner], 'payslip');
  const entries = manualLines.map(({ kind, label, amount, quantity }, index): ManualEntry => ({
    kind,
    label,
    rate: readAmount(work, `manualLines.${index}.amount`, amount),
    quantity: quantity ?? undefined,
  }));
  await work.db.run(sql`
    insert into manual_pay_entries (institution_id, employee_id, month, entries)
    values (${work.institution.id}, ${before.employeeId}, ${before.month}, ${JSON.stringify(entries)})
    on conflict (employee_id, month) do update set entries = excluded.entries`);
  await recalculatePayslip(work, before);

  const after = await requireRow(work, id);
  const audited = ({ month, manual, net }: Row): object => ({
    month,
    manualLines: presentManual(work, manual),
    net: showAmount(work, net),
  });
  audit(work, {
    action: 'payslip.edited',
    recordId: id,
    subjectId: before.owner.userId,
    before: audited(before),
    after: audited(after),
  });
  return (await loadPresenter(work))(after);
}
