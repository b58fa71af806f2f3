import type { ReactElement } from 'react';
import Screen from '../../components/common/Screen';

export default function PayrollScreen(_params: { month?: string }): ReactElement {
  return <Screen title="UNBUILT" />;
}
