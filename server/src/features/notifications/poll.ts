import { setMaxListeners } from 'node:events';
import type { Page } from '@school-hr/core/contract/fields';
import type { Notification, notificationRoutes } from '@school-hr/core/contract/notifications';
import type { InputOf } from '@school-hr/core/contract/route';
import type { ScopedWork } from '../../access/scope';
import type { Exchange } from '../../http/endpoint';
import { EVERYONE } from '../../work/notifications';
import { listNotifications } from './inbox';

/**
 * Answers as soon as there is something to say, the wait is over, the client leaves or the server
 * stops. In between it holds a timer and a few listeners, and no database connection.
 */
export async function poll(
  work: ScopedWork,
  input: InputOf<typeof notificationRoutes.list>,
  { runtime: { doorbell, stopping }, response }: Exchange,
): Promise<Page<Notification>> {
  if (input.wait === 0 || input.cursor || stopping.signal.aborted || response.closed) {
    return listNotifications(work, input);
  }

  let isOver = false;
  let wake: () => void;
  const ring = (): void => wake();
  const end = (): void => {
    isOver = true;
    wake();
  };
  const timer = setTimeout(end, input.wait * 1000);
  response.once('close', end);
  setMaxListeners(0, stopping.signal);
  stopping.signal.addEventListener('abort', end);
  doorbell.on(work.actor.userId, ring).on(EVERYONE, ring);

  try {
    for (;;) {
      // Listening starts before the read, so that a commit during the read is not missed.
      const woken = new Promise<void>(resolve => (wake = resolve));
      const page = await listNotifications(work, input);
      if (page.items.length > 0) {
        return page;
      }
      await woken;
      if (isOver) {
        return page;
      }
    }
  } finally {
    clearTimeout(timer);
    stopping.signal.removeEventListener('abort', end);
    doorbell.off(work.actor.userId, ring).off(EVERYONE, ring);
  }
}
