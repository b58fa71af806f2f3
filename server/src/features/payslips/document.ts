import { formatMoney, formatMonth } from '@school-hr/core/rules/format';
import { sum, type Money } from '@school-hr/core/rules/money';
import { sectionsOf, TOTALS } from '@school-hr/core/rules/payslipSections';
import type { ScopedWork } from '../../access/scope';
import type { Block, Printable } from '../../files/printable';
import { showAmount } from '../../work/localise';
import { requirePayslip } from './payslips';
import { yearToDate } from './yearToDate';

export async function payslipDocument(work: ScopedWork, id: string): Promise<Printable> {
  const payslip = await requirePayslip(work, id);
  const year = await yearToDate(work, payslip);
  const { code: currency } = work.institution.currency;
  const money = (amount: Money): string => formatMoney(showAmount(work, amount), currency);

  const facts = Object.entries({
    Employee: payslip.name,
    Code: payslip.code,
    Designation: payslip.designation,
    Department: payslip.department,
    Branch: payslip.branchName,
    'Working days': payslip.workingDays,
    'Paid days': payslip.paidDays,
    'Unpaid days': payslip.lopDays,
  }).map(([label, value]) => ({ label, value: String(value) }));

  const sections = sectionsOf(payslip.lines).map(({ title, lines }): Block => ({
    kind: 'table',
    columns: [
      { title, flex: 3 },
      { title: 'Amount', align: 'right' },
    ],
    rows: [
      ...lines.map(line => ({ cells: [line.label, money(line.amount)], note: line.working })),
      { cells: ['Total', money(sum(lines.map(line => line.amount)))], isTotal: true },
    ],
  }));

  const yearFacts = TOTALS.filter(({ field }) => Number(year[field]) !== 0).map(
    ({ field, label }) => ({ label, value: formatMoney(year[field], currency) }),
  );

  return {
    name: `payslip-${payslip.month}-${payslip.code.replace(/\W+/g, '-')}`,
    issuer: work.institution.name,
    title: payslip.state === 'draft' ? 'Draft payslip' : 'Payslip',
    subtitle: formatMonth(payslip.month),
    onePage: true,
    blocks: [
      { kind: 'facts', facts },
      { kind: 'figure', label: 'Net pay', value: money(payslip.net) },
      ...sections,
      {
        kind: 'facts',
        title: `Year to date, from ${formatMonth(year.firstMonth)}`,
        facts: yearFacts,
      },
    ],
  };
}
