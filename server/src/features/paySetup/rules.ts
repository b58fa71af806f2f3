import { isDeepStrictEqual } from 'node:util';
import type { DatedRule, payRuleRoutes } from '@school-hr/core/contract/payRules';
import type { InputOf } from '@school-hr/core/contract/route';
import { differences } from '@school-hr/core/rules/changes';
import { addMonths, monthOf, type IsoMonth } from '@school-hr/core/rules/dates';
import { describeFormula } from '@school-hr/core/rules/describePay';
import { formatMoney } from '@school-hr/core/rules/format';
import { convertAmounts, type Formula } from '@school-hr/core/rules/payroll/payRules';
import type { SalarySplit } from '@school-hr/core/rules/payroll/salary';
import { requireBranch, type ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { forbidden, invalid } from '../../errors';
import { audit, edited } from '../../work/audit';
import { createOnce } from '../../work/createOnce';
import { readAmount } from '../../work/localise';
import { payRuleDeleted, paySetupChanged } from './events';
import { holdPayPolicy } from './policy';
import { requireDecidable } from './rights';
import { findRule, presentRule } from './ruleBook';

type Audience = Pick<DatedRule, 'branchId' | 'employeeId'>;

/** Answers with the user whom a personal rule is about. */
async function assertMaySet(work: ScopedWork, audience: Audience): Promise<string | undefined> {
  const { branchId, employeeId } = audience;
  if (branchId && employeeId) {
    throw invalid('employeeId', 'A rule is for a branch or for a person, not both.');
  }
  if (employeeId) {
    return (await requireDecidable(work, employeeId, 'pay rule')).userId;
  }
  if (branchId) {
    await requireBranch(work, branchId);
  }
  if (work.reach !== 'institution') {
    throw forbidden('Only an Admin can set a pay rule for a whole branch or for everyone.');
  }
}

function readFormula(work: ScopedWork, formula: Formula<string>): Formula {
  return convertAmounts(formula, (amount, path) => readAmount(work, `formula.${path}`, amount));
}

function assertPartExists(formula: Formula, split: SalarySplit): void {
  const partId = formula.type === 'percent' && formula.partId;
  if (partId && !split.some(part => part.id === partId)) {
    throw invalid('formula.partId', 'Choose a part of the salary split.');
  }
}

function assertEndsAfter(firstMonth: IsoMonth, lastMonth: IsoMonth | null): void {
  if (lastMonth && lastMonth < firstMonth) {
    throw invalid('lastMonth', 'The last month cannot be before the first.');
  }
}

/** The formula takes the place of every version from that month on. */
async function storeVersion(
  { db, institution }: ScopedWork,
  ruleId: string,
  from: IsoMonth,
  formula: Formula,
): Promise<void> {
  await db.run(
    sql`delete from pay_rule_versions where rule_id = ${ruleId} and first_month >= ${from}`,
  );
  await db.run(sql`
    insert into pay_rule_versions (institution_id, rule_id, first_month, formula)
    values (${institution.id}, ${ruleId}, ${from}, ${JSON.stringify(formula)})`);
}

function announce(work: ScopedWork, audience: Audience, firstMonth: IsoMonth): Promise<void> {
  const { branchId, employeeId } = audience;
  const employeeIds = employeeId ? [employeeId] : null;
  return paySetupChanged.emit(work, { employeeIds, branchId, firstMonth, lastMonth: null });
}

function audited(work: ScopedWork, rule: DatedRule, split: SalarySplit): object {
  const { name, kind, branchName, versions, lastMonth } = rule;
  const formula = describeFormula(rule.formula, split, amount =>
    formatMoney(amount, work.institution.currency.code),
  );
  return { name, kind, branchName, from: versions.at(-1)?.firstMonth, lastMonth, formula };
}

async function readRule(work: ScopedWork, id: string): Promise<DatedRule> {
  const rule = await findRule(work, id);
  await assertMaySet(work, rule);
  return presentRule(work, rule, true);
}

export async function addRule(
  work: ScopedWork,
  input: InputOf<typeof payRuleRoutes.add>,
): Promise<DatedRule> {
  const { name, kind, firstMonth, branchId = null, employeeId = null, lastMonth = null } = input;
  const id = await createOnce(work, 'pay_rules', input.id, async ruleId => {
    const { split } = await holdPayPolicy(work);
    const subjectId = await assertMaySet(work, { branchId, employeeId });
    const formula = readFormula(work, input.formula);
    assertPartExists(formula, split);
    assertEndsAfter(firstMonth, lastMonth);
    await work.db.run(sql`
      insert into pay_rules (id, institution_id, name, kind, branch_id, employee_id, last_month)
      values (${ruleId}, ${work.institution.id}, ${name}, ${kind}, ${branchId}, ${employeeId}, ${lastMonth})`);
    await storeVersion(work, ruleId, firstMonth, formula);
    const after = audited(work, await readRule(work, ruleId), split);
    audit(work, { action: 'pay_rule.added', recordId: ruleId, subjectId, after });
    await announce(work, { branchId, employeeId }, firstMonth);
  });
  return readRule(work, id);
}

export async function editRule(
  work: ScopedWork,
  input: InputOf<typeof payRuleRoutes.edit>,
): Promise<DatedRule> {
  const { split } = await holdPayPolicy(work);
  const stored = await findRule(work, input.id);
  const subjectId = await assertMaySet(work, stored);
  const before = presentRule(work, stored, true);
  const { id, name = stored.name, lastMonth = stored.lastMonth } = input;
  const { from = monthOf(work.today) } = input;
  const formula = input.formula && readFormula(work, input.formula);
  const newest = stored.versions.at(-1) ?? stored.versions[0];
  const changesFrom: IsoMonth[] = [];

  if (formula && (from < newest.firstMonth || !isDeepStrictEqual(formula, newest.formula))) {
    assertPartExists(formula, split);
    assertEndsAfter(from, lastMonth);
    await storeVersion(work, id, from, formula);
    changesFrom.push(from);
  } else {
    assertEndsAfter(before.firstMonth, lastMonth);
  }
  if (lastMonth !== stored.lastMonth) {
    const ends = [lastMonth, stored.lastMonth].filter(end => end !== null);
    changesFrom.push(...ends.map(end => addMonths(end, 1)));
  }
  await work.db.run(
    sql`update pay_rules set name = ${name}, last_month = ${lastMonth} where id = ${id}`,
  );

  const after = await readRule(work, id);
  const was = audited(work, before, split);
  const change = edited(was, differences(was, audited(work, after, split)));
  audit(work, { action: 'pay_rule.edited', recordId: id, subjectId, ...change });
  const [earliest] = changesFrom.sort();
  if (earliest) {
    await announce(work, stored, earliest);
  }
  return after;
}

export async function removeRule(work: ScopedWork, id: string): Promise<void> {
  const { split } = await holdPayPolicy(work);
  const rule = presentRule(work, await findRule(work, id), true);
  const subjectId = await assertMaySet(work, rule);
  await work.db.run(sql`delete from pay_rules where id = ${id}`);
  const before = audited(work, rule, split);
  audit(work, { action: 'pay_rule.deleted', recordId: id, subjectId, before });
  await announce(work, rule, rule.firstMonth);
  await payRuleDeleted.emit(work, rule);
}
