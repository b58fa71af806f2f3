import * as z from 'zod';
import { byId, download, id, pageOf, paging } from './fields';
import { monthPay, payslip, payTotals } from './payroll';
import { printView } from './printing';
import { route } from './route';

const payslipDetail = payslip.extend({
  yearToDate: payTotals.extend({
    firstMonth: z.string(),
    openingThrough: z
      .string()
      .nullable()
      .describe('The last month counted from an earlier system, if any'),
  }),
});
export type PayslipDetail = z.infer<typeof payslipDetail>;

const monthSoFar = monthPay
  .pick({ lopDays: true, lopDeduction: true, net: true, unpaidDays: true })
  .extend({ month: z.string() });
export type MonthSoFar = z.infer<typeof monthSoFar>;

export const payslipRoutes = {
  list: route({
    method: 'GET',
    path: '/payslips',
    summary: 'Published payslips, newest first: one’s own, or an employee’s',
    action: 'payslips.read',
    input: z.object({ employeeId: id.optional(), ...paging }),
    output: pageOf(payslip),
  }),
  get: route({
    method: 'GET',
    path: '/payslips/:id',
    summary: 'One payslip, with the financial year to date',
    action: 'payslips.read',
    input: byId,
    output: payslipDetail,
  }),
  print: route({
    method: 'GET',
    path: '/payslips/:id/print',
    summary: 'A payslip as a printable web page',
    action: 'payslips.read',
    input: byId,
    output: printView,
  }),
  pdf: route({
    method: 'GET',
    path: '/payslips/:id/pdf',
    summary: 'A payslip as a PDF',
    action: 'payslips.read',
    input: byId,
    output: download,
  }),
  forecast: route({
    method: 'GET',
    path: '/pay-forecast',
    summary: 'The days that will cost pay this month, and last month’s until it is published',
    action: 'payslips.read',
    input: z.object({ employeeId: id.optional() }),
    output: z.object({ name: z.string(), months: z.array(monthSoFar) }),
  }),
};
