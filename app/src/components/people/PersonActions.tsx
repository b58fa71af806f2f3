import { useState, type ReactElement } from 'react';
import type { Person } from '@school-hr/core/contract/people';
import { showBanner } from '../../platform/banner';
import { invite, removePerson } from '../../services/people';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import DeleteButton from '../common/DeleteButton';
import DeactivateSheet from './DeactivateSheet';
import PersonSheet from './PersonSheet';
import ReactivateSheet from './ReactivateSheet';

export default function PersonActions({
  person,
  onDeleted,
}: {
  person: Person;
  onDeleted(): void;
}): ReactElement {
  const [sheet, setSheet] = useState<'edit' | 'deactivate' | 'reactivate'>();
  const { id, name, email } = person;
  const closeSheet = (): void => setSheet(undefined);

  async function sendInvitation(): Promise<void> {
    await invite({ employeeId: id });
    showBanner({ title: `Invitation sent to ${email}` });
  }

  return (
    <>
      <ButtonRow>
        {/* The device's own copy has no salary, so it cannot fill the form. */}
        <Button
          label="Edit"
          icon="create-outline"
          disabled={!person.grossMonthly}
          onPress={() => setSheet('edit')}
        />
        {email && person.status === 'active' && (
          <Button label="Invite" icon="mail-outline" look="tinted" onPress={sendInvitation} />
        )}
        {person.exitDate ? (
          <Button label="Reactivate" look="plain" onPress={() => setSheet('reactivate')} />
        ) : (
          <Button label="Deactivate" look="plain" onPress={() => setSheet('deactivate')} />
        )}
        <DeleteButton
          thing={name}
          consequence="This is for someone entered by mistake. Their attendance and leave are deleted too, for good."
          onDelete={() => removePerson({ id }).then(onDeleted)}
        />
      </ButtonRow>
      {sheet === 'edit' && <PersonSheet person={person} onClose={closeSheet} />}
      {sheet === 'deactivate' && <DeactivateSheet person={person} onClose={closeSheet} />}
      {sheet === 'reactivate' && <ReactivateSheet person={person} onClose={closeSheet} />}
    </>
  );
}
