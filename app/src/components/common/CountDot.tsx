import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, themed } from '../../theme';
import Text from './Text';

/** A count on the top right corner of its parent. */
export default function CountDot({ count }: { count?: number }): ReactElement | null {
  const styles = useStyles();
  return count ? (
    <View aria-hidden style={styles.dot}>
      <Text kind="badge" tone="onFill" align="center" allowFontScaling={false} numberOfLines={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  ) : null;
}

const useStyles = themed(palette => ({
  dot: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
    backgroundColor: palette.red.fill,
  },
}));
