import type { ReactElement } from 'react';
import type { DatedRule } from '@school-hr/core/contract/payRules';
import { monthOf } from '@school-hr/core/rules/dates';
import { describeFormula } from '@school-hr/core/rules/describePay';
import { formatMonth } from '@school-hr/core/rules/format';
import { usePaySettings } from '../../services/paySetup';
import { useMoney, useProfile } from '../../store/profile';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { RULE_LOOKS } from './wording';

interface Props {
  rule: DatedRule;
  showsWho?: boolean;
  onEdit(): void;
}

/** A rule with each of its versions, newest first. */
export default function RuleCard({ rule, showsWho, onEdit }: Props): ReactElement {
  const money = useMoney();
  const split = usePaySettings({}).data?.split ?? [];
  const thisMonth = monthOf(useProfile().today);
  const { lastMonth } = rule;
  const [newest = rule, ...earlier] = [...rule.versions].reverse();
  const details = [
    showsWho && (rule.employeeName ?? rule.branchName ?? 'Everyone'),
    `From ${formatMonth(newest.firstMonth)}${lastMonth ? ` to ${formatMonth(lastMonth)}` : ''}`,
  ];
  const hasEnded = lastMonth !== null && lastMonth < thisMonth;
  return (
    <Card
      title={rule.name}
      aside={hasEnded ? <Badge label="Ended" tone="grey" /> : <Badge {...RULE_LOOKS[rule.kind]} />}
      onPress={rule.canManage ? onEdit : undefined}
    >
      <Stack gap="xs">
        <Text>{describeFormula(newest.formula, split, money)}</Text>
        <Text kind="caption" tone="quiet">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {earlier.map(({ firstMonth, formula }) => (
          <Text key={firstMonth} kind="caption" tone="quiet">
            {`Before that, from ${formatMonth(firstMonth)}: ${describeFormula(formula, split, money)}`}
          </Text>
        ))}
      </Stack>
    </Card>
  );
}
