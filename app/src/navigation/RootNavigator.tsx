import type { ReactElement } from 'react';
import { useStored } from '../store';
import { ProfileContext } from '../store/profile';
import OnDemand from './OnDemand';
import type { Importer } from './screen';
import SignedInApp from './SignedInApp';

const signInFlow: Importer<object> = () => import('./SignInFlow');

export default function RootNavigator(): ReactElement {
  const profile = useStored(state => state.account.profile);
  return profile ? (
    <ProfileContext value={profile}>
      <SignedInApp key={profile.id + profile.role} />
    </ProfileContext>
  ) : (
    <OnDemand load={signInFlow} />
  );
}
