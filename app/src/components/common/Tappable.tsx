import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { spaceBarPress } from '../../platform/keyboard';
import { TARGET } from '../../theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  onPress(): unknown;
}

/** The base of everything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export default function Tappable({
  style,
  role = 'button',
  onPress,
  ...props
}: Props): ReactElement {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={() => onPress()}
      {...(role !== 'button' && !props.disabled && spaceBarPress(onPress))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
