import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, themed, usePalette, type Tone } from '../../theme';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';

interface Props {
  label: string;
  /** The value, in words. */
  figure: string;
  /** From 0 to 1. */
  filled: number;
  tone?: Tone;
}

/** One horizontal bar. */
export default function Meter({ label, figure, filled, tone = 'blue' }: Props): ReactElement {
  const styles = useStyles();
  const backgroundColor = usePalette()[tone].mark;
  return (
    <Stack gap="xs">
      <Row>
        <Text kind="label" tone="quiet" grow>
          {label}
        </Text>
        <Text kind="row">{figure}</Text>
      </Row>
      <View style={styles.track}>
        <View
          style={[styles.bar, { backgroundColor, width: `${Math.min(filled || 0, 1) * 100}%` }]}
        />
      </View>
    </Stack>
  );
}

const useStyles = themed(palette => ({
  track: { borderRadius: RADIUS.bar, backgroundColor: palette.grey.tint },
  bar: { height: 12, borderRadius: RADIUS.bar },
}));
