import type { ReactElement } from 'react';
import Screen from '../../components/common/Screen';

export default function MyAttendanceScreen(_params: {
  employeeId?: string;
  month?: string;
  date?: string;
  refId?: string;
}): ReactElement {
  return <Screen title="UNBUILT" />;
}
