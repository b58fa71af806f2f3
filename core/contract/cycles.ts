import * as z from 'zod';
import { FULL_WEIGHT, TOP_SCORE, weightOf } from '../rules/evaluation';
import {
  byId,
  date,
  download,
  id,
  line,
  nothing,
  pageOf,
  paging,
  prose,
  wholeNumber,
} from './fields';
import { route } from './route';

export const MOST_CRITERIA = 20;

export const criterion = z.object({
  name: line(80),
  weight: wholeNumber(1, FULL_WEIGHT),
  levels: z
    .array(prose(300))
    .length(TOP_SCORE, 'Give five descriptions')
    .optional()
    .describe('What each score from 1 to 5 means'),
});
export type Criterion = z.infer<typeof criterion>;

const criteria = z
  .array(criterion)
  .min(1, 'Add a criterion')
  .max(MOST_CRITERIA, `Use at most ${MOST_CRITERIA} criteria`)
  .superRefine((all, context) => {
    const names = all.slice(0, MOST_CRITERIA).map(({ name }) => name.toLowerCase());
    names.forEach((name, index) => {
      if (names.indexOf(name) < index) {
        const message = 'Another criterion has this name';
        context.addIssue({ code: 'custom', path: [index, 'name'], message });
      }
    });
    if (weightOf(all) !== FULL_WEIGHT) {
      context.addIssue(`The weights must sum to ${FULL_WEIGHT}, not ${weightOf(all)}`);
    }
  });

export const cycleFields = z.object({
  name: line(),
  periodStart: date,
  periodEnd: date,
  criteria,
  dueDate: date.nullish(),
  selfReview: z.boolean().optional(),
  branchId: id.nullish().describe('By default every branch, or a Branch Admin’s own'),
  departments: z.array(line()).max(100).optional().describe('By default every department'),
});

export const cycle = z.object({
  id: z.string(),
  name: z.string(),
  periodStart: z.string(),
  periodEnd: z.string(),
  criteria: z.array(criterion),
  state: z.enum(['open', 'released']),
  dueDate: z.string().nullable(),
  selfReview: z.boolean(),
  branchId: z.string().nullable(),
  branchName: z.string().nullable(),
  departments: z.array(z.string()),
  frozen: z.boolean().describe('Scoring has begun, so the criteria’s names and weights are fixed'),
  may: z.object({ edit: z.boolean() }),
});
export type Cycle = z.infer<typeof cycle>;

export const STAGES = ['missing', 'scored', 'released', 'acknowledged'] as const;
export type Stage = (typeof STAGES)[number];

export const STAGE_NAMES: Record<Stage, string> = {
  missing: 'Not scored',
  scored: 'Scored',
  released: 'Not acknowledged',
  acknowledged: 'Acknowledged',
};

const participant = z.object({
  id: z.string().describe('The employee'),
  name: z.string(),
  designation: z.string(),
  department: z.string(),
  stage: z.enum(STAGES),
  total: z.number().nullable(),
  hasReplied: z.boolean(),
  forms: z.array(
    z.object({
      id: z.string(),
      evaluatorName: z.string(),
      isSelf: z.boolean(),
      submitted: z.boolean(),
      total: z.number().nullable(),
    }),
  ),
  may: z.object({ score: z.boolean(), nameEvaluator: z.boolean() }),
});
export type Participant = z.infer<typeof participant>;

const average = z.object({ name: z.string(), count: z.number(), average: z.number() });

const overview = z.object({
  stages: z.record(z.enum(STAGES), z.number()),
  drafts: z.number().describe('Evaluators’ forms that are still to be submitted'),
  selfReviews: z.number(),
  average: z.number().nullable(),
  spread: z.array(z.object({ from: z.number(), count: z.number() })),
  byCriterion: z.array(average),
  byDepartment: z.array(average),
  byEvaluator: z.array(average),
});
export type Overview = z.infer<typeof overview>;

const inBranch = byId.extend({ branchId: id.nullish() });

export const cycleRoutes = {
  list: route({
    method: 'GET',
    path: '/cycles',
    summary: 'Evaluation cycles, the latest period first',
    action: 'evaluations.use',
    input: z.object(paging),
    output: pageOf(cycle),
  }),
  add: route({
    method: 'POST',
    path: '/cycles',
    summary: 'Start an evaluation cycle',
    action: 'evaluations.manage',
    input: cycleFields.extend({ id: id.optional() }),
    output: cycle,
  }),
  get: route({
    method: 'GET',
    path: '/cycles/:id',
    summary: 'One cycle',
    action: 'evaluations.use',
    input: byId,
    output: cycle,
  }),
  edit: route({
    method: 'PATCH',
    path: '/cycles/:id',
    summary: 'Edit an open cycle',
    action: 'evaluations.manage',
    input: cycleFields.partial().extend({ id }),
    output: cycle,
  }),
  remove: route({
    method: 'DELETE',
    path: '/cycles/:id',
    summary: 'Delete a cycle of which no result has been released',
    action: 'evaluations.manage',
    input: byId,
    output: nothing,
  }),
  release: route({
    method: 'POST',
    path: '/cycles/:id/release',
    summary: 'Release the submitted evaluations of a cycle, or of one branch in it',
    action: 'evaluations.manage',
    input: inBranch,
    output: cycle.extend({ released: z.number().describe('How many people were notified') }),
  }),
  reopen: route({
    method: 'POST',
    path: '/cycles/:id/reopen',
    summary: 'Open a released cycle again, for the people who have no result',
    action: 'evaluations.manage',
    input: byId,
    output: cycle,
  }),
  overview: route({
    method: 'GET',
    path: '/cycles/:id/overview',
    summary: 'Progress, the spread of totals, and averages',
    action: 'evaluations.manage',
    input: inBranch,
    output: overview,
  }),
  participants: route({
    method: 'GET',
    path: '/cycles/:id/people',
    summary: 'Who takes part, with their evaluators, total and acknowledgement',
    action: 'evaluations.manage',
    input: inBranch.extend({
      stage: z.enum(STAGES).optional(),
      q: prose(120).optional(),
      ...paging,
    }),
    output: pageOf(participant),
  }),
  nameEvaluator: route({
    method: 'POST',
    path: '/cycles/:id/evaluators',
    summary: 'Name an evaluator for some people, or for everyone in a branch or department',
    action: 'evaluations.manage',
    input: inBranch.extend({
      evaluatorEmployeeId: id,
      employeeIds: z.array(id).min(1).max(500).optional(),
      department: line().nullish(),
    }),
    output: z.object({ named: z.number() }),
  }),
  remind: route({
    method: 'POST',
    path: '/cycles/:id/reminders',
    summary: 'Notify everyone who has a form to submit',
    action: 'evaluations.manage',
    input: inBranch,
    output: z.object({ reminded: z.number() }),
  }),
  export: route({
    method: 'GET',
    path: '/cycles/:id/results.csv',
    summary: 'Each person’s scores, total and acknowledgement',
    action: 'evaluations.manage',
    input: inBranch,
    output: download,
  }),
};
