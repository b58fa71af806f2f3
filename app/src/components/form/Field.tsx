import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, themed } from '../../theme';
import Stack from '../common/Stack';
import Text from '../common/Text';

interface Props {
  label: string;
  hint?: string;
  error?: string;
  /** Draws the filled box of a text input around the children. */
  boxed?: boolean;
}

/** A label, an input, and its error or hint. */
export default function Field({
  label,
  hint,
  error,
  boxed,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Text kind="label">{label}</Text>
      {boxed ? (
        <View style={[styles.box, Boolean(error) && styles.wrong]}>{children}</View>
      ) : (
        children
      )}
      {error ? (
        <Text kind="caption" tone="red" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text kind="caption" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const useStyles = themed(palette => ({
  box: {
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.field,
    backgroundColor: palette.field,
  },
  wrong: { borderColor: palette.red.text },
}));
