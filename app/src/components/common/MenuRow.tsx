import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '@school-hr/core/rules/format';
import { RADIUS, SPACE, themed, type Tone } from '../../theme';
import Badge from './Badge';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';
import Text from './Text';
import { usePress } from './usePress';

interface Props {
  icon: IconName;
  label: string;
  tone?: Tone;
  count?: number;
  current?: boolean;
  onPress(): unknown;
}

/** A line of the sidebar or of a menu. */
export default function MenuRow({
  icon,
  label,
  tone,
  count,
  current,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { press } = usePress(onPress);
  const countId = useId();
  const ink = current ? 'blue' : tone;
  return (
    <Tappable
      aria-current={current ? 'page' : undefined}
      aria-describedby={count ? countId : undefined}
      accessibilityHint={count ? `${count} waiting` : undefined}
      style={[styles.row, current && styles.current]}
      onPress={press}
    >
      <Icon name={icon} tone={ink ?? 'quiet'} />
      <Text kind="row" tone={ink} grow>
        {label}
      </Text>
      {count ? (
        <View id={countId} aria-hidden>
          <Badge label={formatCount(count)} tone="red" />
        </View>
      ) : null}
    </Tappable>
  );
}

const useStyles = themed(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
  },
  current: { backgroundColor: palette.blue.tint },
}));
