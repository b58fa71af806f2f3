import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { NotifierWrapper } from 'react-native-notifier';

export default function Overlays({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      <NotifierWrapper>{children}</NotifierWrapper>
    </GestureHandlerRootView>
  );
}
