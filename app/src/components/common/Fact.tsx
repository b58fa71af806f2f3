import type { ReactElement } from 'react';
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
      <Text tone="quiet">{label}</Text>
      <Text kind="row" tone={tone} align="right" grow selectable>
        {value}
      </Text>
    </Row>
  ) : null;
}
