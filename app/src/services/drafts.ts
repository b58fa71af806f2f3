import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { nothing } from '@school-hr/core/contract/fields';
import type { ReplyOf, RequestOf, Route } from '@school-hr/core/contract/route';
import { showBanner } from '../platform/banner';
import { onWakeUp } from '../platform/wakeUps';
import { store, storeNow, useStored } from '../store';
import { draftDropped, draftKept, type Draft } from '../store/slices/drafts';
import { defineCommand } from './commands';
import { asFailure, Failure } from './failure';

const RETRY_MS = 15_000;
const SENDING = { timeout: 10_000 };

const queued = (): Draft[] => store.getState().drafts.queue;
const isWaiting = (draft: Draft): boolean => draft.state === 'not_sent';

/** The server has not judged the request itself, so it may yet succeed. */
const isPassing = ({ status }: Failure): boolean => [0, 401, 429].includes(status) || status >= 500;

let lastTurn: Promise<unknown> = Promise.resolve();

/** One send at a time, so that an older draft never overtakes the one that replaces it. */
function inTurn<T>(send: () => Promise<T>): Promise<T> {
  const turn = lastTurn.then(send, send);
  lastTurn = turn;
  return turn;
}

export function discardDraft(key: string): void {
  store.dispatch(draftDropped(key));
}

/** A draft that the device cannot hold would vanish with the app, so its form is told instead. */
async function enqueue(draft: Draft): Promise<void> {
  const replaced = queued().find(({ key }) => key === draft.key);
  if (!(await storeNow(draftKept(draft)))) {
    store.dispatch(replaced ? draftKept(replaced) : draftDropped(draft.key));
    throw new Failure(507, {
      code: 'device_full',
      message:
        'Not sent: there is no connection, and no room on this device to keep it. Try again once you are online.',
    });
  }
}

/**
 * Sends a request now or, without a connection, queues it and answers with null. A refusal is
 * thrown. A request whose reply was lost is sent again, so its route must be safe to repeat.
 */
export function sendOrQueue<R extends Route>(
  route: R,
  input: RequestOf<R>,
  { key, title }: Pick<Draft, 'key' | 'title'>,
): Promise<ReplyOf<R> | null> {
  const { ownerId } = store.getState().account;
  return inTurn(async () => {
    try {
      const reply = await defineCommand(route)(input, SENDING);
      discardDraft(key);
      return reply;
    } catch (error) {
      if (!asFailure(error).isOffline || store.getState().account.ownerId !== ownerId) {
        throw error;
      }
      const { method, path } = route;
      await enqueue({ key, title, method, path, input, state: 'not_sent' });
      showBanner({
        title: 'Saved on this device',
        text: 'It will be sent when the connection returns.',
        icon: 'cloud-offline-outline',
        tone: 'amber',
      });
      return null;
    }
  });
}

// A draft names its own route, so that it can be sent before its feature's code has loaded.
function routeOf({ method, path, title }: Draft): Route {
  return { method, path, summary: title, action: 'account.use', input: nothing, output: nothing };
}

async function sendDraft(draft: Draft): Promise<void> {
  if (!queued().includes(draft)) {
    return;
  }
  const failure = await defineCommand(routeOf(draft))({ ...draft.input }, SENDING).then(
    () => null,
    asFailure,
  );
  if (!queued().includes(draft) || (failure && isPassing(failure))) {
    return;
  }
  if (failure) {
    const { status, message } = failure;
    store.dispatch(draftKept({ ...draft, state: 'refused', refusal: { status, message } }));
    showBanner({ title: `Refused: ${draft.title}`, text: message, icon: 'alert', tone: 'red' });
  } else {
    store.dispatch(draftKept({ ...draft, state: 'sent' }));
    showBanner({ title: `Sent: ${draft.title}` });
  }
}

/** Sends the queue for as long as it holds anything. Used once, by the signed-in app. */
export function useDraftSender(): void {
  const hasWork = useStored(state => state.drafts.queue.some(isWaiting));

  useEffect(() => {
    queued()
      .filter(({ state }) => state === 'sent')
      .forEach(({ key }) => discardDraft(key));
  }, []);

  useEffect(() => {
    if (!hasWork) {
      return undefined;
    }
    let rounds = 0;
    async function sendAll(): Promise<void> {
      rounds += 1;
      for (const draft of queued().filter(isWaiting)) {
        await inTurn(() => sendDraft(draft));
      }
      rounds -= 1;
    }
    sendAll();
    const timer = setInterval(() => rounds === 0 && sendAll(), RETRY_MS);
    const stopWaking = onWakeUp(sendAll);
    return () => {
      clearInterval(timer);
      stopWaking();
    };
  }, [hasWork]);
}

/** The drafts that were queued for a route. */
export function useDrafts<R extends Route>({ method, path }: R): Draft<RequestOf<R>>[] {
  return useStored(
    state => state.drafts.queue.filter(draft => draft.method === method && draft.path === path),
    shallowEqual,
  ) as Draft<RequestOf<R>>[];
}
