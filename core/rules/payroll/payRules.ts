import type { IsoMonth } from '../dates';
import type { Money } from '../money';

export const RULE_KINDS = ['allowance', 'deduction', 'employer'] as const;
export type RuleKind = (typeof RULE_KINDS)[number];

/** `exact` keeps minor units; the others give whole units of the currency. */
export const ROUNDINGS = ['exact', 'nearest', 'up', 'down'] as const;
export type Rounding = (typeof ROUNDINGS)[number];

export type Formula<Amount = Money> =
  | {
      type: 'fixed';
      amount: Amount;
      /** Shrinks with unpaid days and part months. */
      prorated: boolean;
    }
  | {
      type: 'percent';
      /** Up to four decimals. */
      percent: number;
      /** A part of the salary split, or null for all earned pay. */
      partId: string | null;
      /** The most that the line can come to. */
      cap: Amount | null;
      /** The rule skips anyone whose monthly salary is above this. */
      ceiling: Amount | null;
      rounding: Rounding;
    }
  /** The amount of the highest slab that earned pay reaches. */
  | { type: 'slab'; slabs: { from: Amount; amount: Amount }[] }
  /** What is left of the amount, spread over the financial year's remaining months. */
  | { type: 'yearly'; amount: Amount };

/** A rule as it stands for some months. Its versions share an id, and their months never overlap. */
export interface PayRule {
  id: string;
  name: string;
  kind: RuleKind;
  /** With neither a branch nor an employee, the rule is for everyone. */
  branchId: string | null;
  employeeId: string | null;
  firstMonth: IsoMonth;
  lastMonth: IsoMonth | null;
  formula: Formula;
}

/** `branchId` is the branch that pays the month. */
export function ruleApplies(
  rule: PayRule,
  month: IsoMonth,
  { employeeId, branchId }: { employeeId: string; branchId: string },
): boolean {
  return (
    rule.firstMonth <= month &&
    month <= (rule.lastMonth ?? month) &&
    (rule.employeeId ? rule.employeeId === employeeId : (rule.branchId ?? branchId) === branchId)
  );
}

/** The same formula with its amounts in another form. `path` names the field: `slabs.0.from`. */
export function convertAmounts<From, To>(
  formula: Formula<From>,
  convert: (amount: From, path: string) => To,
): Formula<To> {
  switch (formula.type) {
    case 'fixed':
    case 'yearly':
      return { ...formula, amount: convert(formula.amount, 'amount') };
    case 'percent':
      return {
        ...formula,
        cap: formula.cap === null ? null : convert(formula.cap, 'cap'),
        ceiling: formula.ceiling === null ? null : convert(formula.ceiling, 'ceiling'),
      };
    case 'slab':
      return {
        ...formula,
        slabs: formula.slabs.map((slab, index) => ({
          from: convert(slab.from, `slabs.${index}.from`),
          amount: convert(slab.amount, `slabs.${index}.amount`),
        })),
      };
  }
}
