import type { ReplyOf, RequestOf, Route } from '@school-hr/core/contract/route';
import { handOverFile } from '../platform/handOverFile';
import { store } from '../store';
import { api, SERVER_DATA } from './api';
import { asFailure } from './failure';
import { call, sendSignedIn } from './http';
import type { Sending } from './transport';

export function refreshScreens(): void {
  store.dispatch(api.util.invalidateTags([SERVER_DATA]));
}

export function screensRefreshed(): Promise<unknown> {
  return Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
}

/** A change on the server. Open screens refresh after it, and after a conflict: they were out of date. */
export function defineCommand<R extends Route>(
  route: R,
): (input: RequestOf<R>, sending?: Sending) => Promise<ReplyOf<R>> {
  return async (input, sending) => {
    try {
      const reply = await call(route, input, sending);
      refreshScreens();
      return reply;
    } catch (error) {
      if (asFailure(error).status === 409) {
        refreshScreens();
      }
      throw error;
    }
  };
}

/** Fetches a file, then offers it in the phone's share sheet or saves it from the browser. */
export function defineDownload<R extends Route>(route: R): (input: RequestOf<R>) => Promise<void> {
  return async input => {
    const { data, headers } = await sendSignedIn(route, input);
    const [, fileName = 'download'] =
      /filename="?([^";]+)/.exec(headers['content-disposition']) ?? [];
    const [type = ''] = String(headers['content-type']).split(';');
    await handOverFile(data, fileName, type);
  };
}
