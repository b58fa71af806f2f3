import type { KeyboardEvent } from 'react';

/** react-native-web lets the space bar press buttons only, not switches, radios or tabs. */
export function spaceBarPress(press: () => unknown): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key === ' ') {
        event.preventDefault();
        press();
      }
    },
  };
}
