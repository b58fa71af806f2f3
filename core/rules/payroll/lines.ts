import type { IsoMonth } from '../dates';
import { minorUnits, scale, sum, type Currency, type Money } from '../money';
import { figure } from './wording';

export const LINE_KINDS = ['salary', 'allowance', 'lop', 'deduction', 'employer'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

export const LINE_SOURCES = ['salary', 'rule', 'yearly', 'manual', 'arrears', 'advance'] as const;

export interface PayLine {
  /** Which total it belongs to. An employer's contribution stands beside the net, never in it. */
  kind: LineKind;
  /** `yearly` is a pay rule that spreads a yearly amount. */
  source: (typeof LINE_SOURCES)[number];
  label: string;
  /** Negative only where arrears take back an employer's contribution. */
  amount: Money;
  /** How the amount was worked out, in words. */
  working: string;
  /** The pay rule or advance behind it. */
  refId?: string;
  /** The month that arrears are for. */
  forMonth?: IsoMonth;
}

export interface Totals {
  gross: Money;
  allowances: Money;
  lopDeduction: Money;
  otherDeductions: Money;
  employerContributions: Money;
  net: Money;
}

/** Whether a kind of line adds to the net, takes from it, or neither. */
export const NET_SIGN: Record<LineKind, -1 | 0 | 1> = {
  salary: 1,
  allowance: 1,
  lop: -1,
  deduction: -1,
  employer: 0,
};

type Amounted = Pick<PayLine, 'kind' | 'amount'>;

export function netOf(lines: readonly Amounted[]): Money {
  return minorUnits(lines.reduce((net, line) => net + NET_SIGN[line.kind] * line.amount, 0));
}

export function totalsOf(lines: readonly Amounted[]): Totals {
  const totalOf = (kind: LineKind): Money =>
    sum(lines.filter(line => line.kind === kind).map(line => line.amount));
  return {
    gross: totalOf('salary'),
    allowances: totalOf('allowance'),
    lopDeduction: totalOf('lop'),
    otherDeductions: totalOf('deduction'),
    employerContributions: totalOf('employer'),
    net: netOf(lines),
  };
}

/** A line typed into a draft: `rate` once, or `quantity` times. */
export interface ManualEntry {
  kind: 'allowance' | 'deduction';
  label: string;
  rate: Money;
  /** Up to two decimals. */
  quantity?: number;
}

export function manualLine(entry: ManualEntry, currency: Currency): PayLine {
  const { kind, label, rate, quantity } = entry;
  return {
    kind,
    source: 'manual',
    label,
    amount: scale(rate, Math.round((quantity ?? 1) * 100), 100),
    working:
      quantity === undefined ? 'Entered for this month' : `${quantity} × ${figure(rate, currency)}`,
  };
}
