import type { Download, Page } from '@school-hr/core/contract/fields';
import type { BalancesRow, leaveBalanceRoutes } from '@school-hr/core/contract/leaveBalances';
import type { InputOf } from '@school-hr/core/contract/route';
import { daysBetween } from '@school-hr/core/rules/dates';
import { leaveYearOf } from '@school-hr/core/rules/leave/years';
import { usersInView, type ScopedWork } from '../../access/scope';
import { fetchPage, mapPage } from '../../db/paging';
import { andMatches } from '../../db/search';
import { sql } from '../../db/sql';
import { invalid } from '../../errors';
import { csvFile, type Cell } from '../../files/tables';
import { EMPLOYEES, findEmployees } from '../people';
import { balancesOf } from './balances';
import { loadLeaveTypes, loadYearStarts } from './policy';

// A balance is carried through every year up to its date, which for a whole staff adds up.
const MOST_YEARS_AHEAD = 5;

export async function balancesReport(
  work: ScopedWork,
  { date = work.today, branchId, q, ...paging }: InputOf<typeof leaveBalanceRoutes.report>,
): Promise<Page<BalancesRow>> {
  if (daysBetween(work.today, date) > MOST_YEARS_AHEAD * 366) {
    throw invalid('date', `The report looks at most ${MOST_YEARS_AHEAD} years ahead.`);
  }
  const year = leaveYearOf(await loadYearStarts(work), date);
  const page = await fetchPage<Omit<BalancesRow, 'balances'>>(
    work.db,
    {
      select: sql`e.id, e.code, u.name, (select name from branches where id = u.branch_id) as branch_name`,
      from: EMPLOYEES,
      where: sql`${await usersInView(work, branchId)} ${andMatches('e.search_text', q)}
        and e.join_date <= ${year.end} and (e.exit_date < ${year.start}) is not true`,
      orderBy: ['lower(u.name)', 'u.id'],
    },
    paging,
  );
  const employees = await findEmployees(work, sql`e.id = any(${page.items.map(({ id }) => id)})`);
  const balances = await balancesOf(work, employees, date);
  return mapPage(page, employee => ({ ...employee, balances: balances.get(employee.id) ?? [] }));
}

const EMPLOYEES_AT_A_TIME = 1000;
const PAID_FIGURES = ['remaining', 'taken', 'unpaid', 'pending'] as const;
const UNPAID_FIGURES = ['unpaid', 'pending'] as const;

export async function balancesFile(
  work: ScopedWork,
  filter: InputOf<typeof leaveBalanceRoutes.reportFile>,
): Promise<Download> {
  const columns = (await loadLeaveTypes(work)).flatMap(type =>
    (type.paid ? PAID_FIGURES : UNPAID_FIGURES).map(figure => ({ type, figure })),
  );
  const cellsOf = ({ code, name, branchName, balances }: BalancesRow): Cell[] => [
    code,
    name,
    branchName,
    ...columns.map(
      ({ type, figure }) => balances.find(({ typeId }) => typeId === type.id)?.[figure] ?? null,
    ),
  ];

  const rows: Cell[][] = [];
  let cursor: string | undefined;
  do {
    const page = await balancesReport(work, { ...filter, cursor, limit: EMPLOYEES_AT_A_TIME });
    rows.push(...page.items.map(cellsOf));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  return csvFile({
    name: `leave-balances-${filter.date ?? work.today}`,
    headings: [
      'Code',
      'Name',
      'Branch',
      ...columns.map(({ type, figure }) => `${type.name}: ${figure}`),
    ],
    rows,
  });
}
