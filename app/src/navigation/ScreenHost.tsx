import { useIsFocused, useRoute } from '@react-navigation/native';
import { Suspense, type ReactElement } from 'react';
import AccessDenied from '../components/common/AccessDenied';
import Screen from '../components/common/Screen';
import Spinner from '../components/common/Spinner';
import { OnScreenContext } from '../services/queries';
import { useProfile } from '../store/profile';
import CrashGuard from './CrashGuard';
import { mayOpen, type ScreenEntry } from './screen';
import { screens, type ScreenName } from './screens';

export default function ScreenHost(): ReactElement {
  const { name, params } = useRoute();
  const isFocused = useIsFocused();
  const entry = screens[name as ScreenName] as ScreenEntry<object>;
  if (!mayOpen(entry, useProfile())) {
    return (
      <Screen title="School HR">
        <AccessDenied reason="This screen is not open to your role." />
      </Screen>
    );
  }
  return (
    <OnScreenContext value={isFocused}>
      <CrashGuard>
        <Suspense fallback={<Spinner />}>
          <entry.Body {...params} />
        </Suspense>
      </CrashGuard>
    </OnScreenContext>
  );
}
