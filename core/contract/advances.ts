import * as z from 'zod';
import { amount, byId, id, month, nothing, pageOf, paging, prose } from './fields';
import { route } from './route';

const someAmount = amount.regex(/[1-9]/, 'Enter more than zero');
const status = z.enum(['open', 'closed']);

export const advanceFields = z.object({
  employeeId: id,
  amount: someAmount,
  instalment: someAmount,
  firstMonth: month,
  note: prose(200).default(''),
});

const advanceRecord = z.object({
  id: z.string(),
  employeeId: z.string(),
  employeeName: z.string(),
  amount: z.string(),
  instalment: z.string(),
  firstMonth: z.string(),
  note: z.string(),
  enteredOn: z.string(),
  recovered: z.string().describe('By finalized runs'),
  owed: z.string(),
  settledOn: z.string().nullable().describe('When the rest was repaid directly or written off'),
  status,
  canManage: z.boolean(),
});
export type AdvanceRecord = z.infer<typeof advanceRecord>;

export const advanceRoutes = {
  list: route({
    method: 'GET',
    path: '/advances',
    summary: 'Advances and what is still owed on them, newest first',
    action: 'payslips.read',
    input: z.object({ employeeId: id.optional(), status: status.optional(), ...paging }),
    output: pageOf(advanceRecord),
  }),
  add: route({
    method: 'POST',
    path: '/advances',
    summary: 'Record an advance, to be recovered by monthly instalments',
    action: 'payroll.manage',
    input: advanceFields.extend({ id: id.optional() }),
    output: advanceRecord,
  }),
  edit: route({
    method: 'PATCH',
    path: '/advances/:id',
    summary: 'Change an advance’s terms, or settle it outside payroll',
    action: 'payroll.manage',
    input: advanceFields
      .pick({ amount: true, instalment: true, firstMonth: true })
      .extend({ note: advanceFields.shape.note.unwrap(), settled: z.boolean() })
      .partial()
      .extend({ id }),
    output: advanceRecord,
  }),
  remove: route({
    method: 'DELETE',
    path: '/advances/:id',
    summary: 'Delete an advance of which nothing has been recovered',
    action: 'payroll.manage',
    input: byId,
    output: nothing,
  }),
};
