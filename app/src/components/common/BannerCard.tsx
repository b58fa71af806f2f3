import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { Banner } from '../../platform/types';
import { RADIUS, SPACE, TARGET, themed } from '../../theme';
import IconButton from './IconButton';
import IconDisc from './IconDisc';
import ListRow from './ListRow';

export const BANNER_MS = 4000;

const HEADER_HEIGHT = TARGET + 2 * SPACE.sm;

/** The header stays usable: a banner that leads somewhere hangs below it, and any other lets taps through. */
export function placeBanner({ onPress }: Banner, inset: number = 0): ViewStyle {
  const top = inset + SPACE.sm;
  return onPress ? { top: top + HEADER_HEIGHT } : { top, pointerEvents: 'none' };
}

export default function BannerCard({
  banner,
  onDone,
}: {
  banner: Banner;
  onDone(): void;
}): ReactElement {
  const styles = useStyles();
  const { title, text, icon = 'checkmark', tone = 'emerald', onPress } = banner;
  function open(): void {
    onDone();
    onPress?.();
  }
  return (
    <View aria-live="polite" style={[styles.floating, onPress && styles.pressable]}>
      <ListRow
        title={title}
        details={[text]}
        leading={<IconDisc icon={icon} tone={tone} size={32} />}
        trailing={onPress && <View style={styles.roomToDismiss} />}
        onPress={onPress && open}
      />
      {onPress && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label="Dismiss" onPress={onDone} />
        </View>
      )}
    </View>
  );
}

const useStyles = themed(palette => ({
  floating: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: '92%',
    maxWidth: 420,
    borderRadius: RADIUS.row,
    boxShadow: `0 8px 24px -8px ${palette.scrim}`,
  },
  pressable: {
    pointerEvents: 'auto',
    boxShadow: `0 0 0 1px ${palette.blue.fill}, 0 12px 32px -4px ${palette.scrim}`,
  },
  roomToDismiss: { width: TARGET - SPACE.md },
  dismiss: { position: 'absolute', right: SPACE.sm },
}));
