import { useState, type ReactElement } from 'react';
import type { Person } from '@school-hr/core/contract/people';
import { showBanner } from '../../platform/banner';
import { ask } from '../../platform/dialog';
import { editPerson, invite, removePerson } from '../../services/people';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import DeleteButton from '../common/DeleteButton';
import DeactivateSheet from './DeactivateSheet';
import PersonSheet from './PersonSheet';

export default function PersonActions({
  person,
  onDeleted,
}: {
  person: Person;
  onDeleted(): void;
}): ReactElement {
  const [sheet, setSheet] = useState<'edit' | 'deactivate'>();
  const { id, name, email } = person;
  const closeSheet = (): void => setSheet(undefined);

  async function sendInvitation(): Promise<void> {
    await invite({ employeeId: id });
    showBanner({ title: `Invitation sent to ${email}` });
  }
  async function reactivate(): Promise<void> {
    const message = 'The exit date is removed, so the days since then count as employed and paid.';
    if (await ask({ title: `Reactivate ${name}?`, message, action: 'Reactivate' })) {
      await editPerson({ id, exitDate: null });
    }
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
          <Button label="Reactivate" look="plain" onPress={reactivate} />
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
    </>
  );
}
