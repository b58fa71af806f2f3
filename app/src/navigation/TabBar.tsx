import { TabActions } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CountDot from '../components/common/CountDot';
import Icon from '../components/common/Icon';
import Tappable from '../components/common/Tappable';
import Text from '../components/common/Text';
import { useProfile } from '../store/profile';
import { RADIUS, themed, useIsWide } from '../theme';
import { navigator } from './go';
import { TABS, type Tab } from './tabs';
import { useWaitingCounts } from './useWaitingCounts';

const TabButton = memo(
  ({ name, label, icon, isCurrent, waiting }: Tab & { isCurrent: boolean; waiting?: number }) => {
    const styles = useStyles();
    const ink = isCurrent ? 'blue' : 'quiet';
    return (
      <Tappable
        role="tab"
        aria-selected={isCurrent}
        aria-label={waiting ? `${label}, ${waiting} waiting` : undefined}
        style={styles.tab}
        onPress={() => navigator.dispatch(TabActions.jumpTo(name))}
      >
        <View style={[styles.capsule, isCurrent && styles.current]}>
          <Icon name={isCurrent ? icon : `${icon}-outline`} tone={ink} size={22} />
          <View style={styles.corner}>
            <CountDot count={waiting} />
          </View>
        </View>
        <Text kind="badge" tone={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </Tappable>
    );
  },
);

export default function TabBar({ current }: { current?: string }): ReactElement | null {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { role } = useProfile();
  const waiting = useWaitingCounts();
  return useIsWide() ? null : (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS[role].map(tab => (
          <TabButton
            key={tab.name}
            {...tab}
            isCurrent={tab.name === current}
            waiting={waiting[tab.name]}
          />
        ))}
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
  corner: { position: 'absolute', top: 2, right: 8, width: 40 },
  current: { backgroundColor: palette.blue.tint },
}));
