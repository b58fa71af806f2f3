import { sql, when } from '../../db/sql';
import { conflict } from '../../errors';
import { PAYSLIPS } from '../payroll';
import { payRuleDeleted } from '../paySetup';

/** Deleting such a rule would undo, as arrears, everything that it ever paid or took. */
export const keepUsedRules = payRuleDeleted.listener(async (work, rule) => {
  const used = await work.db.first(sql`
    select 1 from ${PAYSLIPS}
    where r.institution_id = ${work.institution.id} and r.state <> 'draft'
      and r.month >= ${rule.firstMonth} and p.lines @> ${JSON.stringify([{ refId: rule.id }])}
      ${when(rule.employeeId, sql`and p.employee_id = ${rule.employeeId}`)}
    limit 1`);
  if (used) {
    throw conflict('Finalized payslips have used this rule. Give it a last month instead.');
  }
});
