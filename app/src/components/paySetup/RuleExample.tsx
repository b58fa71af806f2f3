import { useState, type ReactElement } from 'react';
import { formula as formulaFields, type PayRuleDraft } from '@school-hr/core/contract/payRules';
import { earlier } from '@school-hr/core/rules/dates';
import { parseMoney, toDecimal, ZERO } from '@school-hr/core/rules/money';
import { countMonths, financialYearOf } from '@school-hr/core/rules/payroll/financialYear';
import { evaluateExample } from '@school-hr/core/rules/payroll/formulas';
import { convertAmounts } from '@school-hr/core/rules/payroll/payRules';
import { usePaySettings } from '../../services/paySetup';
import { useMoney } from '../../store/profile';
import Card from '../common/Card';
import Pills from '../common/Pills';
import Stack from '../common/Stack';
import Text from '../common/Text';
import BareInput from '../form/BareInput';
import Field from '../form/Field';
import { useCurrency } from './useCurrency';
import { RULE_LOOKS } from './wording';

const MONTHS = [
  { value: 0, label: 'A full month' },
  { value: 2, label: '2 of 20 days unpaid' },
];

/** Tries the rule as typed on an imagined month, with the calculation that a run uses. */
export default function RuleExample({ rule }: { rule: PayRuleDraft }): ReactElement {
  const money = useMoney();
  const currency = useCurrency();
  const { split = [], financialYearStart = 1 } = usePaySettings({}).data ?? {};
  const [salary, setSalary] = useState('30000');
  const [unpaidDays, setUnpaidDays] = useState(0);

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

  return (
    <Card title="Example" tone="blue">
      <Field label="On a monthly gross of" boxed>
        <BareInput
          aria-label="On a monthly gross of"
          inputMode="decimal"
          maxLength={12}
          value={salary}
          onChangeText={setSalary}
        />
      </Field>
      <Pills
        label="Example month"
        layout="wrap"
        options={MONTHS}
        value={unpaidDays}
        onChange={setUnpaidDays}
      />
      <Stack gap="none" aria-live="polite">
        {worked && (
          <Text kind="figure" tone={RULE_LOOKS[rule.kind].tone}>
            {money(toDecimal(worked.amount, currency))}
          </Text>
        )}
        <Text tone="quiet">
          {worked ? worked.working : 'Fill in the rule to see what it gives.'}
        </Text>
      </Stack>
    </Card>
  );
}
