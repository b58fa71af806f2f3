import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TYPE, usePalette, type Tone } from '../../theme';

export type Ink = Tone | 'quiet' | 'onFill';

export function useInk(ink?: Ink): string {
  const shade = usePalette()[ink ?? 'text'];
  return typeof shade === 'string' ? shade : shade.text;
}

interface Props extends TextProps {
  kind?: keyof typeof TYPE;
  tone?: Ink;
  align?: 'center' | 'right';
  /** Takes the rest of a row. */
  grow?: boolean;
}

export default function Text({
  kind = 'body',
  tone,
  align,
  grow,
  style,
  ...props
}: Props): ReactElement {
  const look = { color: useInk(tone), textAlign: align };
  return (
    <NativeText style={[styles.text, styles[kind], look, grow && styles.grow, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  text: { flexShrink: 1, minWidth: 0 },
  grow: { flex: 1 },
});
