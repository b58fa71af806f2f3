import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../theme';

export default function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={usePalette().blue.text}
      style={styles.room}
    />
  );
}

const styles = StyleSheet.create({ room: { padding: 40 } });
