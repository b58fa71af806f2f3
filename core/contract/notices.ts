import * as z from 'zod';
import { byId, id, line, nothing, pageOf, paging, prose } from './fields';
import { route } from './route';

const audience = z.enum(['all', 'branch', 'teachers', 'students'], 'Choose an audience');
export type Audience = z.infer<typeof audience>;

const address = z.object({
  audience: audience.describe('"teachers" is all staff'),
  branchId: id
    .nullish()
    .describe('Narrows any audience to one branch; a Branch Admin’s own by default'),
});
export type Address = z.infer<typeof address>;

export const noticeFields = address.extend({
  title: line(),
  body: prose(10_000).min(1, 'Required'),
});

const notice = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  audience,
  branchId: z.string().nullable(),
  branchName: z.string().nullable(),
  authorName: z.string(),
  createdAt: z.string(),
  postedOn: z.string(),
  edited: z.boolean(),
  canEdit: z.boolean(),
});
export type Notice = z.infer<typeof notice>;

export const noticeRoutes = {
  list: route({
    method: 'GET',
    path: '/notices',
    summary: 'The notices that are addressed to the user or that they manage, newest first',
    action: 'account.use',
    input: z.object(paging),
    output: pageOf(notice),
  }),
  reach: route({
    method: 'GET',
    path: '/notice-reach',
    summary: 'How many people a notice would reach',
    action: 'notices.manage',
    input: address,
    output: z.object({ staff: z.number(), students: z.number() }),
  }),
  post: route({
    method: 'POST',
    path: '/notices',
    summary: 'Post a notice and notify its audience',
    action: 'notices.manage',
    input: noticeFields.extend({ id: id.optional() }),
    output: notice,
  }),
  get: route({
    method: 'GET',
    path: '/notices/:id',
    summary: 'One notice',
    action: 'account.use',
    input: byId,
    output: notice,
  }),
  edit: route({
    method: 'PATCH',
    path: '/notices/:id',
    summary: 'Edit a notice; only those new to its audience are notified',
    action: 'notices.manage',
    input: noticeFields.partial().extend({ id }),
    output: notice,
  }),
  remove: route({
    method: 'DELETE',
    path: '/notices/:id',
    summary: 'Delete a notice and its notifications',
    action: 'notices.manage',
    input: byId,
    output: nothing,
  }),
};
