import { addMonths, BEGINNING, monthOf, type IsoMonth } from '@school-hr/core/rules/dates';
import { sql, when } from '../../db/sql';
import { conflict } from '../../errors';
import { PAYSLIPS } from '../payroll';
import { payRuleDeleted, salarySplitChanged } from '../paySetup';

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

/** A rule that lost its part would silently give nothing in the months still to be finalized. */
export const keepNeededParts = salarySplitChanged.listener(async ({ db, institution }, split) => {
  const { month } = await db.one<{ month: IsoMonth | null }>(sql`
    select max(month) as month from payroll_runs
    where institution_id = ${institution.id} and state <> 'draft'`);
  const firstOpen = month ? addMonths(month, 1) : monthOf(BEGINNING);
  const stranded = await db.first<{ name: string }>(sql`
    select name from (
      select r.name, r.last_month, v.formula ->> 'partId' as part_id,
        lead(v.first_month) over (partition by r.id order by v.first_month) as replaced_from
      from pay_rules r join pay_rule_versions v on v.rule_id = r.id
      where r.institution_id = ${institution.id}
    ) as versions
    where part_id is not null and part_id <> all (${split.map(part => part.id)}::text[])
      and coalesce(last_month >= ${firstOpen}, true) and coalesce(replaced_from > ${firstOpen}, true)`);
  if (stranded) {
    throw conflict(
      `“${stranded.name}” needs a part that you removed. Change that rule, or end it and finalize its last month.`,
    );
  }
});
