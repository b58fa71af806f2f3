import { isAdminRole, loadDeciders, type Subject } from './admins';
import type { SignedInWork } from './scope';

/** Says for any person whether this user may decide their matters. */
export async function loadMayDecide(work: SignedInWork): Promise<(subject: Subject) => boolean> {
  if (!isAdminRole(work.actor.role)) {
    return () => false;
  }
  const decidersOf = await loadDeciders(work);
  return subject => decidersOf(subject).includes(work.actor.userId);
}
