import * as z from 'zod';
import { ROUNDINGS, RULE_KINDS } from '../rules/payroll/payRules';
import { amount, byId, flag, id, line, month, nothing, pageOf, paging } from './fields';
import { areDistinct, percentage } from './paySetup';
import { route } from './route';

export const MOST_SLABS = 20;

export const formula = z.discriminatedUnion('type', [
  z.object({ type: z.literal('fixed'), amount, prorated: z.boolean().default(false) }),
  z.object({
    type: z.literal('percent'),
    percent: percentage,
    partId: id.nullable().default(null).describe('A part of the split; null for all earned pay'),
    cap: amount.nullable().default(null).describe('The most that the line can come to'),
    ceiling: amount.nullable().default(null).describe('Skips monthly salaries above this'),
    rounding: z.enum(ROUNDINGS).default('exact'),
  }),
  z.object({
    type: z.literal('slab'),
    slabs: z
      .array(z.object({ from: amount, amount }))
      .min(1, 'Add a slab')
      .max(MOST_SLABS, `Use at most ${MOST_SLABS} slabs`)
      .refine(
        slabs => areDistinct(slabs.map(slab => Number(slab.from))),
        'Start each slab at a different amount',
      ),
  }),
  z.object({ type: z.literal('yearly'), amount }),
]);

const kind = z.enum(RULE_KINDS, 'Choose a kind');

export const payRuleFields = z.object({
  name: line(60),
  kind,
  branchId: id.nullish(),
  employeeId: id.nullish(),
  firstMonth: month,
  lastMonth: month.nullish(),
  formula,
});
export type PayRuleDraft = z.input<typeof payRuleFields>;

const datedRule = z.object({
  id: z.string(),
  name: z.string(),
  kind,
  branchId: z.string().nullable(),
  branchName: z.string().nullable(),
  employeeId: z.string().nullable(),
  employeeName: z.string().nullable(),
  firstMonth: z.string(),
  lastMonth: z.string().nullable(),
  formula: formula.describe('The newest'),
  versions: z.array(z.object({ firstMonth: z.string(), formula })).describe('Oldest first'),
  canManage: z.boolean(),
});
export type DatedRule = z.infer<typeof datedRule>;

export const payRuleRoutes = {
  list: route({
    method: 'GET',
    path: '/pay-rules',
    summary: 'Rules for everyone or a branch; or the personal ones, of all or of one employee',
    action: 'payroll.manage',
    input: z.object({ personal: flag.optional(), employeeId: id.optional(), ...paging }),
    output: pageOf(datedRule),
  }),
  add: route({
    method: 'POST',
    path: '/pay-rules',
    summary: 'Add an allowance, a deduction or an employer contribution',
    action: 'payroll.manage',
    input: payRuleFields.extend({ id: id.optional() }),
    output: datedRule,
  }),
  edit: route({
    method: 'PATCH',
    path: '/pay-rules/:id',
    summary: 'Rename or end a rule, or change its formula from a month',
    action: 'payroll.manage',
    input: payRuleFields
      .pick({ name: true, lastMonth: true, formula: true })
      .partial()
      .extend({
        id,
        from: month.optional().describe('The formula holds from this month on; default this month'),
      }),
    output: datedRule,
  }),
  remove: route({
    method: 'DELETE',
    path: '/pay-rules/:id',
    summary: 'Delete a rule that no finalized payslip has used',
    action: 'payroll.manage',
    input: byId,
    output: nothing,
  }),
};
