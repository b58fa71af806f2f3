import * as z from 'zod';
import { amount, byId, date, flag, id, line, month, nothing, prose, wholeNumber } from './fields';
import { route } from './route';

const PERCENT_LIMITS = 'Enter a percentage above 0, up to 100';
export const percentage = z
  .number(PERCENT_LIMITS)
  .positive(PERCENT_LIMITS)
  .max(100, PERCENT_LIMITS)
  .multipleOf(0.0001, 'Use at most four decimals');

export const areDistinct = (values: readonly unknown[]): boolean =>
  new Set(values).size === values.length;

export const MOST_SALARY_PARTS = 8;

export function totalPercent(parts: readonly { percent: number }[]): number {
  return Number(parts.reduce((total, part) => total + (part.percent || 0), 0).toFixed(4));
}

export const salarySplit = z
  .array(z.object({ id, name: line(40), percent: percentage }))
  .max(MOST_SALARY_PARTS, `Use at most ${MOST_SALARY_PARTS} parts`)
  .refine(
    parts =>
      areDistinct(parts.map(part => part.id)) &&
      areDistinct(parts.map(part => part.name.toLowerCase())),
    'Give each part its own name',
  )
  .refine(
    parts => parts.length === 0 || totalPercent(parts) === 100,
    'The parts must add up to 100%',
  );

export const paySettings = z.object({
  financialYearStart: wholeNumber(1, 12).describe('1 for January to 12 for December'),
  deductAbsence: z.boolean(),
  split: salarySplit.readonly(),
});
export type PaySettings = z.infer<typeof paySettings>;

const withoutSpaces = (text: string): string => text.replace(/[\s-]/g, '').toUpperCase();

export const bankFields = z.object({
  accountHolder: line(),
  accountNumber: z
    .string('Enter the account number')
    .overwrite(withoutSpaces)
    .regex(/^[A-Z\d]{6,34}$/, 'Use 6 to 34 digits or letters'),
  bankCode: prose(40)
    .overwrite(withoutSpaces)
    .regex(/^[A-Z\d]{0,20}$/, 'Use up to 20 digits or letters'),
  bankName: prose(120),
});
export type BankDetails = z.infer<typeof bankFields>;

const maskedAccount = z.object({
  accountHolder: z.string(),
  accountEnding: z.string().describe('The last four characters of the number'),
  bankCode: z.string(),
  bankName: z.string(),
  changedOn: z.string(),
});
export type MaskedAccount = z.infer<typeof maskedAccount>;

export const openingPayFields = z.object({
  throughMonth: month.describe('The last month that the earlier system paid'),
  gross: amount,
  allowances: amount,
  lopDeduction: amount,
  otherDeductions: amount,
  employerContributions: amount,
});
export type OpeningPayFields = z.infer<typeof openingPayFields>;

const employeePay = z.object({
  id: z.string(),
  name: z.string(),
  grossMonthly: z.string(),
  parts: z.array(z.object({ name: z.string(), amount: z.string() })),
  salaries: z
    .array(z.object({ from: z.string().nullable(), grossMonthly: z.string() }))
    .describe('Newest first. The starting salary has no date'),
  bank: maskedAccount.nullable(),
  opening: openingPayFields.extend({ net: z.string() }).nullable(),
  canManage: z.boolean(),
});
export type EmployeePay = z.infer<typeof employeePay>;

export const groupRevisionFields = z.object({
  from: date,
  percent: z.coerce.number<number>(PERCENT_LIMITS).pipe(percentage),
  branchId: id.nullish(),
  department: prose(120).nullish(),
  roundTo: z.coerce
    .number<number>()
    .pipe(wholeNumber(0, 1000))
    .default(0)
    .describe('Rounds each salary to a multiple of this many whole units; 0 keeps minor units'),
  replace: flag
    .default(false)
    .describe('Also for people who already have a revision from that date'),
});

const groupRevision = z.object({
  revised: z.number(),
  alreadyRevised: z.number(),
  needAnotherAdmin: z.array(z.string()).describe('Those whose salary this user may not decide'),
  monthlyBefore: z.string(),
  monthlyAfter: z.string(),
});
export type GroupRevision = z.infer<typeof groupRevision>;

export const paySetupRoutes = {
  settings: route({
    method: 'GET',
    path: '/payroll/settings',
    summary: 'The financial year, the salary split and whether absence is deducted',
    action: 'payroll.manage',
    input: nothing,
    output: paySettings,
  }),
  editSettings: route({
    method: 'PATCH',
    path: '/payroll/settings',
    summary: 'Change the payroll settings for runs that are not yet finalized',
    action: 'institution.manage',
    input: paySettings.partial(),
    output: paySettings,
  }),
  employeePay: route({
    method: 'GET',
    path: '/people/:id/pay',
    summary: 'An employee’s salary history, masked bank details and opening pay',
    action: 'payslips.read',
    input: byId,
    output: employeePay,
  }),
  removeRevision: route({
    method: 'DELETE',
    path: '/people/:id/salaries/:from',
    summary: 'Withdraw a salary revision',
    action: 'payroll.manage',
    input: z.object({ id, from: date }),
    output: nothing,
  }),
  previewGroupRevision: route({
    method: 'GET',
    path: '/salary-revisions/preview',
    summary: 'What a rise for a group would change',
    action: 'payroll.manage',
    input: groupRevisionFields,
    output: groupRevision,
  }),
  reviseGroup: route({
    method: 'POST',
    path: '/salary-revisions',
    summary: 'Raise the salaries of everyone, a branch or a department by a percentage',
    action: 'payroll.manage',
    input: groupRevisionFields,
    output: groupRevision,
  }),
  saveBank: route({
    method: 'PUT',
    path: '/people/:id/bank-details',
    summary: 'Set the account that an employee is paid into',
    action: 'payroll.manage',
    input: bankFields.extend({ id }),
    output: employeePay.shape.bank,
  }),
  removeBank: route({
    method: 'DELETE',
    path: '/people/:id/bank-details',
    summary: 'Remove an employee’s bank details',
    action: 'payroll.manage',
    input: byId,
    output: nothing,
  }),
  saveOpening: route({
    method: 'PUT',
    path: '/people/:id/opening-pay',
    summary: 'Set what an earlier system paid an employee in this financial year',
    action: 'payroll.manage',
    input: openingPayFields.extend({ id }),
    output: employeePay.shape.opening,
  }),
  removeOpening: route({
    method: 'DELETE',
    path: '/people/:id/opening-pay',
    summary: 'Remove an employee’s opening pay',
    action: 'payroll.manage',
    input: byId,
    output: nothing,
  }),
};
