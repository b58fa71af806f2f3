import type { LineKind, Totals } from './payroll/lines';

/** How a payslip's lines are grouped, on screen and on paper. */
const SECTIONS: readonly { title: string; kinds: readonly LineKind[] }[] = [
  { title: 'Earnings', kinds: ['salary', 'allowance'] },
  { title: 'Deductions', kinds: ['lop', 'deduction'] },
  { title: 'Paid by the employer on top', kinds: ['employer'] },
];

export function sectionsOf<Line extends { kind: LineKind }>(
  lines: readonly Line[],
): { title: string; lines: Line[] }[] {
  return SECTIONS.map(({ title, kinds }) => ({
    title,
    lines: lines.filter(line => kinds.includes(line.kind)),
  })).filter(section => section.lines.length > 0);
}

/** The totals in the order in which they lead to the net, each with the kind of line that it sums. */
export const TOTALS: readonly { field: keyof Totals; label: string; kind?: LineKind }[] = [
  { field: 'gross', label: 'Gross', kind: 'salary' },
  { field: 'allowances', label: 'Allowances', kind: 'allowance' },
  { field: 'lopDeduction', label: 'Leave without pay', kind: 'lop' },
  { field: 'otherDeductions', label: 'Other deductions', kind: 'deduction' },
  { field: 'net', label: 'Net pay' },
  { field: 'employerContributions', label: 'Employer contributions', kind: 'employer' },
];
