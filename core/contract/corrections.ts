import * as z from 'zod';
import { date, id, reason } from './fields';
import { route } from './route';

export const correction = z.object({
  id: z.string(),
  employeeId: z.string(),
  attendanceId: z.string().nullable(),
  date: z.string(),
  reason: z.string(),
  state: z.enum(['pending', 'approved', 'rejected']),
  reviewerId: z.string().nullable(),
  comment: z.string().nullable(),
});
export type Correction = z.infer<typeof correction>;

export const correctionRoutes = {
  request: route({
    method: 'POST',
    path: '/corrections',
    summary: 'Ask for one of the user’s own days to be corrected',
    action: 'work.own',
    input: z.object({ id: id.optional(), date, reason }),
    output: correction,
  }),
};
