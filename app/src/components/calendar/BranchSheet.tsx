import { useState, type ReactElement } from 'react';
import type { Branch } from '@school-hr/core/contract/branches';
import type { DatedTerms } from '@school-hr/core/contract/schedules';
import { MONDAY_TO_FRIDAY } from '@school-hr/core/rules/calendar';
import { addBranch, editBranch } from '../../services/branches';
import { useProfile } from '../../store/profile';
import { newId } from '../../utils/newId';
import Columns from '../common/Columns';
import FormSheet from '../form/FormSheet';
import MomentField from '../form/MomentField';
import NumberField from '../form/NumberField';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';
import AppliesFromField from './AppliesFromField';
import { BRANCH_ASPECTS, fieldsOf, type Aspect } from './aspects';
import { branchForm } from './branchForm';
import CampusCentreField from './CampusCentreField';
import WeekdayOffsField from './WeekdayOffsField';
import WeekField from './WeekField';

interface Props {
  /** Without it, the sheet adds a branch. */
  editing?: { branch: Branch; aspect: Aspect<DatedTerms> };
  onClose(): void;
}

const NEW_BRANCH = {
  name: '',
  radiusM: 200,
  workStart: '09:00',
  workEnd: null,
  graceMin: 10,
  week: MONDAY_TO_FRIDAY,
  weekdayOffs: [],
};

export default function BranchSheet({ editing, onClose }: Props): ReactElement {
  const { branch, aspect } = editing ?? {};
  const [id] = useState(branch?.id ?? newId());
  const shows = (part: Aspect<DatedTerms>): boolean => !aspect || aspect === part;
  const form = useSavingForm({
    schema: branchForm,
    defaults: { ...(branch ?? NEW_BRANCH), from: useProfile().today },
    async save({ from, ...fields }) {
      const name = shows(BRANCH_ASPECTS.campus) ? fields.name : undefined;
      await (aspect
        ? editBranch({ ...fieldsOf(fields, aspect), id, name, from })
        : addBranch({ ...fields, id }));
      onClose();
    },
  });
  return (
    <FormSheet title={aspect?.title ?? 'Add branch'} form={form} onClose={onClose}>
      {shows(BRANCH_ASPECTS.campus) && (
        <>
          <TextField form={form} name="name" kind="name" label="Name" />
          <CampusCentreField form={form} initial={branch} />
          <NumberField
            form={form}
            name="radiusM"
            label="Radius in metres"
            hint="A check-in from further away is Outside campus."
          />
        </>
      )}
      {shows(BRANCH_ASPECTS.hours) && (
        <>
          <Columns>
            <MomentField form={form} name="workStart" mode="time" label="Work starts" />
            <NumberField form={form} name="graceMin" label="Grace minutes" />
          </Columns>
          <MomentField
            form={form}
            name="workEnd"
            mode="time"
            label="Work ends"
            hint="Optional. Without it the day lasts eight hours."
            clearable
          />
        </>
      )}
      {shows(BRANCH_ASPECTS.week) && (
        <>
          <WeekField form={form} name="week" label="Working days" />
          <WeekdayOffsField form={form} />
        </>
      )}
      {aspect && <AppliesFromField form={form} />}
    </FormSheet>
  );
}
