import * as z from 'zod';
import { TOP_SCORE } from '../rules/evaluation';
import { criterion, cycle, MOST_CRITERIA } from './cycles';
import {
  byId,
  flag,
  id,
  line,
  nothing,
  pageOf,
  paging,
  prose,
  reason,
  wholeNumber,
} from './fields';
import { route } from './route';

export const MOST_GOALS = 10;

const score = z.object({
  criterion: line(80),
  score: wholeNumber(1, TOP_SCORE).nullable().describe('Null only in a draft'),
  comment: prose(1000).optional(),
});

/** What an evaluator writes. Empty goals are dropped. */
export const evaluationFields = z.object({
  scores: z.array(score).max(MOST_CRITERIA),
  comment: prose(4000).optional(),
  goals: z.array(prose(300)).max(MOST_GOALS, `Set at most ${MOST_GOALS} goals`).optional(),
});
export type EvaluationFields = z.infer<typeof evaluationFields>;

const written = z.object({
  scores: z.array(score),
  comment: z.string(),
  goals: z.array(z.string()),
  total: z.number().nullable().describe('Null while a score is blank'),
});
export type Written = z.infer<typeof written>;

const amendment = z.object({
  on: z.string(),
  by: z.string(),
  reason: z.string(),
  before: written,
});
export type Amendment = z.infer<typeof amendment>;

export const evaluation = written.extend({
  id: z.string(),
  cycleId: z.string(),
  cycleName: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  evaluatorId: z.string().describe('A user'),
  evaluatorName: z.string(),
  isSelf: z.boolean(),
  submitted: z.boolean(),
  released: z.boolean(),
  returnReason: z.string().nullable(),
  amendments: z.array(amendment),
  may: z.object({
    edit: z.boolean(),
    amend: z.boolean(),
    return: z.boolean(),
    remove: z.boolean(),
    readResult: z.boolean(),
  }),
});
export type Evaluation = z.infer<typeof evaluation>;

/** All that a named evaluator learns about a person. */
export const appraisee = z.object({
  id: z.string().describe('The employee'),
  name: z.string(),
  designation: z.string(),
  department: z.string(),
});

const scoringItem = appraisee.extend({
  isSelf: z.boolean(),
  evaluationId: z.string().nullable(),
  progress: z.enum(['blank', 'draft', 'returned', 'submitted']),
  total: z.number().nullable(),
});
export type ScoringItem = z.infer<typeof scoringItem>;

const progress = z.object({ toDo: z.number(), done: z.number() });
export type ScoringProgress = z.infer<typeof progress>;

const scoreSheet = z.object({
  cycle: cycle.pick({ id: true, name: true, periodStart: true, periodEnd: true, criteria: true }),
  person: appraisee,
  isSelf: z.boolean(),
  evaluation: evaluation.nullable(),
  attendance: z
    .object({ present: z.number(), late: z.number(), absent: z.number(), onLeave: z.number() })
    .nullable(),
  lastResult: z
    .object({ cycleName: z.string(), total: z.number().nullable(), goals: z.array(z.string()) })
    .nullable(),
  nextEmployeeId: z.string().nullable(),
});
export type ScoreSheet = z.infer<typeof scoreSheet>;

export const evaluationRoutes = {
  list: route({
    method: 'GET',
    path: '/evaluations',
    summary: 'The evaluations that the user may read, newest first',
    action: 'evaluations.use',
    input: z.object({ cycleId: id.optional(), employeeId: id.optional(), ...paging }),
    output: pageOf(evaluation),
  }),
  save: route({
    method: 'POST',
    path: '/evaluations',
    summary: 'Write the user’s form about a person, in place of any draft of it',
    action: 'evaluations.use',
    input: evaluationFields.extend({
      id: id.optional(),
      cycleId: id,
      employeeId: id.describe('The user’s own for a self-review'),
      submitted: z.boolean().default(false),
    }),
    output: evaluation,
  }),
  get: route({
    method: 'GET',
    path: '/evaluations/:id',
    summary: 'One evaluation, with its cycle’s criteria',
    action: 'evaluations.use',
    input: byId,
    output: evaluation.extend({ criteria: z.array(criterion) }),
  }),
  edit: route({
    method: 'PATCH',
    path: '/evaluations/:id',
    summary: 'Edit or submit an evaluation, or amend a released one',
    action: 'evaluations.use',
    input: evaluationFields.partial().extend({
      id,
      submitted: z.boolean().optional(),
      reason: reason.optional().describe('Needed for an amendment, and shown to the employee'),
    }),
    output: evaluation,
  }),
  remove: route({
    method: 'DELETE',
    path: '/evaluations/:id',
    summary: 'Delete an unreleased evaluation, which also takes a named evaluator off',
    action: 'evaluations.use',
    input: byId,
    output: nothing,
  }),
  return: route({
    method: 'POST',
    path: '/evaluations/:id/return',
    summary: 'Return a submitted evaluation to its evaluator as a draft',
    action: 'evaluations.manage',
    input: z.object({ id, reason }),
    output: evaluation,
  }),
};

export const scoringRoutes = {
  list: route({
    method: 'GET',
    path: '/cycles/:id/scoring',
    summary: 'The people whom the user has still to score, or has scored',
    action: 'evaluations.use',
    input: z.object({
      id,
      done: flag.default(false),
      q: prose(120).optional().describe('For admins'),
      ...paging,
    }),
    output: pageOf(scoringItem),
  }),
  progress: route({
    method: 'GET',
    path: '/cycles/:id/progress',
    summary: 'How far the user is through their own forms',
    action: 'evaluations.use',
    input: byId,
    output: progress.extend({ cycle }),
  }),
  sheet: route({
    method: 'GET',
    path: '/cycles/:id/scoring/:employeeId',
    summary: 'The user’s form about a person, with what they may see beside it',
    action: 'evaluations.use',
    input: z.object({ id, employeeId: id }),
    output: scoreSheet,
  }),
  tasks: route({
    method: 'GET',
    path: '/evaluation-tasks',
    summary: 'The user’s forms in open cycles, and their results to acknowledge',
    action: 'evaluations.use',
    input: nothing,
    output: z.object({
      cycles: z.array(progress.extend(cycle.pick({ id: true, name: true, dueDate: true }).shape)),
      results: z.array(z.object({ id: z.string(), cycleName: z.string() })),
    }),
  }),
};
