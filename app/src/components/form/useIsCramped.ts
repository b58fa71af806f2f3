import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const CRAMPED_BELOW = 500;

function watchKeyboard(redraw: () => void): () => void {
  const watches = [
    Keyboard.addListener('keyboardDidShow', redraw),
    Keyboard.addListener('keyboardDidHide', redraw),
  ];
  return () => watches.forEach(watch => watch.remove());
}

/** True while a form has little height. A keyboard shrinks a browser's window but covers a phone's. */
export function useIsCramped(): boolean {
  const hasKeyboard = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  return useWindowDimensions().height < CRAMPED_BELOW || hasKeyboard;
}
