import type { ReactElement } from 'react';
import type { LeaveEffect } from '@school-hr/core/contract/leave';
import { plural } from '@school-hr/core/rules/format';
import { nameOfYear } from '@school-hr/core/rules/leave/years';
import { useMoney } from '../../store/profile';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Stack from '../common/Stack';
import Text from '../common/Text';
import DayStrip from './DayStrip';
import { describeSkipped, describeUnpaid } from './wording';

/** What a request does: its days, the balance, and what is unpaid. */
export default function EffectFacts({ effect }: { effect: LeaveEffect }): ReactElement {
  const money = useMoney();
  const { days, paidDays, balances, cost } = effect;
  const contested = balances.find(({ after, otherPending }) => otherPending > Math.max(after, 0));
  return (
    <Stack>
      <Card>
        <Fact label="Working days" value={String(days)} />
        <Fact label="Not counted" value={describeSkipped(effect)} />
        <Fact label="Paid" value={paidDays ? plural(paidDays, 'day') : null} />
        <Fact label="Unpaid" value={describeUnpaid(effect)} tone="red" />
        <Fact label="Taken from pay" value={cost && `About ${money(cost)}`} tone="red" />
        {balances.map(({ year, before, after }) => (
          <Fact
            key={year.start}
            label={`Balance for ${nameOfYear(year)}`}
            value={`${before === after ? '' : `${before} → `}${plural(after, 'day')}`}
          />
        ))}
        {contested && contested.after < contested.before ? (
          <Text kind="caption" tone="amber">
            {`Other pending requests need ${plural(contested.otherPending, 'day')} of this balance. The last one approved will have unpaid days.`}
          </Text>
        ) : null}
      </Card>
      <DayStrip dates={effect.dates} />
    </Stack>
  );
}
