import { useState, type ReactElement } from 'react';
import { branchFields, type Branch } from '@school-hr/core/contract/branches';
import { addBranch, editBranch } from '../../services/branches';
import { newId } from '../../utils/newId';
import Columns from '../common/Columns';
import FormSheet from '../form/FormSheet';
import MomentField from '../form/MomentField';
import NumberField from '../form/NumberField';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';
import CampusCentreField from './CampusCentreField';

export default function BranchSheet({
  branch,
  onClose,
}: {
  branch?: Branch;
  onClose(): void;
}): ReactElement {
  const [id] = useState(branch?.id ?? newId());
  const form = useSavingForm({
    schema: branchFields,
    defaults: branch ?? { name: '', radiusM: 200, workStart: '09:00', graceMin: 10 },
    save: fields => (branch ? editBranch : addBranch)({ ...fields, id }).then(onClose),
  });
  return (
    <FormSheet title={branch ? 'Edit branch' : 'Add branch'} form={form} onClose={onClose}>
      <TextField form={form} name="name" kind="name" label="Name" />
      <CampusCentreField form={form} initial={branch} />
      <NumberField
        form={form}
        name="radiusM"
        label="Radius in metres"
        hint="A check-in from further away is Outside campus."
      />
      <Columns>
        <MomentField form={form} name="workStart" mode="time" label="Work starts" />
        <NumberField form={form} name="graceMin" label="Grace minutes" />
      </Columns>
    </FormSheet>
  );
}
