import { useSyncExternalStore, type ReactNode } from 'react';

interface Layer {
  show(content: ReactNode): void;
  useContent(): ReactNode;
}

/** A place above the screens that code outside React can fill. */
function createLayer(): Layer {
  let shown: ReactNode = null;
  let redraw: (() => void) | undefined;
  const subscribe = (listener: () => void): (() => void) => {
    redraw = listener;
    return () => (redraw = undefined);
  };
  return {
    show(content) {
      shown = content;
      redraw?.();
    },
    useContent: () => useSyncExternalStore(subscribe, () => shown),
  };
}

export const dialogLayer = createLayer();
export const bannerLayer = createLayer();
