import { groupBy } from '@school-hr/core/rules/grouping';
import { subtract, ZERO } from '@school-hr/core/rules/money';
import type { PayLine } from '@school-hr/core/rules/payroll/lines';
import { TOTALS } from '@school-hr/core/rules/payslipSections';
import { sql } from '../../db/sql';
import type { Cell } from '../../files/tables';
import type { Work } from '../../work/work';
import type { PayslipRow } from '../payroll';
import { sumCell, type Report } from './register';

const byName = ([a]: [string, unknown], [b]: [string, unknown]): number => a.localeCompare(b);

export function totalsByDepartment(work: Work, payslips: readonly PayslipRow[]): Report {
  const row = ([name, members]: [string, readonly PayslipRow[]]): Cell[] => [
    name,
    members.length,
    ...TOTALS.map(({ field }) =>
      sumCell(
        work,
        members.map(payslip => payslip[field]),
      ),
    ),
  ];
  const departments = groupBy(payslips, payslip => payslip.department || 'No department');
  return {
    headings: ['Department', 'People', ...TOTALS.map(total => total.label)],
    rows: [...[...departments].sort(byName).map(row), row(['All departments', payslips])],
  };
}

type Naming = Pick<PayLine, 'refId' | 'kind' | 'label'>;

/** What each rule is called in this run, or else today. */
async function ruleNames(work: Work, lines: readonly PayLine[]): Promise<Map<unknown, Naming>> {
  const today = await work.db.all<Naming>(sql`
    select id as ref_id, kind, name as label from pay_rules
    where institution_id = ${work.institution.id}`);
  const inRun = lines.filter(line => line.refId && line.source !== 'arrears');
  return new Map([...today, ...inRun].map(naming => [naming.refId, naming]));
}

/** What is due under each name. Arrears count towards their own rule, a refund as less than zero. */
export async function totalsByRule(work: Work, payslips: readonly PayslipRow[]): Promise<Report> {
  const lines = payslips.flatMap(({ id, lines: own }) => own.map(line => ({ id, ...line })));
  const names = await ruleNames(work, lines);
  const entries = lines.map(line => {
    const { kind, label } = names.get(line.refId) ?? line;
    const amount = kind === line.kind ? line.amount : subtract(ZERO, line.amount);
    return { id: line.id, kind, label, amount, isArrears: line.source === 'arrears' };
  });
  const totalOf = (some: typeof entries): Cell =>
    sumCell(
      work,
      some.map(entry => entry.amount),
    );

  return {
    headings: ['Part of', 'Line', 'People', 'This month', 'Arrears', 'Total'],
    rows: TOTALS.flatMap(total => {
      const ofKind = entries.filter(entry => entry.kind === total.kind);
      return [...groupBy(ofKind, entry => entry.label)]
        .sort(byName)
        .map(([label, group]) => [
          total.label,
          label,
          new Set(group.map(entry => entry.id)).size,
          totalOf(group.filter(entry => !entry.isArrears)),
          totalOf(group.filter(entry => entry.isArrears)),
          totalOf(group),
        ]);
    }),
  };
}
