import { sum, type Money } from '@school-hr/core/rules/money';
import type { LineKind, PayLine } from '@school-hr/core/rules/payroll/lines';
import { TOTALS } from '@school-hr/core/rules/payslipSections';
import type { Cell, Table } from '../../files/tables';
import { showAmount } from '../../work/localise';
import type { Work } from '../../work/work';
import type { PayslipRow } from '../payroll';

export type Report = Omit<Table, 'name'>;

interface Column {
  heading: string;
  cell(payslip: PayslipRow): Cell;
}

export function sumCell(work: Work, amounts: readonly Money[]): Cell {
  return { amount: showAmount(work, sum(amounts)) };
}

const PERSON_COLUMNS: Column[] = [
  { heading: 'Code', cell: payslip => payslip.code },
  { heading: 'Name', cell: payslip => payslip.name },
  { heading: 'Branch', cell: payslip => payslip.branchName },
  { heading: 'Department', cell: payslip => payslip.department },
  { heading: 'Designation', cell: payslip => payslip.designation },
  { heading: 'Working days', cell: payslip => payslip.workingDays },
  { heading: 'Paid days', cell: payslip => payslip.paidDays },
  { heading: 'Unpaid days', cell: payslip => payslip.lopDays },
];

/** Lines whose labels differ from person to person share a column. */
function headingOf({ source, kind, label }: PayLine): string {
  const name = { manual: 'Manual', arrears: 'Arrears' }[source as string] ?? label;
  return kind === 'salary' ? name : `${name} (${kind})`;
}

const MOST_COLUMNS_PER_TOTAL = 50;

/** The columns that add up to one total; none where they would only repeat it, or be too many. */
function breakdown(work: Work, payslips: readonly PayslipRow[], kind?: LineKind): Column[] {
  const linesOf = ({ lines }: PayslipRow): PayLine[] => lines.filter(line => line.kind === kind);
  const headings = [...new Set(payslips.flatMap(linesOf).map(headingOf))];
  const repeatsTotal = headings.length === 1 && (kind === 'salary' || kind === 'lop');
  if (repeatsTotal || headings.length > MOST_COLUMNS_PER_TOTAL) {
    return [];
  }
  return headings.map(heading => ({
    heading,
    cell: payslip =>
      sumCell(
        work,
        linesOf(payslip).flatMap(line => (headingOf(line) === heading ? line.amount : [])),
      ),
  }));
}

export function register(work: Work, payslips: readonly PayslipRow[]): Report {
  const columns = [
    ...PERSON_COLUMNS,
    ...TOTALS.flatMap(({ field, label, kind }): Column[] => [
      ...breakdown(work, payslips, kind),
      { heading: label, cell: payslip => sumCell(work, [payslip[field]]) },
    ]),
  ];
  return {
    headings: columns.map(column => column.heading),
    rows: payslips.map(payslip => columns.map(column => column.cell(payslip))),
  };
}
