import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { RADIUS, SPACE, themed, usePalette } from '../../theme';

export default function BareInput({
  style,
  ...props
}: TextInputProps & { ref?: Ref<TextInput> }): ReactElement {
  const styles = useStyles();
  const { quiet, scheme } = usePalette();
  return (
    <TextInput
      placeholderTextColor={quiet}
      keyboardAppearance={scheme}
      style={[styles.input, props.multiline && styles.tall, style]}
      {...props}
    />
  );
}

const useStyles = themed(palette => ({
  // Safari zooms the page into any input with smaller text.
  input: {
    minWidth: 0,
    minHeight: 46,
    padding: SPACE.md,
    borderRadius: RADIUS.field,
    fontSize: 16,
    color: palette.text,
  },
  tall: { minHeight: 92, textAlignVertical: 'top' },
}));
