import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LeaveBalance } from '@school-hr/core/contract/leaveBalances';
import { RADIUS, SPACE, themed } from '../../theme';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { describeUse } from './wording';

interface Props {
  balance: LeaveBalance;
  /** Opens the ledger, which only a paid type has. */
  onPress(): void;
}

export default function BalanceCard({ balance, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { typeName, paid, remaining, taken, unpaid, pending } = balance;
  const figure = paid ? remaining : unpaid;
  const free = Math.max(remaining - pending, 0);
  return (
    <Card onPress={paid ? onPress : undefined}>
      <Stack gap="xs">
        <Row gap="xs">
          <Text kind="row" numberOfLines={2} grow>
            {typeName}
          </Text>
          {paid && <Icon name="chevron-forward" tone="quiet" size={14} />}
        </Row>
        <Row gap="sm" align="baseline" wrap>
          <Text kind="hero" tone={paid ? 'blue' : undefined}>
            {figure}
          </Text>
          <Text kind="caption" tone="quiet">
            {`${figure === 1 ? 'day' : 'days'} ${paid ? 'left' : 'taken'}`}
          </Text>
        </Row>
        <View style={[styles.track, !paid && styles.unlimited]}>
          <View style={[styles.free, { flexGrow: free * 2 }]} />
          <View style={[styles.pending, { flexGrow: Math.max(remaining - free, 0) * 2 }]} />
          <View style={{ flexGrow: taken * 2 }} />
        </View>
        <Text kind="caption" tone="quiet">
          {describeUse(balance)}
        </Text>
      </Stack>
    </Card>
  );
}

const useStyles = themed(palette => ({
  track: {
    flexDirection: 'row',
    height: RADIUS.bar,
    marginBottom: SPACE.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.bar,
    backgroundColor: palette.grey.tint,
  },
  unlimited: { opacity: 0 },
  free: { backgroundColor: palette.blue.mark },
  pending: { backgroundColor: palette.amber.mark },
}));
