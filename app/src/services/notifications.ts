import { notificationRoutes, type Notification } from '@school-hr/core/contract/notifications';
import { defineCommand } from './commands';
import { defineList, defineQuery, type ListQuery } from './queries';

const PAGE_SIZE = 50;

const useNotificationPages = defineList(notificationRoutes.list, 'always');

export function useNotifications(): ListQuery<Notification> {
  const list = useNotificationPages({ limit: PAGE_SIZE });
  // Even a short first page has a cursor, for polling.
  const hasMore = list.hasMore && (list.data?.length ?? 0) >= PAGE_SIZE;
  return { ...list, hasMore, loadMore: () => hasMore && list.loadMore() };
}

export const useUnreadCount = defineQuery(notificationRoutes.countUnread, 'always');

export const markRead = defineCommand(notificationRoutes.markRead);
export const markAllRead = defineCommand(notificationRoutes.markAllRead);
