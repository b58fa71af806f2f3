import { type ReactElement } from 'react';
import { type LeaveEffect } from '@school-hr/core/contract/leave';
import type { LeaveBalance } from '@school-hr/core/contract/leaveBalances';
import { plural } from '@school-hr/core/rules/format';
import { useMoney } from '../../store/profile';
import Fact from '../common/Fact';
import Stack from '../common/Stack';

interface Props {
  balance: LeaveBalance;
  effect?: LeaveEffect;
}

/** The balance left and the pay lost, which stay in view above Submit. */
export default function CostSummary({ balance, effect }: Props): ReactElement {
  const money = useMoney();
  const last = effect?.balances.at(-1);
  const left = last
    ? `${last.after} of ${plural(last.before, 'day')}`
    : plural(balance.remaining, 'day');
  return (
    <Stack gap="xs" aria-live="polite">
      <Fact
        label={
          effect ? `Remaining after ${plural(effect.days, 'working day')}` : 'Remaining balance'
        }
        value={balance.paid ? left : null}
      />
      {effect?.cost ? (
        <Fact
          label={plural(effect.unpaidDays, 'unpaid day')}
          value={`About ${money(effect.cost)}`}
          tone="red"
        />
      ) : null}
    </Stack>
  );
}
