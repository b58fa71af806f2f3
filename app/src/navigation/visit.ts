import { StackActions } from '@react-navigation/native';
import { go, navigator } from './go';
import type { ScreenName } from './screens';

/** Returns to a screen that is already open, so that the stack cannot grow without end. */
export function visit(name: ScreenName): void {
  if (navigator.getRootState()?.routes.some(route => route.name === name)) {
    navigator.dispatch(StackActions.popTo(name));
  } else {
    go(name);
  }
}
