import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RADIUS, themed } from '../theme';
import { BannerHost } from './banner';
import type { SheetFrameProps } from './types';

const HANDLE_HEIGHT = 24;
const MOST_OF_THE_ROOM = 0.88;

/** The only user of the sheet library. Inside a Modal it covers the tabs and keeps React's contexts. */
export default function SheetFrame({
  label,
  header,
  footer,
  children,
  draggable,
  onClose,
}: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const [heights, setHeights] = useState({ room: 600, header: 60, body: 200, footer: 0 });
  const note = (part: keyof typeof heights, height: number): void =>
    setHeights(known => ({ ...known, [part]: height }));
  const measure = (part: keyof typeof heights) => (event: LayoutChangeEvent) =>
    note(part, event.nativeEvent.layout.height);
  const wanted = HANDLE_HEIGHT + heights.header + heights.body + heights.footer;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS presents no window while another fades out, and one sheet often replaces another.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <GestureHandlerRootView onLayout={measure('room')}>
          <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onClose} />
          <BottomSheet
            accessible={false}
            snapPoints={[Math.min(wanted, heights.room * MOST_OF_THE_ROOM)]}
            enableDynamicSizing={false}
            // Only the handle drags, so that the wheels of a time picker get their own swipes.
            enableContentPanningGesture={false}
            enablePanDownToClose={draggable}
            backgroundStyle={styles.sheet}
            handleIndicatorStyle={styles.handle}
            onClose={onClose}
          >
            <View onLayout={measure('header')}>{header}</View>
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View onLayout={measure('body')}>{children}</View>
            </BottomSheetScrollView>
            <View onLayout={measure('footer')}>{footer}</View>
          </BottomSheet>
          <BannerHost />
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed(palette => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  sheet: { backgroundColor: palette.card, borderRadius: RADIUS.sheet },
  handle: { width: 40, height: 4, backgroundColor: palette.grey.fill },
}));
