import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Row from './Row';
import Text, { type Ink } from './Text';

interface Props {
  label: string;
  /** Nothing is drawn without one. */
  value?: string | null;
  tone?: Ink;
}

export default function Fact({ label, value, tone }: Props): ReactElement | null {
  return value ? (
    <Row align="flex-start">
      <Text tone="quiet" style={styles.label}>
        {label}
      </Text>
      <Text kind="row" tone={tone} align="right" grow selectable>
        {value}
      </Text>
    </Row>
  ) : null;
}

const styles = StyleSheet.create({ label: { maxWidth: '65%' } });
