import type { ReactElement } from 'react';
import { ask } from '../../platform/dialog';
import { discardDraft } from '../../services/drafts';
import type { Draft } from '../../store/slices/drafts';
import Badge, { type BadgeLook } from './Badge';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Callout from './Callout';
import Card from './Card';
import Text from './Text';

const STATES: Record<Draft['state'], BadgeLook> = {
  not_sent: { label: 'Not sent', tone: 'amber', icon: 'cloud-offline-outline' },
  sent: { label: 'Sent', tone: 'emerald', icon: 'checkmark' },
  refused: { label: 'Refused', tone: 'red', icon: 'close' },
};

const DISCARD = {
  title: 'Discard this draft?',
  message: 'It is removed from this device and will not be sent.',
  action: 'Discard',
  destructive: true,
};

interface Props {
  draft: Draft;
  /** What the user wrote, or a summary of it. */
  text?: string;
  /** Offered once the draft has been refused. */
  onEdit(): void;
}

export default function DraftCard({ draft, text, onEdit }: Props): ReactElement {
  const { key, title, state, refusal } = draft;
  async function discard(): Promise<void> {
    if (state === 'sent' || (await ask(DISCARD))) {
      discardDraft(key);
    }
  }
  return (
    <Card title={title} aside={<Badge {...STATES[state]} />}>
      {text ? <Text>{text}</Text> : null}
      {state === 'not_sent' && (
        <Text kind="caption" tone="quiet">
          Kept on this device until there is a connection.
        </Text>
      )}
      {refusal && (
        <Callout
          tone="red"
          title={refusal.status === 403 ? 'Access denied' : undefined}
          text={refusal.message}
        />
      )}
      <ButtonRow>
        <Button
          label={state === 'sent' ? 'Dismiss' : 'Discard'}
          look="plain"
          size="small"
          onPress={discard}
        />
        {refusal && <Button label="Edit" look="tinted" size="small" onPress={onEdit} />}
      </ButtonRow>
    </Card>
  );
}
