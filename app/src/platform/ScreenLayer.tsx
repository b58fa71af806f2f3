import type { ReactNode } from 'react';
import type { ScreenLayerProps } from './types';

/** A phone's own navigator hides covered screens and moves the focus. */
export default function ScreenLayer({ children }: ScreenLayerProps): ReactNode {
  return children;
}
