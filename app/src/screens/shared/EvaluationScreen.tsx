import type { ReactElement } from 'react';
import Screen from '../../components/common/Screen';

export default function EvaluationScreen(_params: { id: string }): ReactElement {
  return <Screen title="UNBUILT" />;
}
