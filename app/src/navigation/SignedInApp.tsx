import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useIsFocused,
  type LinkingOptions,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { Role } from '@school-hr/core/contract/actions';
import Row from '../components/common/Row';
import Stack from '../components/common/Stack';
import { useLiveNotifications } from '../components/notifications/useLiveNotifications';
import { IS_PHONE_APP } from '../platform/device';
import ScreenLayer from '../platform/ScreenLayer';
import { useDraftSender } from '../services/drafts';
import { useProfile } from '../store/profile';
import { usePalette } from '../theme';
import { navigator, TABS_ROUTE } from './go';
import ScreenHost from './ScreenHost';
import { SCREEN_NAMES, screens, type ScreenName } from './screens';
import Sidebar from './Sidebar';
import TabBar from './TabBar';
import { TABS } from './tabs';
import { useStayCurrent } from './useStayCurrent';

const Tabs = createBottomTabNavigator();
const Layers = createNativeStackNavigator();

const tabNames = (role: Role): ScreenName[] => TABS[role].map(tab => tab.name);
const innerNames = (role: Role): ScreenName[] =>
  SCREEN_NAMES.filter(name => !tabNames(role).includes(name));

function linkingFor(role: Role): LinkingOptions<ParamListBase> {
  const paths = (names: ScreenName[]): object =>
    Object.fromEntries(names.map(name => [name, screens[name].path]));
  const all: object = {
    [TABS_ROUTE]: { screens: paths(tabNames(role)) },
    ...paths(innerNames(role)),
  };
  return { prefixes: [], config: { initialRouteName: TABS_ROUTE, screens: { ...all } } };
}

const drawTabBar = ({ state }: BottomTabBarProps): ReactElement => (
  <TabBar current={state.routes[state.index]?.name} />
);

function RoleTabs(): ReactElement {
  return (
    <ScreenLayer isInFront={useIsFocused()}>
      <Tabs.Navigator
        tabBar={drawTabBar}
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
      >
        {tabNames(useProfile().role).map(name => (
          <Tabs.Screen key={name} name={name} component={ScreenHost} />
        ))}
      </Tabs.Navigator>
    </ScreenLayer>
  );
}

function besideSidebar({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactElement {
  return (
    <Row gap="none" align="stretch" grow>
      <Sidebar
        trail={state.routes.map(route => getFocusedRouteNameFromRoute(route) ?? route.name)}
      />
      <Stack gap="none" grow>
        {children}
      </Stack>
    </Row>
  );
}

export default function SignedInApp(): ReactElement {
  const { role } = useProfile();
  const { page, scheme } = usePalette();
  const linking = useMemo(() => linkingFor(role), [role]);
  useStayCurrent();
  useDraftSender();
  useLiveNotifications();
  return (
    <NavigationContainer
      ref={navigator}
      linking={linking}
      theme={{
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: { ...DefaultTheme.colors, background: page },
      }}
      documentTitle={{
        formatter: options => [options?.title, 'School HR'].filter(Boolean).join(' · '),
      }}
    >
      <Layers.Navigator
        layout={besideSidebar}
        screenOptions={{
          headerShown: false,
          animation: 'slide_from_right',
          // A browser would take the screen under a card out of the layout, and its list would lose its place.
          presentation: IS_PHONE_APP ? 'card' : 'transparentModal',
          contentStyle: { backgroundColor: page },
        }}
      >
        <Layers.Screen name={TABS_ROUTE} component={RoleTabs} />
        {innerNames(role).map(name => (
          <Layers.Screen key={name} name={name} component={ScreenHost} />
        ))}
      </Layers.Navigator>
    </NavigationContainer>
  );
}
