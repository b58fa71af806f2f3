import type { ReactElement } from 'react';
import * as z from 'zod';
import { date } from '@school-hr/core/contract/fields';
import type { Person } from '@school-hr/core/contract/people';
import { editPerson } from '../../services/people';
import { useProfile } from '../../store/profile';
import Text from '../common/Text';
import ChoiceField from '../form/ChoiceField';
import FormSheet from '../form/FormSheet';
import MomentField from '../form/MomentField';
import { useSavingForm } from '../form/useSavingForm';

const schema = z.object({ hadLeft: z.boolean(), from: date });

const CASES = [
  { value: true, label: 'Coming back' },
  { value: false, label: 'Never left' },
];

export default function ReactivateSheet({
  person: { id, name, status },
  onClose,
}: {
  person: Person;
  onClose(): void;
}): ReactElement {
  const isInactive = status === 'inactive';
  const form = useSavingForm({
    schema,
    defaults: { hadLeft: isInactive, from: useProfile().today },
    save: ({ hadLeft, from }) =>
      editPerson(hadLeft ? { id, status: 'active', from } : { id, exitDate: null }).then(onClose),
  });
  return (
    <FormSheet title="Reactivate employee" form={form} action="Reactivate" onClose={onClose}>
      {isInactive && <ChoiceField form={form} name="hadLeft" label={name} options={CASES} />}
      {form.watch('hadLeft') ? (
        <MomentField
          form={form}
          name="from"
          label="First day back"
          hint="The days since their exit date are neither paid nor marked absent."
        />
      ) : (
        <Text>The exit date is removed, so every day after it counts as employed.</Text>
      )}
    </FormSheet>
  );
}
