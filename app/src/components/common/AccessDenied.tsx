import type { ReactElement } from 'react';
import { goBack } from '../../navigation/go';
import Button from './Button';
import Placeholder from './Placeholder';

export default function AccessDenied({ reason }: { reason: string }): ReactElement {
  const back = <Button label="Go back" look="plain" onPress={goBack} />;
  return (
    <Placeholder
      icon="lock-closed-outline"
      tone="red"
      title="Access denied"
      hint={reason}
      action={back}
    />
  );
}
