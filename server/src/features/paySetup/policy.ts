import { differences, isEmpty } from '@school-hr/core/rules/changes';
import type { PayPolicy } from '@school-hr/core/rules/payroll/calculate';
import { lock, sql } from '../../db/sql';
import { audit, edited } from '../../work/audit';
import type { Work } from '../../work/work';
import { draftInputsChanged, salarySplitChanged } from './events';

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

export async function editPayPolicy(work: Work, wanted: Partial<PayPolicy>): Promise<PayPolicy> {
  const current = await holdPayPolicy(work);
  const change = differences(current, wanted);
  if (isEmpty(change)) {
    return current;
  }
  if (change.split) {
    await salarySplitChanged.emit(work, change.split);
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
  await draftInputsChanged.emit(work, { employeeIds: null });
  return policy;
}
