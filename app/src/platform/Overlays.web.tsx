import type { CSSProperties, PropsWithChildren, ReactElement } from 'react';
import { bannerLayer, dialogLayer } from './layers.web';

const ABOVE_SHEETS: CSSProperties = {
  position: 'fixed',
  inset: '0 0 auto',
  zIndex: 10_000,
  pointerEvents: 'none',
};

export default function Overlays({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {children}
      {dialogLayer.useContent()}
      <div role="status" style={ABOVE_SHEETS}>
        {bannerLayer.useContent()}
      </div>
    </>
  );
}
