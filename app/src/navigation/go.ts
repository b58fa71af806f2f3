import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
  useNavigation,
  type ParamListBase,
} from '@react-navigation/native';
import type { ParamsOf, ScreenName } from './screens';

export const TABS_ROUTE = 'Tabs';
export const navigator = createNavigationContainerRef<ParamListBase>();

/** Opens a screen, whether this user has it as a tab or above the tabs. */
export function go<Name extends ScreenName>(name: Name, params?: ParamsOf<Name>): void {
  navigator.dispatch(
    navigator.getRootState()?.routeNames.includes(name)
      ? StackActions.push(name, params as object)
      : StackActions.popTo(TABS_ROUTE, { screen: name, params }),
  );
}

export function goBack(): void {
  navigator.goBack();
}

/** Keeps a screen's filters in its parameters, and so in its address: Back and reload keep the place. */
export function useSetParams<Params extends object>(): (params: Partial<Params>) => void {
  const navigation = useNavigation();
  return params => navigation.dispatch(CommonActions.setParams(params));
}
