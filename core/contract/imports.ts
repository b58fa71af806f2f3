import * as z from 'zod';
import type { Action } from './actions';
import { date, download, flag, id, line, wholeNumber } from './fields';
import { route, type Route } from './route';

export const IMPORT_KINDS = [
  'people',
  'leave-balances',
  'year-to-date',
  'students',
  'holidays',
] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_LIMITS = { megabytes: 10, unpackedMegabytes: 100, rows: 100_000, columns: 250 };

/** A value that is more than a word travels in the query as JSON. */
function inQuery<Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema>, string> {
  return z
    .string()
    .transform((text, context) => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue('Write this as JSON');
      }
    })
    .pipe(schema);
}

const columnIndex = wholeNumber(0, IMPORT_LIMITS.columns - 1);
export const givenValue = line(254);

const importOptions = z.object({
  commit: flag.default(false).describe('Save. Without it nothing is written'),
  review: flag.default(false).describe('List a preview’s problems in the reply, instead of a 422'),
  sheet: line()
    .optional()
    .describe('A workbook’s sheet, or a calendar’s year; by default the best fit'),
  columns: inQuery(z.record(z.string(), columnIndex.nullable()))
    .optional()
    .describe('Each field’s column, from 0, or null for none: {"code":2,"email":null}'),
  values: inQuery(z.record(z.string(), givenValue))
    .optional()
    .describe('One value for every row, as it would stand in the file: {"branchId":"North"}'),
  dateOrder: z.enum(['dmy', 'mdy']).optional(),
  decimalMark: z.enum(['point', 'comma']).optional(),
  salaryFrom: date.optional().describe('When changed salaries begin'),
  ticked: inQuery(z.array(wholeNumber(1, 2 * IMPORT_LIMITS.rows)))
    .optional()
    .describe('The row numbers of the holidays to take: [1,2,5]'),
});
export type ImportOptions = z.infer<typeof importOptions>;

const importField = z.object({
  name: z.string(),
  label: z.string(),
  type: z.enum(['text', 'code', 'date', 'amount', 'days', 'choice']),
  choices: z.array(z.string()),
  column: z.number().nullable(),
  otherwise: z.string().optional().describe('What holds without a column or a value'),
});
export type ImportField = z.infer<typeof importField>;

const importProblem = z.object({
  row: z.number().nullable().describe('Null when it concerns the whole column'),
  field: z.string(),
  column: z.string(),
  message: z.string(),
});
export type ImportProblem = z.infer<typeof importProblem>;

const importQuestion = importProblem.extend({
  option: z.enum(['dateOrder', 'decimalMark', 'salaryFrom']),
});
export type ImportQuestion = z.infer<typeof importQuestion>;

const importRow = z.object({
  row: z.number(),
  outcome: z.enum(['added', 'changed', 'unchanged', 'skipped']),
  title: z.string(),
  values: z.array(z.object({ label: z.string(), from: z.string().optional(), to: z.string() })),
});
export type ImportRow = z.infer<typeof importRow>;

const importReport = z.object({
  committed: z.boolean(),
  added: z.number(),
  changed: z.number(),
  unchanged: z.number(),
  skipped: z.number(),
  rows: z.array(importRow).describe('The first rows of each outcome'),
  notes: z.array(z.string()),
  problemCount: z.number(),
  problems: z.array(importProblem).describe('The first 200'),
  questions: z.array(importQuestion).describe('What the file leaves open, answered or not'),
  fields: z.array(importField),
  columns: z.array(z.object({ heading: z.string(), example: z.string() })),
  sheet: z.string(),
  sheets: z.array(z.string()).describe('A workbook’s sheets, or a calendar’s years'),
});
export type ImportReport = z.infer<typeof importReport>;

type ImportRoute = Route<typeof importOptions, typeof importReport>;

function importRoute(kind: ImportKind, action: Action, what: string): ImportRoute {
  return route({
    method: 'POST',
    path: `/imports/${kind}`,
    summary: `Preview or import ${what}`,
    action,
    upload: true,
    input: importOptions,
    output: importReport,
  });
}

export const importRoutes: Record<ImportKind, ImportRoute> = {
  people: importRoute('people', 'people.manage', 'staff, with salaries and bank details'),
  'leave-balances': importRoute('leave-balances', 'leave.manage', 'opening leave balances'),
  'year-to-date': importRoute('year-to-date', 'payroll.manage', 'pay from earlier in the year'),
  students: importRoute('students', 'students.manage', 'students'),
  holidays: importRoute(
    'holidays',
    'branches.manage',
    'holidays, from a table or an .ics calendar',
  ),
};

const format = z.enum(['csv', 'xlsx']).default('csv');
export type FileFormat = z.infer<typeof format>;
const exportOptions = z.object({ format, branchId: id.optional() });

export const exportRoutes = {
  template: route({
    method: 'GET',
    path: '/exports/template',
    summary: 'A file to fill in and import',
    action: 'people.manage',
    input: z.object({ kind: z.enum(IMPORT_KINDS), format }),
    output: download,
  }),
  people: route({
    method: 'GET',
    path: '/exports/people',
    summary: 'Staff, with salaries and bank details, in the form that the import reads',
    action: 'people.manage',
    input: exportOptions,
    output: download,
  }),
  students: route({
    method: 'GET',
    path: '/exports/students',
    summary: 'Students, in the form that the import reads',
    action: 'students.manage',
    input: exportOptions,
    output: download,
  }),
};
