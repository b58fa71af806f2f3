import type { AdvanceRecord, advanceRoutes } from '@school-hr/core/contract/advances';
import type { Page } from '@school-hr/core/contract/fields';
import type { InputOf } from '@school-hr/core/contract/route';
import { differences } from '@school-hr/core/rules/changes';
import { subtract, ZERO } from '@school-hr/core/rules/money';
import type { Advance } from '@school-hr/core/rules/payroll/recoveries';
import { assertMayDecide, type Subject } from '../../access/admins';
import { loadMayDecide } from '../../access/mayDecide';
import { scoped, usersInView, type ScopedWork } from '../../access/scope';
import { fetchPage, mapPage } from '../../db/paging';
import { sql, when } from '../../db/sql';
import { conflict } from '../../errors';
import { audit, edited } from '../../work/audit';
import { createOnce } from '../../work/createOnce';
import { readAmount, showAmount } from '../../work/localise';
import { EMPLOYEES, requireEmployee } from '../people';
import { draftInputsChanged } from './events';
import { STILL_OWED } from './recoveries';
import { requireDecidable } from './rights';

type AdvanceRow = Advance &
  Subject &
  Pick<AdvanceRecord, 'employeeId' | 'employeeName' | 'note' | 'enteredOn' | 'settledOn'>;

const ADVANCES = sql`${EMPLOYEES} join advances a on a.employee_id = e.id`;
const ADVANCE_COLUMNS = sql`a.*, e.user_id, u.name as employee_name, u.role, u.branch_id`;

function present(work: ScopedWork, row: AdvanceRow, canManage: boolean): AdvanceRecord & Subject {
  const owed = row.settledOn ? ZERO : subtract(row.amount, row.recovered);
  return {
    ...row,
    amount: showAmount(work, row.amount),
    instalment: showAmount(work, row.instalment),
    recovered: showAmount(work, row.recovered),
    owed: showAmount(work, owed),
    status: owed > 0 ? 'open' : 'closed',
    canManage,
  };
}

function termsOf({ amount, instalment, firstMonth, note, settledOn }: AdvanceRecord): object {
  return { amount, instalment, firstMonth, note, settledOn };
}

export async function listAdvances(
  work: ScopedWork,
  input: InputOf<typeof advanceRoutes.list>,
): Promise<Page<AdvanceRecord>> {
  const { employeeId, status } = input;
  const whose = employeeId
    ? sql`a.employee_id = ${(await requireEmployee(work, employeeId)).id}`
    : await usersInView(work);
  const page = await fetchPage<AdvanceRow>(
    work.db,
    {
      select: ADVANCE_COLUMNS,
      from: ADVANCES,
      where: sql`a.institution_id = ${work.institution.id} and ${whose}
        ${when(status, sql`and ${STILL_OWED} = ${status === 'open'}`)}`,
      orderBy: ['a.entered_on', 'a.id'],
      descending: true,
    },
    input,
  );
  const mayDecide = await loadMayDecide(work);
  return mapPage(page, row => present(work, row, mayDecide(row)));
}

/** An advance that this user may change. */
async function requireAdvance(work: ScopedWork, id: string): Promise<AdvanceRecord & Subject> {
  const found = await work.db.first<AdvanceRow>(sql`
    select ${ADVANCE_COLUMNS} from ${ADVANCES}
    where a.id = ${id} and a.institution_id = ${work.institution.id}`);
  const row = scoped(work, 'advance', found);
  await assertMayDecide(work, [row], 'advance');
  return present(work, row, true);
}

/** The advance as it is once no other edit, and no Finalize that recovers it, is under way. */
async function holdAdvance(work: ScopedWork, id: string): Promise<AdvanceRecord & Subject> {
  const { employeeId } = await requireAdvance(work, id);
  await requireEmployee(work, employeeId, { lock: true });
  await draftInputsChanged.emit(work, { employeeIds: [employeeId] });
  return requireAdvance(work, id);
}

export async function addAdvance(
  work: ScopedWork,
  input: InputOf<typeof advanceRoutes.add>,
): Promise<AdvanceRecord> {
  const { employeeId, amount, instalment, firstMonth, note } = input;
  const added = await createOnce(work, 'advances', input.id, async id => {
    const { userId } = await requireDecidable(work, employeeId, 'advance');
    await work.db.run(sql`
      insert into advances (id, institution_id, employee_id, amount, instalment, first_month, note, entered_on)
      values (${id}, ${work.institution.id}, ${employeeId}, ${readAmount(work, 'amount', amount)},
        ${readAmount(work, 'instalment', instalment)}, ${firstMonth}, ${note}, ${work.today})`);
    const after = { amount, instalment, firstMonth, note };
    audit(work, { action: 'advance.added', recordId: id, subjectId: userId, after });
    await draftInputsChanged.emit(work, { employeeIds: [employeeId] });
  });
  return requireAdvance(work, added);
}

export async function editAdvance(
  work: ScopedWork,
  input: InputOf<typeof advanceRoutes.edit>,
): Promise<AdvanceRecord> {
  const before = await holdAdvance(work, input.id);
  const { id, amount, instalment, firstMonth, note, settled } = { ...before, ...input };
  const settledOn = (settled ?? before.settledOn) ? (before.settledOn ?? work.today) : null;
  await work.db.run(sql`
    update advances set amount = ${readAmount(work, 'amount', amount)},
      instalment = ${readAmount(work, 'instalment', instalment)},
      first_month = ${firstMonth}, note = ${note}, settled_on = ${settledOn}
    where id = ${id}`);
  const after = await requireAdvance(work, id);
  audit(work, {
    action: 'advance.edited',
    recordId: id,
    subjectId: before.userId,
    ...edited(termsOf(before), differences(termsOf(before), termsOf(after))),
  });
  return after;
}

export async function removeAdvance(work: ScopedWork, id: string): Promise<void> {
  const advance = await holdAdvance(work, id);
  if (!(await work.db.run(sql`delete from advances where id = ${id} and recovered = 0`))) {
    throw conflict('Part of this advance has been recovered. Mark it as settled instead.');
  }
  const before = termsOf(advance);
  audit(work, { action: 'advance.deleted', recordId: id, subjectId: advance.userId, before });
}
