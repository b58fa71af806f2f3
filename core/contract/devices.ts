import * as z from 'zod';
import { enteredCode } from './accounts';
import { byId, nothing, pageOf, paging } from './fields';
import { route } from './route';

const device = z.object({
  id: z.string(),
  name: z.string(),
  isPhone: z.boolean(),
  /** The one that is asking. */
  current: z.boolean(),
  signedInOn: z.string(),
  lastUsedOn: z.string(),
});
export type Device = z.infer<typeof device>;

export const deviceRoutes = {
  list: route({
    method: 'GET',
    path: '/me/devices',
    summary: 'Where the user is signed in, this device first',
    action: 'account.use',
    input: z.object(paging),
    output: pageOf(device),
  }),
  confirm: route({
    method: 'POST',
    path: '/me/devices/confirm',
    summary: 'Make this sign-in a recent one, with a code from /auth/start',
    action: 'account.use',
    input: enteredCode,
    output: nothing,
  }),
  endOthers: route({
    method: 'POST',
    path: '/me/devices/sign-out-others',
    summary: 'End every sign-in but this one',
    action: 'account.use',
    input: nothing,
    output: nothing,
  }),
  end: route({
    method: 'DELETE',
    path: '/me/devices/:id',
    summary: 'End one sign-in',
    action: 'account.use',
    input: byId,
    output: nothing,
  }),
};
