import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Banner } from '../../platform/types';
import { RADIUS, SPACE, themed } from '../../theme';
import IconDisc from './IconDisc';
import ListRow from './ListRow';

export const BANNER_MS = 4000;

/** A banner that leads nowhere lets taps through to the header beneath it. */
export default function BannerCard({
  banner,
  onDone,
}: {
  banner: Banner;
  onDone(): void;
}): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { title, text, icon = 'checkmark', tone = 'emerald', onPress } = banner;
  function open(): void {
    onDone();
    onPress?.();
  }
  return (
    <View
      aria-live="polite"
      style={[styles.floating, onPress && styles.pressable, { marginTop: top + SPACE.sm }]}
    >
      <ListRow
        title={title}
        details={[text]}
        leading={<IconDisc icon={icon} tone={tone} size={32} />}
        onPress={onPress && open}
      />
    </View>
  );
}

const useStyles = themed(palette => ({
  floating: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: 420,
    borderRadius: RADIUS.row,
    boxShadow: `0 8px 24px -8px ${palette.scrim}`,
    pointerEvents: 'none',
  },
  pressable: { pointerEvents: 'auto' },
}));
