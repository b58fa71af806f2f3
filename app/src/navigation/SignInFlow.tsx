import { useState, type ReactElement } from 'react';
import { OWN_SERVER, SETUP_KEY } from '../platform/device';
import CodeScreen, { type Challenge } from '../screens/signIn/CodeScreen';
import EmailScreen from '../screens/signIn/EmailScreen';
import ServerScreen from '../screens/signIn/ServerScreen';
import SetupScreen from '../screens/signIn/SetupScreen';
import { useSignInOptions } from '../services/account';
import { skipToken } from '../services/queries';
import { useStored } from '../store';

export default function SignInFlow(): ReactElement {
  const server = useStored(state => OWN_SERVER ?? state.preferences.serverUrl);
  const options = useSignInOptions(server ? {} : skipToken).data;
  const [challenge, setChallenge] = useState<Challenge>();

  if (!server) {
    return <ServerScreen />;
  }
  if (SETUP_KEY && options?.needsSetup) {
    return <SetupScreen setupKey={SETUP_KEY} />;
  }
  if (challenge) {
    return (
      <CodeScreen
        key={challenge.id}
        challenge={challenge}
        inTerminal={options?.codesInTerminal}
        onChange={setChallenge}
      />
    );
  }
  return <EmailScreen options={options} onSent={setChallenge} />;
}
