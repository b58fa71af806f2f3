import type { PropsWithChildren, ReactElement } from 'react';
import { useMoney } from '../../store/profile';
import Card from '../common/Card';
import Stack from '../common/Stack';
import Text from '../common/Text';

interface Props {
  label: string;
  amount: string;
  hint?: string;
  onPress?(): void;
}

export default function MoneyCard({
  label,
  amount,
  hint,
  onPress,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const money = useMoney();
  return (
    <Card gradient="money" onPress={onPress}>
      <Stack gap="xs">
        <Text kind="label" tone="quiet">
          {label}
        </Text>
        <Text kind="hero">{money(amount)}</Text>
        {hint ? (
          <Text kind="caption" tone="quiet">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Card>
  );
}
