import { loadDeciders, type Subject } from './admins';
import type { SignedInWork } from './scope';

/** Says for any person whether this user may decide their matters. */
export async function loadMayDecide(work: SignedInWork): Promise<(subject: Subject) => boolean> {
  const decidersOf = await loadDeciders(work);
  return subject => decidersOf(subject).includes(work.actor.userId);
}
