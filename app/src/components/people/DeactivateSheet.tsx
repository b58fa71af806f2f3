import type { ReactElement } from 'react';
import * as z from 'zod';
import { date } from '@school-hr/core/contract/fields';
import type { Person } from '@school-hr/core/contract/people';
import { editPerson } from '../../services/people';
import { useProfile } from '../../store/profile';
import Text from '../common/Text';
import FormSheet from '../form/FormSheet';
import MomentField from '../form/MomentField';
import { useSavingForm } from '../form/useSavingForm';

const schema = z.object({ exitDate: date });

export default function DeactivateSheet({
  person,
  onClose,
}: {
  person: Person;
  onClose(): void;
}): ReactElement {
  const form = useSavingForm({
    schema,
    defaults: { exitDate: useProfile().today },
    save: ({ exitDate }) => editPerson({ id: person.id, exitDate }).then(onClose),
  });
  return (
    <FormSheet
      title="Deactivate employee"
      form={form}
      action="Deactivate"
      tone="red"
      onClose={onClose}
    >
      <Text>{`${person.name} is paid up to and including the exit date. Their records stay.`}</Text>
      <MomentField
        form={form}
        name="exitDate"
        label="Exit date"
        min={person.joinDate}
        hint="Today or earlier ends their sign-in at once; a later date ends it after that day."
      />
    </FormSheet>
  );
}
