import type { PropsWithChildren, ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { bannerLayer, dialogLayer } from './layers.web';

export default function Overlays({ children }: PropsWithChildren): ReactElement {
  const banners = (
    <div role="status" className="banners">
      {bannerLayer.useContent()}
    </div>
  );
  return (
    <>
      {children}
      {dialogLayer.useContent()}
      {createPortal(banners, document.body)}
    </>
  );
}
