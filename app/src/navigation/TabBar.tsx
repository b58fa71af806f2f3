import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/common/Icon';
import Tappable from '../components/common/Tappable';
import Text from '../components/common/Text';
import { useProfile } from '../store/profile';
import { RADIUS, themed, useIsWide } from '../theme';
import { go } from './go';
import { TABS } from './tabs';

export default function TabBar({ current }: { current?: string }): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { role } = useProfile();
  return useIsWide() ? null : (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS[role].map(({ name, label, icon }) => {
          const isCurrent = name === current;
          const ink = isCurrent ? 'blue' : 'quiet';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={isCurrent}
              style={styles.tab}
              onPress={() => go(name)}
            >
              <View style={[styles.capsule, isCurrent && styles.current]}>
                <Icon name={isCurrent ? icon : `${icon}-outline`} tone={ink} size={22} />
              </View>
              <Text kind="badge" tone={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed(palette => ({
  bar: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: 60, alignItems: 'center', gap: 2 },
  capsule: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  current: { backgroundColor: palette.blue.tint },
}));
