import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { IS_PHONE_APP } from '../../platform/device';
import { refreshScreens, screensRefreshed } from '../../services/commands';
import { usePalette } from '../../theme';

export function usePullToRefresh(): ReactElement<RefreshControlProps> | undefined {
  const [isPulled, setPulled] = useState(false);
  const { quiet } = usePalette();
  async function refresh(): Promise<void> {
    setPulled(true);
    refreshScreens();
    await screensRefreshed();
    setPulled(false);
  }
  return IS_PHONE_APP ? (
    <RefreshControl refreshing={isPulled} tintColor={quiet} onRefresh={refresh} />
  ) : undefined;
}
