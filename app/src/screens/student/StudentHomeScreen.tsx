import type { ReactElement } from 'react';
import Screen from '../../components/common/Screen';

export default function StudentHomeScreen(_params: { month?: string }): ReactElement {
  return <Screen title="UNBUILT" />;
}
