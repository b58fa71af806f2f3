import { lazy, Suspense, type ReactElement } from 'react';
import { useStored } from '../store';
import { ProfileContext } from '../store/profile';
import SignedInApp from './SignedInApp';

const SignInFlow = lazy(() => import('./SignInFlow'));

export default function RootNavigator(): ReactElement {
  const profile = useStored(state => state.account.profile);
  return profile ? (
    <ProfileContext value={profile}>
      <SignedInApp key={profile.id + profile.role} />
    </ProfileContext>
  ) : (
    <Suspense>
      <SignInFlow />
    </Suspense>
  );
}
