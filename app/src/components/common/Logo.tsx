import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme';
import Icon from './Icon';

export default function Logo({ size = 36 }: { size?: number }): ReactElement {
  const look = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: usePalette().blue.fill,
  };
  return (
    <View style={[styles.mark, look]}>
      <Icon name="school" tone="onFill" size={size * 0.58} />
    </View>
  );
}

const styles = StyleSheet.create({ mark: { alignItems: 'center', justifyContent: 'center' } });
