import type { PropsWithChildren, ReactElement } from 'react';
import { useMoney } from '../../store/profile';
import Card from '../common/Card';
import Stack from '../common/Stack';
import Text from '../common/Text';

// A longer amount would break across two lines on a small phone.
const LONGEST_HERO = 14;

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
  const shown = useMoney()(amount);
  return (
    <Card gradient="money" onPress={onPress}>
      <Stack gap="xs">
        <Text kind="label" tone="quiet">
          {label}
        </Text>
        <Text kind={shown.length > LONGEST_HERO ? 'figure' : 'hero'}>{shown}</Text>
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
