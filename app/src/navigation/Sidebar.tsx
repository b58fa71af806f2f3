import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Logo from '../components/common/Logo';
import MenuRow from '../components/common/MenuRow';
import Row from '../components/common/Row';
import Text from '../components/common/Text';
import { useProfile } from '../store/profile';
import { SPACE, themed, useIsWide, WIDTH } from '../theme';
import type { ScreenName } from './screens';
import { menuFor, parentOf, TABS } from './tabs';
import { useWaitingCounts } from './useWaitingCounts';
import { visit } from './visit';

/** `trail` names the open screens, the one in front last. */
export default function Sidebar({ trail }: { trail: readonly string[] }): ReactElement | null {
  const styles = useStyles();
  const profile = useProfile();
  const waiting = useWaitingCounts();
  const tabs = TABS[profile.role].map(tab => ({ ...tab, icon: `${tab.icon}-outline` as const }));
  const sections = [{ title: '', lines: tabs }, ...menuFor(profile)];
  const listed = sections.flatMap(({ lines }) => lines.map(line => String(line.name)));
  const current =
    trail.filter(name => listed.includes(name)).at(-1) ??
    (trail.length > 1 ? parentOf(trail[1] as ScreenName, profile) : listed[0]);

  return useIsWide() ? (
    <View role="navigation" style={styles.sidebar}>
      <Row style={styles.brand}>
        <Logo />
        <Text kind="row" numberOfLines={2} grow>
          {profile.institution.name}
        </Text>
      </Row>
      <ScrollView contentContainerStyle={styles.sections}>
        {sections.map(({ title, lines }) => (
          <View key={title}>
            {title ? (
              <Text kind="section" tone="quiet" style={styles.title}>
                {title}
              </Text>
            ) : null}
            {lines.map(({ name, label, icon }) => (
              <MenuRow
                key={name}
                icon={icon}
                label={label}
                count={waiting[name]}
                current={name === current}
                onPress={() => visit(name)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  ) : null;
}

const useStyles = themed(palette => ({
  sidebar: {
    width: WIDTH.sidebar,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  brand: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  sections: { gap: SPACE.lg, padding: SPACE.md },
  title: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
}));
