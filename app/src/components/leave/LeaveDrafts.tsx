import type { ReactElement } from 'react';
import { useStored } from '../../store';
import type { Draft } from '../../store/slices/drafts';
import DraftCard from '../common/DraftCard';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';
import { NEW_LEAVE_KEY } from './ApplySheet';
import type { LeaveValues } from './LeaveFormSheet';

interface Props {
  drafts: readonly Draft<LeaveValues>[];
  onOpen(key: string): void;
}

/** The user's requests that are on this device only. */
export default function LeaveDrafts({ drafts, onOpen }: Props): ReactElement {
  const isHalfTyped = useStored(state => NEW_LEAVE_KEY in state.drafts.typed);
  return (
    <>
      {isHalfTyped && (
        <ListRow
          title="Unfinished request"
          details={['Carry on where you left off']}
          leading={<IconDisc icon="create-outline" tone="amber" />}
          onPress={() => onOpen(NEW_LEAVE_KEY)}
        />
      )}
      {drafts.map(draft => (
        <DraftCard
          key={draft.key}
          draft={draft}
          text={draft.input.reason}
          onEdit={() => onOpen(draft.key)}
        />
      ))}
    </>
  );
}
