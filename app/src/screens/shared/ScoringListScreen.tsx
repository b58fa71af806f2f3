import type { ReactElement } from 'react';
import Screen from '../../components/common/Screen';

export default function ScoringListScreen(_params: { cycleId: string }): ReactElement {
  return <Screen title="UNBUILT" />;
}
