import type { BankDetails, MaskedAccount } from '@school-hr/core/contract/paySetup';
import { differences, isEmpty } from '@school-hr/core/rules/changes';
import { wallClock } from '@school-hr/core/rules/zone';
import { assertMayDecide } from '../../access/admins';
import type { ScopedWork } from '../../access/scope';
import { rowsOf, sql } from '../../db/sql';
import { audit } from '../../work/audit';
import type { Work } from '../../work/work';
import type { Employee } from '../people';
import { requireDecidable } from './rights';

interface BankAccount extends BankDetails {
  employeeId: string;
  changedAt: string;
}

export async function bankDetailsOf(
  { db, institution }: Work,
  employeeIds: readonly string[],
): Promise<Map<string, BankAccount>> {
  const accounts = await db.all<BankAccount>(sql`
    select employee_id, account_holder, account_number, bank_code, bank_name, changed_at
    from bank_accounts where institution_id = ${institution.id} and employee_id = any(${employeeIds})`);
  return new Map(accounts.map(account => [account.employeeId, account]));
}

export async function bankChangedSince(work: Work, instant: string): Promise<string[]> {
  const changed = await work.db.all<{ employeeId: string }>(sql`
    select employee_id from bank_accounts
    where institution_id = ${work.institution.id} and changed_at > ${instant}`);
  return changed.map(({ employeeId }) => employeeId);
}

/** All of an account that a screen or the audit trail may hold. */
function masked(details: BankDetails): Omit<MaskedAccount, 'changedOn'> {
  const { accountHolder, accountNumber, bankCode, bankName } = details;
  return { accountHolder, accountEnding: accountNumber.slice(-4), bankCode, bankName };
}

export async function readMaskedAccount(work: Work, id: string): Promise<MaskedAccount | null> {
  const account = (await bankDetailsOf(work, [id])).get(id);
  const { timezone } = work.institution;
  return account
    ? { ...masked(account), changedOn: wallClock(account.changedAt, timezone).date }
    : null;
}

/** For employees within reach. Details that are already so keep the date of their last change. */
export async function saveBankDetails(
  work: ScopedWork,
  entries: readonly { employee: Employee; details: BankDetails }[],
): Promise<void> {
  const known = await bankDetailsOf(
    work,
    entries.map(({ employee }) => employee.id),
  );
  const changes = entries
    .map(entry => ({ ...entry, before: known.get(entry.employee.id) }))
    .filter(({ details, before }) => !before || !isEmpty(differences(before, details)));
  await assertMayDecide(
    work,
    changes.map(({ employee }) => employee),
    'bank details',
  );
  const rows = changes.map(({ employee, details }) => ({ ...details, employeeId: employee.id }));
  await work.db.run(sql`
    insert into bank_accounts
      (institution_id, changed_at, employee_id, account_holder, account_number, bank_code, bank_name)
    select ${work.institution.id}, ${work.now}, given.*
    from ${rowsOf(rows, { employeeId: 'uuid', accountHolder: 'text', accountNumber: 'text', bankCode: 'text', bankName: 'text' })}
    on conflict (employee_id) do update set changed_at = excluded.changed_at,
      account_holder = excluded.account_holder, account_number = excluded.account_number,
      bank_code = excluded.bank_code, bank_name = excluded.bank_name`);
  for (const { employee, details, before } of changes) {
    audit(work, {
      action: before ? 'bank_details.changed' : 'bank_details.added',
      recordId: employee.id,
      subjectId: employee.userId,
      before: before && masked(before),
      after: masked(details),
    });
  }
}

export async function removeBankDetails(work: ScopedWork, id: string): Promise<void> {
  const { userId } = await requireDecidable(work, id, 'bank details');
  const removed = await work.db.first<BankDetails>(
    sql`delete from bank_accounts where employee_id = ${id} returning *`,
  );
  if (removed) {
    const before = masked(removed);
    audit(work, { action: 'bank_details.removed', recordId: id, subjectId: userId, before });
  }
}
