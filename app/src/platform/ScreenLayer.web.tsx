import { useEffect, useRef, type FocusEvent, type ReactElement } from 'react';
import type { ScreenLayerProps } from './types';

/** Takes the focus when it comes to the front, back where it was if it has been there before. */
export default function ScreenLayer({ isInFront, children }: ScreenLayerProps): ReactElement {
  const layer = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    if (isInFront) {
      const target = lastFocused.current?.isConnected ? lastFocused.current : layer.current;
      target?.focus({ preventScroll: true });
    }
  }, [isInFront]);

  function note({ target, currentTarget }: FocusEvent<HTMLElement>): void {
    // Returning to a text field would raise a phone's keyboard.
    if (currentTarget.contains(target) && !target.matches('input, textarea')) {
      lastFocused.current = target;
    }
  }
  return (
    <div ref={layer} className="screen" inert={!isInFront} tabIndex={-1} onFocus={note}>
      {children}
    </div>
  );
}
