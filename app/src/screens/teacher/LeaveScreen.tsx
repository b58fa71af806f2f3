import type { ReactElement } from 'react';
import Screen from '../../components/common/Screen';

export default function LeaveScreen(_params: { employeeId?: string }): ReactElement {
  return <Screen title="UNBUILT" />;
}
