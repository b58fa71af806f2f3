import { useIsFocused, useRoute } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import AccessDenied from '../components/common/AccessDenied';
import Screen from '../components/common/Screen';
import Spinner from '../components/common/Spinner';
import ScreenLayer from '../platform/ScreenLayer';
import { OnScreenContext } from '../services/queries';
import { useProfile } from '../store/profile';
import CrashGuard from './CrashGuard';
import OnDemand from './OnDemand';
import { mayOpen, type ScreenEntry } from './screen';
import { screens, type ScreenName } from './screens';

const SPINNER = <Spinner />;

export default function ScreenHost(): ReactElement {
  const { name, params } = useRoute();
  const isFocused = useIsFocused();
  // A screen that comes back is shown as it was left, and only then drawn again to refresh.
  const isAwake = useDeferredValue(isFocused);
  const entry = screens[name as ScreenName] as ScreenEntry<object>;
  return (
    <ScreenLayer isInFront={isFocused}>
      <OnScreenContext value={isAwake}>
        {mayOpen(entry, useProfile()) ? (
          <CrashGuard>
            <OnDemand load={entry.load} props={params} meanwhile={SPINNER} />
          </CrashGuard>
        ) : (
          <Screen title="School HR">
            <AccessDenied reason="This screen is not open to your role." />
          </Screen>
        )}
      </OnScreenContext>
    </ScreenLayer>
  );
}
