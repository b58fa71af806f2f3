import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette, type Tone } from '../../theme';

export default function Disc({
  tone,
  size,
  children,
}: PropsWithChildren<{ tone: Tone; size: number }>): ReactElement {
  const look = { width: size, height: size, backgroundColor: usePalette()[tone].tint };
  return (
    <View aria-hidden style={[styles.disc, look]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
