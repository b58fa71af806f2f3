import * as z from 'zod';
import { byId, nothing, numberBetween, pageOf, paging } from './fields';
import { NOTIFICATION_KINDS } from './notificationKinds';
import { route } from './route';

export const notification = z.object({
  id: z.string(),
  userId: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  refId: z.string(),
  text: z.string(),
  read: z.boolean(),
  createdAt: z.string(),
  date: z.string().describe('createdAt on the institution’s calendar'),
  time: z.string().describe('createdAt on the institution’s clock'),
});
export type Notification = z.infer<typeof notification>;

const cursor = z
  .string()
  .regex(/^(\d{1,15}(-\d{1,15})?)?$/, 'That cursor did not come from this list.');

export const notificationRoutes = {
  list: route({
    method: 'GET',
    path: '/notifications',
    summary: 'The user’s notifications, newest first',
    action: 'account.use',
    input: z.object({
      since: cursor.optional().describe('A reply’s nextCursor, to get only what is newer'),
      wait: z.coerce
        .number<number>()
        .pipe(numberBetween(0, 60))
        .default(0)
        .describe('Seconds to hold the request while there is nothing to answer with'),
      limit: paging.limit,
      cursor: cursor.optional().describe('A reply’s nextCursor, to get the page after it'),
    }),
    output: pageOf(notification),
  }),
  countUnread: route({
    method: 'GET',
    path: '/notifications/unread',
    summary: 'How many of the user’s notifications are unread',
    action: 'account.use',
    input: nothing,
    output: z.object({ unread: z.number() }),
  }),
  markAllRead: route({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark all of the user’s notifications as read',
    action: 'account.use',
    input: nothing,
    output: nothing,
  }),
  markRead: route({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark one notification as read',
    action: 'account.use',
    input: byId,
    output: notification,
  }),
};
