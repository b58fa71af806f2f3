import { differences, isEmpty } from '@school-hr/core/rules/changes';
import { monthOf } from '@school-hr/core/rules/dates';
import type { PayPolicy } from '@school-hr/core/rules/payroll/calculate';
import type { SalarySplit } from '@school-hr/core/rules/payroll/salary';
import { lock, sql } from '../../db/sql';
import { conflict } from '../../errors';
import { audit, edited } from '../../work/audit';
import type { Work } from '../../work/work';

const DEFAULT_POLICY: PayPolicy = { financialYearStart: 1, deductAbsence: true, split: [] };

export async function loadPayPolicy({ db, institution }: Work): Promise<PayPolicy> {
  const stored = await db.first<PayPolicy>(sql`
    select financial_year_start, deduct_absence, split from pay_policies
    where institution_id = ${institution.id}`);
  return stored ?? DEFAULT_POLICY;
}

/** Rules name parts of the split, so changes to either take turns. */
export async function holdPayPolicy(work: Work): Promise<PayPolicy> {
  await lock(work.db, `pay policy:${work.institution.id}`);
  return loadPayPolicy(work);
}

async function assertRulesKeepTheirParts(work: Work, split: SalarySplit): Promise<void> {
  const stranded = await work.db.first<{ name: string }>(sql`
    select name from (
      select r.name, r.last_month, v.formula ->> 'partId' as part_id,
        lead(v.first_month) over (partition by r.id order by v.first_month) as replaced_from
      from pay_rules r join pay_rule_versions v on v.rule_id = r.id
      where r.institution_id = ${work.institution.id}
    ) as versions
    where part_id is not null and part_id <> all (${split.map(part => part.id)}::text[])
      and coalesce(last_month >= ${monthOf(work.today)}, true)
      and coalesce(replaced_from > ${monthOf(work.today)}, true)`);
  if (stranded) {
    throw conflict(
      `“${stranded.name}” is a percentage of a part that you removed. Change or end that rule first.`,
    );
  }
}

export async function editPayPolicy(work: Work, wanted: Partial<PayPolicy>): Promise<PayPolicy> {
  const current = await holdPayPolicy(work);
  const change = differences(current, wanted);
  if (isEmpty(change)) {
    return current;
  }
  if (change.split) {
    await assertRulesKeepTheirParts(work, change.split);
  }
  const policy = { ...current, ...change };
  await work.db.run(sql`
    insert into pay_policies (institution_id, financial_year_start, deduct_absence, split)
    values (${work.institution.id}, ${policy.financialYearStart}, ${policy.deductAbsence},
      ${JSON.stringify(policy.split)})
    on conflict (institution_id) do update set financial_year_start = excluded.financial_year_start,
      deduct_absence = excluded.deduct_absence, split = excluded.split`);
  audit(work, {
    action: 'pay_settings.edited',
    recordId: work.institution.id,
    ...edited(current, change),
  });
  return policy;
}
