import type { Page } from '@school-hr/core/contract/fields';
import type { DatedRule, payRuleRoutes } from '@school-hr/core/contract/payRules';
import type { InputOf } from '@school-hr/core/contract/route';
import type { IsoMonth } from '@school-hr/core/rules/dates';
import { convertAmounts, type Formula, type PayRule } from '@school-hr/core/rules/payroll/payRules';
import type { Subject } from '../../access/admins';
import { loadMayDecide } from '../../access/mayDecide';
import { branchInView, usersInView, type ScopedWork } from '../../access/scope';
import { fetchPage, mapPage } from '../../db/paging';
import { sql, when, type Sql } from '../../db/sql';
import { notFound } from '../../errors';
import { showAmount } from '../../work/localise';
import type { Work } from '../../work/work';
import { EMPLOYEES, requireEmployee } from '../people';

type RuleVersion = Pick<PayRule, 'firstMonth' | 'formula'>;

interface StoredRule extends Omit<PayRule, 'firstMonth' | 'formula'> {
  versions: [RuleVersion, ...RuleVersion[]];
  branchName: string | null;
  employee: (Subject & { name: string }) | null;
}

const RULES = sql`pay_rules r left join (${EMPLOYEES}) on e.id = r.employee_id`;

const RULE_COLUMNS = sql`r.id, r.name, r.kind, r.branch_id, r.employee_id, r.last_month,
  (select json_agg(json_build_object('firstMonth', first_month, 'formula', formula) order by first_month)
    from pay_rule_versions where rule_id = r.id) as versions,
  (select name from branches where id = r.branch_id) as branch_name,
  case when u.id is not null then
    json_build_object('userId', u.id, 'name', u.name, 'role', u.role, 'branchId', u.branch_id)
  end as employee`;

/** The versions in force in a month: of every shared rule, and of these employees' own. */
export async function loadPayRules(
  work: Work,
  month: IsoMonth,
  employeeIds: readonly string[],
): Promise<PayRule[]> {
  return work.db.all(sql`
    select r.id, r.name, r.kind, r.branch_id, r.employee_id, r.last_month, v.first_month, v.formula
    from pay_rules r cross join lateral (
      select first_month, formula from pay_rule_versions
      where rule_id = r.id and first_month <= ${month} order by first_month desc limit 1
    ) as v
    where r.institution_id = ${work.institution.id} and coalesce(r.last_month >= ${month}, true)
      and (r.employee_id is null or r.employee_id in (select unnest(${employeeIds}::uuid[])))
    order by lower(r.name), r.id`);
}

export async function findRule(work: Work, id: string): Promise<StoredRule> {
  const rule = await work.db.first<StoredRule>(sql`
    select ${RULE_COLUMNS} from ${RULES}
    where r.id = ${id} and r.institution_id = ${work.institution.id}`);
  if (!rule) {
    throw notFound('pay rule');
  }
  return rule;
}

export function presentRule(work: Work, rule: StoredRule, canManage: boolean): DatedRule {
  const show = (formula: Formula): Formula<string> =>
    convertAmounts(formula, amount => showAmount(work, amount));
  const [oldest] = rule.versions;
  return {
    ...rule,
    employeeName: rule.employee?.name ?? null,
    firstMonth: oldest.firstMonth,
    formula: show((rule.versions.at(-1) ?? oldest).formula),
    versions: rule.versions.map(version => ({ ...version, formula: show(version.formula) })),
    canManage,
  };
}

type RuleFilter = InputOf<typeof payRuleRoutes.list>;

async function rulesInView(work: ScopedWork, { employeeId, personal }: RuleFilter): Promise<Sql> {
  if (employeeId) {
    return sql`r.employee_id = ${(await requireEmployee(work, employeeId)).id}`;
  }
  if (personal) {
    return usersInView(work);
  }
  const branchId = await branchInView(work);
  return sql`r.employee_id is null
    ${when(branchId, sql`and coalesce(r.branch_id = ${branchId}, true)`)}`;
}

export async function listRules(work: ScopedWork, input: RuleFilter): Promise<Page<DatedRule>> {
  const page = await fetchPage<StoredRule>(
    work.db,
    {
      select: RULE_COLUMNS,
      from: RULES,
      where: sql`r.institution_id = ${work.institution.id} and ${await rulesInView(work, input)}`,
      orderBy: ['lower(r.name)', 'r.id'],
    },
    input,
  );
  const mayDecide = await loadMayDecide(work);
  return mapPage(page, rule =>
    presentRule(
      work,
      rule,
      rule.employee ? mayDecide(rule.employee) : work.reach === 'institution',
    ),
  );
}
