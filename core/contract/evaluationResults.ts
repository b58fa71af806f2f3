import * as z from 'zod';
import { criterion, cycle } from './cycles';
import { appraisee, evaluation } from './evaluations';
import { byId, download, id, pageOf, paging, prose } from './fields';
import { printView } from './printing';
import { route } from './route';

const resultSummary = z.object({
  id: z.string().describe('One of the evaluations in it'),
  cycleName: z.string(),
  periodStart: z.string(),
  periodEnd: z.string(),
  total: z.number().nullable(),
  acknowledgedOn: z.string().nullable(),
});
export type ResultSummary = z.infer<typeof resultSummary>;

const result = z.object({
  cycle: cycle.pick({ id: true, name: true, periodStart: true, periodEnd: true }),
  person: appraisee,
  total: z.number().nullable().describe('The mean of the submitted totals'),
  criteria: z.array(
    criterion.extend({ score: z.number().nullable(), selfScore: z.number().nullable() }),
  ),
  evaluations: z.array(evaluation),
  selfReview: evaluation.nullable(),
  trend: z.array(resultSummary).describe('Released results up to this period, oldest first'),
  releasedOn: z.string().nullable(),
  acknowledgedOn: z.string().nullable(),
  reply: z.string(),
  may: z.object({ answer: z.boolean() }),
});
export type EvaluationResult = z.infer<typeof result>;

export const acknowledgement = z.object({ reply: prose(4000).optional() });

export const resultRoutes = {
  list: route({
    method: 'GET',
    path: '/evaluation-results',
    summary: 'An employee’s released results, the latest first; by default the user’s own',
    action: 'evaluations.use',
    input: z.object({ employeeId: id.optional(), ...paging }),
    output: pageOf(resultSummary),
  }),
  get: route({
    method: 'GET',
    path: '/evaluations/:id/result',
    summary: 'The whole result of which an evaluation is part',
    action: 'evaluations.use',
    input: byId,
    output: result,
  }),
  acknowledge: route({
    method: 'POST',
    path: '/evaluations/:id/acknowledge',
    summary: 'Acknowledge the user’s own result, with a reply if they wish',
    action: 'evaluations.use',
    input: acknowledgement.extend({ id }),
    output: result,
  }),
  print: route({
    method: 'GET',
    path: '/evaluations/:id/print',
    summary: 'A result as a printable page',
    action: 'evaluations.use',
    input: byId,
    output: printView,
  }),
  pdf: route({
    method: 'GET',
    path: '/evaluations/:id/pdf',
    summary: 'A result as a PDF',
    action: 'evaluations.use',
    input: byId,
    output: download,
  }),
};
