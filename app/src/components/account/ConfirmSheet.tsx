import type { ReactElement } from 'react';
import { enteredCode } from '@school-hr/core/contract/accounts';
import { useSignInOptions } from '../../services/account';
import { confirmDevice } from '../../services/devices';
import { useProfile } from '../../store/profile';
import Text from '../common/Text';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';
import { codeWhereabouts } from './codeWhereabouts';

interface Props {
  challengeId: string;
  onConfirmed(): void;
  onClose(): void;
}

export default function ConfirmSheet({ challengeId, onConfirmed, onClose }: Props): ReactElement {
  const { email } = useProfile();
  const inTerminal = useSignInOptions({}).data?.codesInTerminal;
  const form = useSavingForm({
    schema: enteredCode,
    defaults: { challengeId, code: '' },
    save: values => confirmDevice(values).then(onConfirmed),
  });
  return (
    <FormSheet title="Confirm that it is you" form={form} action="Continue" onClose={onClose}>
      <Text tone="quiet">{codeWhereabouts(email, inTerminal)}</Text>
      <TextField
        form={form}
        name="code"
        label="Sign-in code"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
    </FormSheet>
  );
}
