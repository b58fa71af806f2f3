import * as z from 'zod';
import { nothing } from './fields';
import { route } from './route';

export const serviceRoutes = {
  health: route({
    method: 'GET',
    path: '/health',
    summary: '200 while the server is ready and its database answers',
    action: 'open',
    input: nothing,
    output: z.object({ status: z.literal('ready') }),
  }),
  openApi: route({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This description of the API',
    action: 'open',
    input: nothing,
    output: z.unknown(),
  }),
};
