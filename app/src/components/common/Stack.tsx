import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexAlignType, type ViewProps } from 'react-native';
import { SPACE, type Space } from '../../theme';

export interface StackProps extends ViewProps {
  gap?: Space;
  align?: FlexAlignType;
  /** Takes the rest of its parent. */
  grow?: boolean;
}

/** Children one above the other. */
export default function Stack({
  gap = 'md',
  align,
  grow,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View style={[{ gap: SPACE[gap], alignItems: align }, grow && styles.grow, style]} {...props} />
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
