import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import type { Branch } from '@school-hr/core/contract/branches';
import { clockTime, date, week } from '@school-hr/core/contract/fields';
import { personFields, type Person } from '@school-hr/core/contract/people';
import type { DatedPosting } from '@school-hr/core/contract/schedules';
import { MONDAY_TO_FRIDAY } from '@school-hr/core/rules/calendar';
import { describeWeek } from '@school-hr/core/rules/weekWords';
import { editPerson } from '../../services/people';
import { useProfile } from '../../store/profile';
import FormSheet from '../form/FormSheet';
import MomentField from '../form/MomentField';
import ToggleField from '../form/ToggleField';
import { useSavingForm } from '../form/useSavingForm';
import AppliesFromField from './AppliesFromField';
import { fieldsOf, POSTING_ASPECTS, type Aspect } from './aspects';
import BranchField from './BranchField';
import WeekField from './WeekField';

interface Props {
  person: Person;
  branch?: Branch;
  aspect: Aspect<DatedPosting>;
  onClose(): void;
}

const asTheBranch = z.unknown().transform(() => null);
const common = personFields.pick({ branchId: true, checkInRequired: true }).extend({ from: date });
const postingForm = z.discriminatedUnion('followsBranch', [
  common.extend({ followsBranch: z.literal(true), week: asTheBranch, workStart: asTheBranch }),
  common.extend({ followsBranch: z.literal(false), week, workStart: clockTime }),
]);

export default function PostingSheet({ person, branch, aspect, onClose }: Props): ReactElement {
  const isWeek = aspect === POSTING_ASPECTS.week;
  const isStart = aspect === POSTING_ASPECTS.start;
  const isTransfer = aspect === POSTING_ASPECTS.branch;
  const form = useSavingForm({
    schema: postingForm,
    defaults: {
      branchId: person.branchId,
      checkInRequired: person.checkInRequired,
      followsBranch: (isWeek ? person.week : person.workStart) === null,
      week: person.week ?? branch?.week ?? MONDAY_TO_FRIDAY,
      workStart: person.workStart ?? branch?.workStart ?? '09:00',
      from: useProfile().today,
    },
    save: values =>
      editPerson({ ...fieldsOf(values, aspect), id: person.id, from: values.from }).then(onClose),
  });
  const isOwn = !useWatch({ control: form.control, name: 'followsBranch' });
  return (
    <FormSheet title={isTransfer ? 'Transfer' : aspect.title} form={form} onClose={onClose}>
      {isTransfer && <BranchField form={form} name="branchId" />}
      {(isWeek || isStart) && (
        <ToggleField
          form={form}
          name="followsBranch"
          label="Same as the branch"
          hint={
            branch && `${branch.name}: ${isWeek ? describeWeek(branch.week) : branch.workStart}`
          }
        />
      )}
      {isWeek && isOwn && <WeekField form={form} name="week" label="Working days" />}
      {isStart && isOwn && (
        <MomentField form={form} name="workStart" mode="time" label="Work starts" />
      )}
      {aspect === POSTING_ASPECTS.checkIn && (
        <ToggleField
          form={form}
          name="checkInRequired"
          label="Must check in"
          hint="When this is off, they are absent only if an admin marks them so."
        />
      )}
      <AppliesFromField form={form} />
    </FormSheet>
  );
}
