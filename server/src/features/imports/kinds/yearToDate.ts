import { amount } from '@school-hr/core/contract/fields';
import { openingPayFields, type OpeningPayFields } from '@school-hr/core/contract/paySetup';
import { isEmpty } from '@school-hr/core/rules/changes';
import { addMonths, monthOf, type IsoMonth } from '@school-hr/core/rules/dates';
import { formatMonth } from '@school-hr/core/rules/format';
import { ZERO } from '@school-hr/core/rules/money';
import { dateReadings } from '@school-hr/core/rules/sheets/dates';
import { assertMayDecide } from '../../../access/admins';
import { showAmount } from '../../../work/localise';
import { openingPayOf, setOpeningPay } from '../../paySetup';
import type { Employee } from '../../people';
import type { Choice, Field, Importer } from '../importer';
import { activeStaff, WHO_FIELDS, withEmployees, type Who } from './staff';

function total(label: string, ...others: string[]): Field<string> {
  const headings = ['YTD', 'to date', 'year to date', 'total', ''].flatMap(word =>
    [label, ...others].map(name => `${name} ${word}`),
  );
  return { label: `${label} to date`, headings, type: 'amount', schema: amount };
}

const TOTALS = {
  gross: total('Gross pay', 'Gross'),
  allowances: total('Allowances', 'Allowance'),
  lopDeduction: total('Loss of pay', 'Unpaid leave deduction', 'LOP deduction', 'LOP amount'),
  otherDeductions: total('Other deductions', 'Deductions'),
  employerContributions: total('Employer contributions', 'Employer contribution'),
};

const givenPay = openingPayFields.partial();

function monthChoice(month: IsoMonth): Choice<IsoMonth> {
  const label = formatMonth(month);
  const [year = '', number = ''] = month.split('-');
  const short = label.slice(0, 3);
  const also = [month, short + year, short + year.slice(2), number + year, Number(number) + year];
  return { value: month, label, also };
}

export const yearToDateImporter: Importer<Who & OpeningPayFields> = {
  tables: 'opening_pay',
  starter: activeStaff,

  fields: async ({ today }) => ({
    ...WHO_FIELDS,
    throughMonth: {
      label: 'Last month paid',
      headings: ['Through month', 'Paid through', 'Paid up to', 'Up to', 'As of', 'Month'],
      type: 'choice',
      respell(text) {
        const { dmy, mdy = dmy } = dateReadings(text, today);
        return mdy && mdy === (dmy ?? mdy) ? monthOf(mdy) : text;
      },
      choices: Array.from({ length: 13 }, (_, back) =>
        monthChoice(addMonths(monthOf(today), -back)),
      ),
    },
    ...TOTALS,
  }),

  async plan(work, rows, review) {
    const named = await withEmployees(work, rows, review);
    const known = await openingPayOf(
      work,
      named.map(({ employee }) => employee.id),
    );
    const totals = Object.keys(TOTALS) as (keyof typeof TOTALS)[];
    const zeros = Object.fromEntries(totals.map(name => [name, showAmount(work, ZERO)]));

    const entries: { employee: Employee; pay: OpeningPayFields }[] = [];
    for (const { row, employee } of named) {
      const values = givenPay.parse(row.values);
      const before = known.get(employee.id);
      review.isFirst(row, 'code', employee.id);
      // The template lists everyone, and those who were paid nothing are left empty.
      if (review.isGiven('gross') && !totals.some(name => values[name])) {
        review.list(row, 'unchanged', employee.name);
        continue;
      }
      if (
        before
          ? isEmpty(review.compare(row, employee.name, before, values))
          : !review.has(row, values, 'throughMonth', 'gross')
      ) {
        continue;
      }
      if (!before) {
        review.list(row, 'added', employee.name, values);
      }
      await review.check(row, 'code', () => assertMayDecide(work, [employee], 'opening pay'));
      entries.push({ employee, pay: openingPayFields.parse({ ...zeros, ...before, ...values }) });
    }
    return () => setOpeningPay(work, entries);
  },
};
