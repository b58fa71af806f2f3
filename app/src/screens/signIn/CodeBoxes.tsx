import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import Text from '../../components/common/Text';
import { RADIUS, SPACE, themed } from '../../theme';

export const CODE_LENGTH = 6;

/** Six boxes over one real input, so that paste, autofill and backspace all just work. */
export default function CodeBoxes({
  code,
  onChange,
}: {
  code: string;
  onChange(code: string): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Array.from({ length: CODE_LENGTH }, (_, index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.box,
            index < code.length && styles.filled,
            index === code.length && styles.next,
          ]}
        >
          <Text kind="figure">{code[index]}</Text>
        </View>
      ))}
      <TextInput
        aria-label="Sign-in code"
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.input}
        value={code}
        onChangeText={typed => onChange(typed.replace(/\D/g, '').slice(0, CODE_LENGTH))}
      />
    </View>
  );
}

const useStyles = themed(palette => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.sm },
  box: {
    flex: 1,
    maxWidth: 48,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: palette.border,
    borderRadius: RADIUS.field,
    backgroundColor: palette.field,
  },
  filled: { borderColor: palette.blue.fill, backgroundColor: palette.blue.fill },
  next: { borderColor: palette.text },
  // iOS ignores taps on a view that is wholly transparent.
  input: { position: 'absolute', inset: 0, fontSize: 16, opacity: 0.02, color: 'transparent' },
}));
