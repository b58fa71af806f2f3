import { useState, type ReactElement } from 'react';
import { SIGN_IN_NOT_RECENT, type Passkey } from '@school-hr/core/contract/passkeys';
import { formatDate } from '@school-hr/core/rules/format';
import { authenticator } from '../../platform/authenticator';
import { showBanner } from '../../platform/banner';
import { ask } from '../../platform/dialog';
import { requestCode } from '../../services/account';
import { asFailure } from '../../services/failure';
import { addPasskey, removePasskey, usePasskeys } from '../../services/passkeys';
import { useProfile } from '../../store/profile';
import Button from '../common/Button';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';
import Loaded from '../common/Loaded';
import Section from '../common/Section';
import Text from '../common/Text';
import { usePress } from '../common/usePress';
import ConfirmSheet from './ConfirmSheet';

async function confirmRemoval({ id }: Passkey): Promise<void> {
  const message = 'It will no longer sign you in. You can still use a mailed code.';
  if (await ask({ title: 'Remove this passkey?', message, action: 'Remove', destructive: true })) {
    await removePasskey({ id });
  }
}

function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
  const { name, addedOn, lastUsedOn } = passkey;
  return (
    <ListRow
      title={name}
      details={[
        `Added ${formatDate(addedOn)}`,
        lastUsedOn ? `Used ${formatDate(lastUsedOn)}` : 'Not used yet',
      ]}
      leading={<IconDisc icon="key-outline" tone="emerald" />}
      trailing={
        <IconButton
          icon="trash-outline"
          label={`Remove the passkey of ${name}`}
          onPress={() => confirmRemoval(passkey)}
        />
      }
    />
  );
}

export default function PasskeyList(): ReactElement {
  const { email } = useProfile();
  const [challengeId, setChallengeId] = useState<string>();
  const adding = usePress(async () => {
    setChallengeId(undefined);
    try {
      if (await addPasskey()) {
        showBanner({ title: 'Passkey added' });
      }
    } catch (error) {
      if (asFailure(error).code !== SIGN_IN_NOT_RECENT) {
        throw error;
      }
      setChallengeId(await requestCode(email));
    }
  });

  return (
    <Section title="Passkeys">
      <Card title="Sign in without a code" tone="blue">
        <Text>A passkey signs you in with your fingerprint, face or screen lock.</Text>
        {authenticator.isAvailable() ? (
          <Button
            label="Add a passkey"
            icon="finger-print"
            busy={adding.isBusy}
            onPress={adding.press}
          />
        ) : (
          <Text tone="quiet">This device cannot make one. Try a newer phone or browser.</Text>
        )}
      </Card>
      <Loaded query={usePasskeys({})}>
        {passkeys => passkeys.map(passkey => <PasskeyRow key={passkey.id} passkey={passkey} />)}
      </Loaded>
      {challengeId ? (
        <ConfirmSheet
          challengeId={challengeId}
          onConfirmed={adding.press}
          onClose={() => setChallengeId(undefined)}
        />
      ) : null}
    </Section>
  );
}
