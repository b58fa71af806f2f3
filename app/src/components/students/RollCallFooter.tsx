import { useState, type ReactElement } from 'react';
import type { RollCall } from '@school-hr/core/contract/classes';
import { formatDayMonth } from '@school-hr/core/rules/format';
import { showBanner } from '../../platform/banner';
import { asFailure, type Failure } from '../../services/failure';
import type { Marking } from '../../services/rollCalls';
import Button from '../common/Button';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import SaveFailure from '../form/SaveFailure';

interface Props {
  marking: Marking;
  saved: RollCall['saved'];
}

export default function RollCallFooter({ marking, saved }: Props): ReactElement {
  const [failure, setFailure] = useState<Failure>();
  const { students, state } = marking;
  const present = students.filter(student => student.present).length;
  const standings: Record<Marking['state'], string> = {
    unmarked: 'Tap those who are absent',
    edited: 'Not saved yet',
    queued: 'Waiting for a connection',
    conflict: 'Not saved yet',
    saved: saved
      ? `Saved by ${saved.byName}, ${formatDayMonth(saved.date)} at ${saved.time}`
      : 'Saved',
  };

  async function save(): Promise<void> {
    setFailure(undefined);
    await marking.save().then(
      isSent => isSent && showBanner({ title: 'Attendance saved' }),
      error => setFailure(asFailure(error)),
    );
  }

  return (
    <>
      {state !== 'saved' && <SaveFailure failure={failure} />}
      <Row>
        <Stack gap="none" grow>
          <Text
            kind="row"
            aria-live="polite"
          >{`${present} present, ${students.length - present} absent`}</Text>
          <Text kind="caption" tone="quiet">
            {standings[state]}
          </Text>
        </Stack>
        <Button
          label={state === 'conflict' ? 'Replace with mine' : 'Save attendance'}
          disabled={state === 'saved' || state === 'queued'}
          onPress={save}
        />
      </Row>
    </>
  );
}
