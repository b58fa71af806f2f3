import { assertMayDecide, assertMayManageAccount, standsAlone } from '../../access/admins';
import type { ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { audit } from '../../work/audit';
import { holdInstitution } from '../../work/locks';
import type { Work } from '../../work/work';
import { requireEmployee } from './employees';
import { employeeDeleting } from './events';

export async function deleteUsers({ db }: Work, userIds: readonly string[]): Promise<void> {
  if (userIds.length > 0) {
    await db.run(sql`delete from notifications where user_id = any(${userIds})`);
    await db.run(sql`delete from users where id = any(${userIds})`);
  }
}

export async function removePerson(work: ScopedWork, id: string): Promise<void> {
  // A calendar change rewrites everyone's leave without locking each person.
  await holdInstitution(work);
  const employee = await requireEmployee(work, id, { lock: true });
  const { userId, name, code, email, role } = employee;
  assertMayManageAccount(work, role);
  await assertMayDecide(work, [employee], 'removal');
  await employeeDeleting.emit(work, { employeeId: id });

  await work.db.run(sql`delete from employees where id = ${id}`);
  if (standsAlone(role)) {
    await work.db.run(sql`update users set branch_id = null where id = ${userId}`);
  } else {
    await deleteUsers(work, [userId]);
  }
  audit(work, {
    action: 'employee.deleted',
    recordId: id,
    subjectId: userId,
    before: { name, code, email, role },
  });
}
