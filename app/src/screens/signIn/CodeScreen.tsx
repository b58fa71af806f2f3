import { useEffect, useState, type ReactElement } from 'react';
import { codeWhereabouts } from '../../components/account/codeWhereabouts';
import Button from '../../components/common/Button';
import SaveFailure from '../../components/form/SaveFailure';
import { requestCode, signInWithCode } from '../../services/account';
import { asFailure, type Failure } from '../../services/failure';
import CodeBoxes, { CODE_LENGTH } from './CodeBoxes';
import PasskeyButton from './PasskeyButton';
import SignInFrame from './SignInFrame';

const SECONDS_BEFORE_ANOTHER = 30;

export interface Challenge {
  id: string;
  email: string;
}

interface Props {
  challenge: Challenge;
  inTerminal?: boolean;
  onChange(challenge: Challenge | undefined): void;
}

export default function CodeScreen({
  challenge: { id, email },
  inTerminal,
  onChange,
}: Props): ReactElement {
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<Failure>();
  const [wait, setWait] = useState(SECONDS_BEFORE_ANOTHER);
  const isChecking = code.length === CODE_LENGTH;
  useEffect(() => {
    const timer = setInterval(() => setWait(seconds => Math.max(0, seconds - 1)), 1000);
    return () => clearInterval(timer);
  }, []);

  function type(typed: string): void {
    if (isChecking) {
      return;
    }
    setCode(typed);
    if (typed.length === CODE_LENGTH) {
      signInWithCode(id, typed).catch((error: unknown) => {
        setFailure(asFailure(error));
        setCode('');
      });
    }
  }

  const startOver = (
    <Button label="Use another e-mail" look="link" onPress={() => onChange(undefined)} />
  );
  if (failure?.code === 'not_registered') {
    return (
      <SignInFrame
        icon="person-remove"
        title={failure.message}
        hint={`Ask your school’s office to add ${email}, then sign in again.`}
      >
        {startOver}
      </SignInFrame>
    );
  }
  return (
    <SignInFrame
      icon="shield-checkmark"
      title="Enter your code"
      hint={codeWhereabouts(email, inTerminal)}
    >
      <CodeBoxes code={code} onChange={type} />
      <SaveFailure failure={failure} />
      <Button
        label={wait > 0 ? `Send a new code in ${wait} s` : 'Send a new code'}
        look="plain"
        busy={isChecking}
        disabled={wait > 0}
        onPress={async () => onChange({ email, id: await requestCode(email) })}
      />
      <PasskeyButton email={async () => email} />
      {startOver}
    </SignInFrame>
  );
}
