import type { Download } from '@school-hr/core/contract/fields';
import {
  MOST_UNBANKED_LISTED,
  type transferRoutes,
  type TransferSummary,
} from '@school-hr/core/contract/payrollExports';
import type { BankDetails } from '@school-hr/core/contract/paySetup';
import type { InputOf } from '@school-hr/core/contract/route';
import { formatMonth } from '@school-hr/core/rules/format';
import type { Money } from '@school-hr/core/rules/money';
import { listed } from '@school-hr/core/rules/payroll/wording';
import type { ScopedWork } from '../../access/scope';
import { sql, type Sql } from '../../db/sql';
import { conflict } from '../../errors';
import { csvFile } from '../../files/tables';
import { audit } from '../../work/audit';
import { showAmount } from '../../work/localise';
import { inRun, requireRun, type PayslipRow, type Run } from '../payroll';

type Payee = Pick<PayslipRow, 'employeeId' | 'name' | 'code' | 'net'>;

function payees(work: ScopedWork, run: Run): Sql {
  return sql`payslips p left join bank_accounts b on b.employee_id = p.employee_id
    where ${inRun(work, run)} and p.net > 0`;
}

export async function summarizeTransfer(work: ScopedWork, run: Run): Promise<TransferSummary> {
  const counts = await work.db.one<{ people: number; total: Money; unbankedCount: number }>(sql`
    select count(b.employee_id) as people, count(*) - count(b.employee_id) as unbanked_count,
      coalesce(sum(p.net) filter (where b.employee_id is not null), 0) as total
    from ${payees(work, run)}`);
  const unbanked = await work.db.all<Payee>(sql`
    select p.employee_id, p.name, p.code, p.net from ${payees(work, run)} and b.employee_id is null
    order by lower(p.name), p.id limit ${Math.min(counts.unbankedCount, MOST_UNBANKED_LISTED)}`);
  return {
    ...counts,
    total: showAmount(work, counts.total),
    unbanked: unbanked.map(payee => ({ ...payee, net: showAmount(work, payee.net) })),
  };
}

function nameUnbanked({ unbanked, unbankedCount }: TransferSummary): string {
  const names = unbanked.map(({ name, code }) => `${name} (${code})`);
  const more = unbankedCount - names.length;
  return listed(more > 0 ? [...names, `${more} more`] : names);
}

/** The file holds whole account numbers, so each download is audited. */
export async function transferFile(
  work: ScopedWork,
  { id, skipUnbanked }: InputOf<typeof transferRoutes.file>,
): Promise<Download> {
  const run = await requireRun(work, id);
  if (run.state === 'draft') {
    throw conflict('Finalize the run before making its bank transfer file.');
  }
  const summary = await summarizeTransfer(work, run);
  const { people, total, unbankedCount: leftOut } = summary;
  if (leftOut > 0 && !skipUnbanked) {
    throw conflict(`There are no bank details for ${nameUnbanked(summary)}.`);
  }
  const transfers = await work.db.all<Payee & BankDetails>(sql`
    select p.code, p.name, p.net, b.account_holder, b.account_number, b.bank_code, b.bank_name
    from ${payees(work, run)} and b.employee_id is not null order by lower(p.name), p.id`);
  const after = { month: run.month, people, total, leftOut };
  audit(work, { action: 'bank_transfer.downloaded', recordId: id, after });

  return csvFile({
    name: `bank-transfer-${run.month}`,
    // prettier-ignore
    headings: [
      'Code', 'Name', 'Account holder', 'Account number', 'Bank code', 'Bank', 'Amount', 'Currency', 'Reference',
    ],
    rows: transfers.map(payee => [
      payee.code,
      payee.name,
      payee.accountHolder,
      payee.accountNumber,
      payee.bankCode,
      payee.bankName,
      { amount: showAmount(work, payee.net) },
      work.institution.currency.code,
      `Salary ${formatMonth(run.month)}`,
    ]),
  });
}
