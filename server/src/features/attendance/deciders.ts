import { loadDeciders, type Subject } from '../../access/admins';
import type { SignedInWork } from '../../access/scope';

/** Says for any person whether this user may decide on their attendance. */
export async function loadMayDecide(work: SignedInWork): Promise<(subject: Subject) => boolean> {
  const decidersOf = await loadDeciders(work);
  return subject => decidersOf(subject).includes(work.actor.userId);
}
