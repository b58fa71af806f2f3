import { useState, type ReactElement } from 'react';
import Button from '../../components/common/Button';
import Callout from '../../components/common/Callout';
import { authenticator } from '../../platform/authenticator';
import { asFailure } from '../../services/failure';
import { signInWithPasskey } from '../../services/passkeys';

const NONE_USED = 'No passkey was used. Sign in with a code, then add one from the account menu.';

interface Props {
  /** Null while there is no valid address to sign in as. */
  email(): Promise<string | null>;
}

/** Offered to everyone, since only the device knows whether it has a passkey. */
export default function PasskeyButton({ email }: Props): ReactElement | null {
  const [problem, setProblem] = useState<string>();

  async function signIn(): Promise<void> {
    setProblem(undefined);
    try {
      const address = await email();
      if (address && !(await signInWithPasskey(address))) {
        setProblem(NONE_USED);
      }
    } catch (error) {
      setProblem(asFailure(error).message);
    }
  }

  return authenticator.isAvailable() ? (
    <>
      <Button label="Use a passkey" icon="finger-print" look="plain" onPress={signIn} />
      {problem ? <Callout tone="amber" text={problem} /> : null}
    </>
  ) : null;
}
