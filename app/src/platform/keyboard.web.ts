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

/** For the view around a form's fields: Enter in a field of one line submits, as on any web page. */
export function enterSubmits(submit: () => unknown): object {
  return {
    onKeyDownCapture(event: KeyboardEvent<HTMLElement>): void {
      const field = event.target as HTMLElement;
      if (
        event.key === 'Enter' &&
        !event.nativeEvent.isComposing &&
        field.matches('input:not([role=searchbox])') &&
        event.currentTarget.contains(field)
      ) {
        event.preventDefault();
        event.stopPropagation();
        submit();
      }
    },
  };
}

/** A browser drops the focus from a button while it is busy. Answers with what gives it back. */
export function rememberFocus(): () => void {
  const focused = document.activeElement as HTMLElement | null;
  return () =>
    requestAnimationFrame(() => {
      if (document.activeElement === document.body) {
        focused?.focus({ preventScroll: true });
      }
    });
}
