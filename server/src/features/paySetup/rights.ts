import { assertMayDecide } from '../../access/admins';
import type { ScopedWork } from '../../access/scope';
import { requireEmployee, type Employee } from '../people';

/** An employee within reach whose `matter` this user may decide, held for the transaction. */
export async function requireDecidable(
  work: ScopedWork,
  employeeId: string,
  matter: string,
): Promise<Employee> {
  const employee = await requireEmployee(work, employeeId, { lock: true });
  await assertMayDecide(work, [employee], matter);
  return employee;
}
