import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themed } from '../../theme';
import Stack from './Stack';
import Tappable from './Tappable';
import Text from './Text';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A labelled switch, of which the whole row can be tapped. */
export default function Toggle({ label, hint, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <Stack gap="none" grow>
        <Text kind="row">{label}</Text>
        {hint ? (
          <Text kind="caption" tone="quiet">
            {hint}
          </Text>
        ) : null}
      </Stack>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const useStyles = themed(palette => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  track: {
    width: 48,
    height: 28,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: palette.grey.fill,
  },
  on: { alignItems: 'flex-end', backgroundColor: palette.blue.fill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: palette.onFill },
}));
