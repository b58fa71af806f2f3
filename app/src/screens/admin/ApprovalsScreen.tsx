import type { ReactElement } from 'react';
import Screen from '../../components/common/Screen';

export default function ApprovalsScreen(_params: {
  kind?: string;
  id?: string;
  branchId?: string;
}): ReactElement {
  return <Screen title="UNBUILT" />;
}
