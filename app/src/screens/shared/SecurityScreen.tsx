import type { ReactElement } from 'react';
import DeviceList from '../../components/account/DeviceList';
import PasskeyList from '../../components/account/PasskeyList';
import Screen from '../../components/common/Screen';

export default function SecurityScreen(): ReactElement {
  return (
    <Screen title="Passkeys and devices">
      <PasskeyList />
      <DeviceList />
    </Screen>
  );
}
