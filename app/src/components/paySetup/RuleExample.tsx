import type { ReactElement } from 'react';
import { formula as formulaFields, type PayRuleDraft } from '@school-hr/core/contract/payRules';
import { earlier } from '@school-hr/core/rules/dates';
import { parseMoney, toDecimal, ZERO } from '@school-hr/core/rules/money';
import { countMonths, financialYearOf } from '@school-hr/core/rules/payroll/financialYear';
import { evaluateExample } from '@school-hr/core/rules/payroll/formulas';
import { convertAmounts } from '@school-hr/core/rules/payroll/payRules';
import { usePaySettings } from '../../services/paySetup';
import { useCurrency, useMoney } from '../../store/profile';
import Callout from '../common/Callout';
import type { ExampleMonth } from './ExampleFields';

interface Props {
  rule: PayRuleDraft;
  example: ExampleMonth;
}

/** Tries the rule as typed on an imagined month, with the calculation that a run uses. */
export default function RuleExample({ rule, example }: Props): ReactElement {
  const money = useMoney();
  const currency = useCurrency();
  const { split = [], financialYearStart = 1 } = usePaySettings({}).data ?? {};
  const { salary, unpaidDays } = example;

  const formula = formulaFields.safeParse(rule.formula).data;
  const monthlySalary = parseMoney(salary.trim(), currency);
  const yearEnd = financialYearOf(rule.firstMonth, financialYearStart).last;
  const monthsLeft = countMonths(rule.firstMonth, earlier(rule.lastMonth ?? yearEnd, yearEnd));
  const worked =
    formula &&
    monthlySalary !== null &&
    monthsLeft > 0 &&
    evaluateExample(
      convertAmounts(formula, amount => parseMoney(amount, currency) ?? ZERO),
      { currency, split, monthlySalary, unpaidDays, monthsLeft },
    );

  return worked ? (
    <Callout
      icon="calculator-outline"
      title={`Example: ${money(toDecimal(worked.amount, currency))}`}
      text={worked.working}
    />
  ) : (
    <Callout icon="calculator-outline" tone="grey" text="Fill in the rule to see an example." />
  );
}
