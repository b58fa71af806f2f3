import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { RADIUS, themed } from '../../theme';
import CountDot from './CountDot';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';
import { usePress } from './usePress';

interface Props {
  icon: IconName;
  label: string;
  onPress(): unknown;
  count?: number;
  disabled?: boolean;
}

export default function IconButton({ icon, label, onPress, count, disabled }: Props): ReactElement {
  const styles = useStyles();
  const { isBusy, press } = usePress(onPress);
  return (
    <Tappable
      aria-label={label}
      disabled={disabled || isBusy}
      style={[styles.target, disabled && styles.disabled]}
      onPress={press}
    >
      <View style={styles.outline}>
        {isBusy ? <ActivityIndicator aria-hidden /> : <Icon name={icon} size={18} />}
        <CountDot count={count} />
      </View>
    </Tappable>
  );
}

const useStyles = themed(palette => ({
  target: { borderRadius: RADIUS.row },
  outline: {
    width: 36,
    height: 36,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.field,
  },
  disabled: { opacity: 0.4 },
}));
