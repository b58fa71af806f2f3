import { assertMayDecide, loadDeciders, type Subject } from '../../access/admins';
import type { ScopedWork } from '../../access/scope';
import { requireEmployee, type Employee } from '../people';

/** Says whose pay this user may set. */
export async function loadMayDecide(work: ScopedWork): Promise<(subject: Subject) => boolean> {
  const decidersOf = await loadDeciders(work);
  return subject => decidersOf(subject).includes(work.actor.userId);
}

export async function requireDecidable(
  work: ScopedWork,
  employeeId: string,
  matter: string,
): Promise<Employee> {
  const employee = await requireEmployee(work, employeeId, { lock: true });
  await assertMayDecide(work, [employee], matter);
  return employee;
}
