import { AppState } from 'react-native';
import { notificationRoutes, type Notification } from '@school-hr/core/contract/notifications';
import { MINUTE_MS } from '@school-hr/core/rules/dates';
import { onWakeUp } from '../platform/wakeUps';
import { call } from './http';

type Handler = (event: Notification) => void;

/** How events reach the open app. */
export interface NotificationChannel {
  /** Starts to deliver the user's events from now on, oldest first and each once. */
  register(userId: string): void;
  /** Answers with its undo. */
  onEvent(handler: Handler): () => void;
  unregister(): void;
}

// Within the HTTP client's timeout, and that of most proxies.
const HOLD_SECONDS = 25;
const BETWEEN_POLLS_MS = 200;

/** Doubles up to a minute, spread out so that a whole school does not return in one instant. */
function backoffMs(failures: number): number {
  return Math.min(1000 * 2 ** failures, MINUTE_MS) * (1 - Math.random() / 2);
}

/** Holds one request open at a time while the app is in front. */
export function pollingChannel(): NotificationChannel {
  const handlers = new Set<Handler>();
  let stopPolling: (() => void) | undefined;
  function unregister(): void {
    stopPolling?.();
    stopPolling = undefined;
  }
  return {
    register(userId) {
      unregister();
      stopPolling = startPolling(
        event => event.userId === userId && handlers.forEach(hear => hear(event)),
      );
    },
    onEvent(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    unregister,
  };
}

function startPolling(emit: Handler): () => void {
  let since: string | null = null;
  let request = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function poll(failures: number): Promise<void> {
    const { signal } = (request = new AbortController());
    // The first reply only marks the place: what came before it is not news.
    const input = since ? { since, wait: HOLD_SECONDS } : { limit: 1 };
    const page = await call(notificationRoutes.list, input, { signal }).catch(() => null);
    if (signal.aborted) {
      return;
    }
    if (!page) {
      timer = setTimeout(() => poll(failures + 1), backoffMs(failures));
      return;
    }
    const news = since ? [...page.items].reverse() : [];
    since = page.nextCursor;
    timer = setTimeout(() => poll(0), BETWEEN_POLLS_MS);
    news.forEach(emit);
  }
  function pause(): void {
    request.abort();
    clearTimeout(timer);
  }
  function resume(): void {
    pause();
    if (AppState.currentState !== 'background') {
      poll(0);
    }
  }

  const stopWaking = onWakeUp(resume);
  const leaving = AppState.addEventListener('change', state => state === 'background' && pause());
  resume();
  return () => {
    stopWaking();
    leaving.remove();
    pause();
  };
}
