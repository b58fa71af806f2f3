import { notificationRoutes } from '@school-hr/core/contract/notifications';
import type { Feature } from '../../feature';
import { endpoint } from '../../http/endpoint';
import { countUnread, forgetOld, markAllRead, markRead } from './inbox';
import { poll } from './poll';

export const notifications: Feature = {
  endpoints: [
    endpoint(notificationRoutes.list, poll),
    endpoint(notificationRoutes.countUnread, countUnread),
    endpoint(notificationRoutes.markRead, (work, { id }) => markRead(work, id)),
    endpoint(notificationRoutes.markAllRead, async work => {
      await markAllRead(work);
      return {};
    }),
  ],
  dailyJobs: [forgetOld],
};
