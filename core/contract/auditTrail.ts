import * as z from 'zod';
import { date, id, line, nothing, pageOf, paging } from './fields';
import { route } from './route';

const trailEntry = z.object({
  id: z.string(),
  at: z.string(),
  date: z.string(),
  time: z.string(),
  action: z.string(),
  title: z.string().describe('The action in words'),
  recordId: z.string(),
  about: z.string().nullable().describe('The person and the record, by name'),
  actorId: z.string().nullable(),
  actorName: z.string(),
  bySoleAdmin: z.boolean().describe('The only Admin decided a matter of their own'),
  changes: z.array(
    z.object({ label: z.string(), before: z.string().nullable(), after: z.string().nullable() }),
  ),
});
export type TrailEntry = z.infer<typeof trailEntry>;

export const trailFilter = z.object({
  kind: line(60).nullish(),
  employeeId: id.nullish(),
  until: date.nullish(),
});
export type TrailFilter = z.infer<typeof trailFilter>;

export const auditRoutes = {
  list: route({
    method: 'GET',
    path: '/audit',
    summary: 'Who changed what, newest first; check-ins only for one employee or as their own kind',
    action: 'audit.read',
    input: trailFilter.extend(paging),
    output: pageOf(trailEntry),
  }),
  kinds: route({
    method: 'GET',
    path: '/audit/kinds',
    summary: 'The kinds of record that the trail has entries for',
    action: 'audit.read',
    input: nothing,
    output: z.object({ kinds: z.array(z.string()) }),
  }),
};
