import type { ReactElement } from 'react';
import type { RunPayslip } from '@school-hr/core/contract/payrollRuns';
import { useMoney } from '../../store/profile';
import Callout from '../common/Callout';
import Fact from '../common/Fact';
import Stack from '../common/Stack';
import Text from '../common/Text';

interface Props {
  change: NonNullable<RunPayslip['change']>;
  /** One line with the main reason, for a list. */
  brief?: boolean;
}

/** How a net differs from last month's, and why. */
export default function NetChange({ change: { amount, reasons }, brief }: Props): ReactElement {
  const money = useMoney();
  const signed = (decimal: string): string => (Number(decimal) > 0 ? '+' : '') + money(decimal);
  const isLess = Number(amount) < 0;
  return brief ? (
    <Text kind="caption" tone="quiet" numberOfLines={2}>
      <Text kind="caption" tone={isLess ? 'red' : 'emerald'}>
        {signed(amount)}
      </Text>
      {` · ${reasons[0]?.label}`}
    </Text>
  ) : (
    <Callout
      icon={isLess ? 'trending-down' : 'trending-up'}
      title={`${money(amount.replace('-', ''))} ${isLess ? 'less' : 'more'} than last month`}
    >
      <Stack gap="xs">
        {reasons.map(({ label, effect }) => (
          <Fact key={label} label={label} value={signed(effect)} />
        ))}
      </Stack>
    </Callout>
  );
}
