import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Stack, { type StackProps } from './Stack';

/** Children side by side. */
export default function Row({
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  return <Stack align="center" style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
