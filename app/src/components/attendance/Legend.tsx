import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayState, type DayState } from '@school-hr/core/contract/attendance';
import { SPACE } from '../../theme';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Text from '../common/Text';
import { STANDING_LOOKS, WAITING } from './standings';

interface Props {
  /** Only what is on show is explained. */
  states: readonly (DayState | null)[];
  withWaiting?: boolean;
}

export default function Legend({ states, withWaiting }: Props): ReactElement {
  const looks = dayState.options
    .filter(state => state !== 'off' && states.includes(state))
    .map(state => STANDING_LOOKS[state]);
  return (
    <View aria-hidden style={styles.legend}>
      {(withWaiting ? [...looks, WAITING] : looks).map(({ label, icon, tone }) => (
        <Row key={label} gap="xs">
          <Icon name={icon} tone={tone} size={14} />
          <Text kind="caption" tone="quiet">
            {label}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
    minHeight: SPACE.xl,
  },
});
