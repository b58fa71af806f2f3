import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { BannerHost } from './banner';

export default function Overlays({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      {children}
      <BannerHost />
    </GestureHandlerRootView>
  );
}
