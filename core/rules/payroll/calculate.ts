import { earlier, type IsoMonth } from '../dates';
import { ZERO, type Currency, type Money } from '../money';
import { total } from './exact';
import { countMonths } from './financialYear';
import { evaluate, type RuleBasis } from './formulas';
import { manualLine, netOf, totalsOf, type ManualEntry, type PayLine, type Totals } from './lines';
import type { PayRule } from './payRules';
import { periodsOf, type Employment, type PayMonth } from './periods';
import { fitRecoveries, instalmentLine, type Advance } from './recoveries';
import { salaryLines, shareOfMonth, type SalarySplit } from './salary';
import {
  countDays,
  isWithin,
  lossOfPayLine,
  unpaidDaysOf,
  type DayAway,
  type UnpaidDay,
} from './unpaidDays';
import { dayNumber } from './wording';

/** The institution's settings. They have no dates, so a finalized run keeps its own copy. */
export interface PayPolicy {
  split: SalarySplit;
  deductAbsence: boolean;
  /** 1 for January to 12 for December. */
  financialYearStart: number;
}

/** What is the same for everyone in a month. */
export interface MonthTerms extends Pick<PayPolicy, 'split' | 'deductAbsence'> {
  payMonth: PayMonth;
  currency: Currency;
  /** The last month of the financial year. */
  yearEnd: IsoMonth;
}

/** One person's month. */
export interface PayInputs {
  employment: Employment;
  away: readonly DayAway[];
  /** Only those that apply to this person and month. */
  rules: readonly PayRule[];
  /** What the year's finalized months took under each yearly rule, by the rule's id. */
  takenThisYear?: Readonly<Record<string, Money>>;
  manual?: readonly ManualEntry[];
  /** All that is still to be settled for earlier months. */
  arrears?: readonly PayLine[];
  advances?: readonly Advance[];
}

export interface Pay extends Totals {
  lines: PayLine[];
  unpaidDays: UnpaidDay[];
  monthlySalary: Money;
  workingDays: number;
  paidDays: number;
  lopDays: number;
}

type Earnings = Omit<RuleBasis, 'takenThisYear' | 'monthsLeft'>;

function ruleLines(terms: MonthTerms, inputs: PayInputs, earnings: Earnings): PayLine[] {
  const { payMonth, yearEnd } = terms;
  return inputs.rules
    .map(({ id, name, kind, formula, lastMonth }): PayLine => {
      const { amount, working } = evaluate(formula, {
        takenThisYear: inputs.takenThisYear?.[id] ?? ZERO,
        monthsLeft: countMonths(payMonth.month, earlier(lastMonth ?? yearEnd, yearEnd)),
        ...earnings,
      });
      const source = formula.type === 'yearly' ? 'yearly' : 'rule';
      return { kind, source, label: name, amount, working, refId: id };
    })
    .filter(line => line.amount > 0);
}

/** Adds arrears and advances last, because only they give way to keep the net from going negative. */
function withSettlements(lines: PayLine[], terms: MonthTerms, inputs: PayInputs): PayLine[] {
  const { arrears = [], advances = [] } = inputs;
  const firm = [...lines, ...arrears.filter(line => line.kind !== 'deduction')];
  const recoveries = [
    ...arrears.filter(line => line.kind === 'deduction'),
    ...advances
      .filter(advance => advance.firstMonth <= terms.payMonth.month)
      .map(advance => instalmentLine(advance, terms.currency)),
  ];
  return [...firm, ...fitRecoveries(recoveries, netOf(firm), terms.currency)];
}

/** One person's pay for one month. The draft, the forecast and arrears all come from here. */
export function calculatePay(terms: MonthTerms, inputs: PayInputs): Pay {
  const { currency, split } = terms;
  const periods = periodsOf(terms.payMonth, inputs.employment);
  const unpaidDays = unpaidDaysOf(
    periods,
    inputs.away.filter(day => terms.deductAbsence || day.cause !== 'absent'),
  );
  const lopDays = countDays(unpaidDays);
  const paidDays = countDays(periods) - lopDays;
  const closing = periods.at(-1);
  const monthlySalary = closing?.salary ?? ZERO;
  const datesEmployed = periods.reduce((count, { workDays }) => count + workDays.length, 0);
  const isWholeMonth = datesEmployed === dayNumber(terms.payMonth.last);
  const workingDays = Math.max(countDays(periods), isWholeMonth ? 0 : (closing?.divisor ?? 0));

  const own: PayLine[] = [];
  if (closing) {
    own.push(...salaryLines(periods, split, currency));
    if (lopDays > 0) {
      own.push(lossOfPayLine(periods, unpaidDays, currency));
    }
    const paidShare = total(
      periods.map(period => {
        const unpaid = unpaidDays.filter(day => isWithin(period, day.date));
        return shareOfMonth(period, period.days - countDays(unpaid));
      }),
    );
    const earned = netOf(own);
    const earnings = { currency, split, monthlySalary, earned, paidDays, workingDays, paidShare };
    own.push(...ruleLines(terms, inputs, earnings));
  }
  own.push(...(inputs.manual ?? []).map(entry => manualLine(entry, currency)));

  const lines = withSettlements(own, terms, inputs);
  return { lines, unpaidDays, monthlySalary, workingDays, paidDays, lopDays, ...totalsOf(lines) };
}
