import type { ReactElement } from 'react';
import Screen from '../../components/common/Screen';

export default function ImportScreen(_params: { kind?: string }): ReactElement {
  return <Screen title="UNBUILT" />;
}
