import { useState, type ReactElement } from 'react';
import type { PersonInFull } from '@school-hr/core/contract/people';
import { showBanner } from '../../platform/banner';
import { usePayslips } from '../../services/payslips';
import { invite, removePerson } from '../../services/people';
import { useProfile } from '../../store/profile';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import DeleteButton from '../common/DeleteButton';
import DeactivateSheet from './DeactivateSheet';
import PersonSheet from './PersonSheet';
import ReactivateSheet from './ReactivateSheet';

interface Props {
  person: PersonInFull;
  onDeleted(): void;
}

export default function PersonActions({ person, onDeleted }: Props): ReactElement {
  const [sheet, setSheet] = useState<'edit' | 'deactivate' | 'reactivate'>();
  const { id, name, email } = person;
  const isOwn = useProfile().employeeId === id;
  const mayEnd = person.mayDecide && person.mayManageAccount;
  const isNeverPaid = usePayslips({ employeeId: id, limit: 1 }).data?.length === 0;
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
        {email && person.status === 'active' && !isOwn && (
          <Button label="Invite" icon="mail-outline" look="tinted" onPress={sendInvitation} />
        )}
        {mayEnd && person.exitDate && (
          <Button label="Reactivate" look="plain" onPress={() => setSheet('reactivate')} />
        )}
        {mayEnd && !person.exitDate && !isOwn && (
          <Button label="Deactivate" look="plain" onPress={() => setSheet('deactivate')} />
        )}
        {mayEnd && isNeverPaid && (
          <DeleteButton
            thing={name}
            consequence="This is for someone entered by mistake. Their attendance and leave are deleted too, for good."
            onDelete={() => removePerson({ id }).then(onDeleted)}
          />
        )}
      </ButtonRow>
      {sheet === 'edit' && <PersonSheet person={person} onClose={closeSheet} />}
      {sheet === 'deactivate' && <DeactivateSheet person={person} onClose={closeSheet} />}
      {sheet === 'reactivate' && <ReactivateSheet person={person} onClose={closeSheet} />}
    </>
  );
}
