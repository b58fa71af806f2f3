import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left on, the library would probe a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the app returns to the front or the connection returns. Answers with its undo. */
export function onWakeUp(wake: () => void): () => void {
  let wasConnected = true;
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && !wasConnected) {
      wake();
    }
    wasConnected = isConnected !== false;
  });
  const foreground = AppState.addEventListener('change', state => state === 'active' && wake());
  return () => {
    stopWatchingNetwork();
    foreground.remove();
  };
}
