import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

interface Props {
  /** What one step is, such as "month". */
  unit: string;
  shown: string;
  isLast?: boolean;
  onStep(step: 1 | -1): void;
}

export default function Stepper({ unit, shown, isLast, onStep }: Props): ReactElement {
  return (
    <Row gap="xs">
      <IconButton icon="chevron-back" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      <Text kind="cardTitle" align="center" aria-live="polite" style={styles.shown}>
        {shown}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        disabled={isLast}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ shown: { flexGrow: 1 } });
