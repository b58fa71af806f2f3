import { assertMayDecide, assertMayManageAccount, standsAlone } from '../../access/admins';
import type { ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { audit } from '../../work/audit';
import { requireEmployee } from './employees';
import { employeeDeleting } from './events';

export async function removePerson(work: ScopedWork, id: string): Promise<void> {
  const employee = await requireEmployee(work, id, { lock: true });
  const { userId, name, code, email, role } = employee;
  assertMayManageAccount(work, role);
  await assertMayDecide(work, [employee], 'removal');
  await employeeDeleting.emit(work, { employeeId: id });

  await work.db.run(sql`delete from employees where id = ${id}`);
  if (standsAlone(role)) {
    await work.db.run(sql`update users set branch_id = null where id = ${userId}`);
  } else {
    await work.db.run(sql`delete from notifications where user_id = ${userId}`);
    await work.db.run(sql`delete from users where id = ${userId}`);
  }
  audit(work, {
    action: 'employee.deleted',
    recordId: id,
    subjectId: userId,
    before: { name, code, email, role },
  });
}
