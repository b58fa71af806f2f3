import { useState, type ReactElement } from 'react';
import { ROLE_NAMES } from '@school-hr/core/contract/actions';
import { STAFF_ROLES, type Person, type PersonInFull } from '@school-hr/core/contract/people';
import { useProfile, useReach } from '../../store/profile';
import { newId } from '../../utils/newId';
import AppliesFromField from '../calendar/AppliesFromField';
import BranchField from '../calendar/BranchField';
import Callout from '../common/Callout';
import Columns from '../common/Columns';
import ChoiceField from '../form/ChoiceField';
import FormSheet from '../form/FormSheet';
import MomentField from '../form/MomentField';
import TextField from '../form/TextField';
import ToggleField from '../form/ToggleField';
import { useSavingForm } from '../form/useSavingForm';
import { personDefaults, personForm, savePerson } from './personForm';
import SalaryFields from './SalaryFields';

const ROLES = STAFF_ROLES.map(value => ({ value, label: ROLE_NAMES[value] }));
const STATUSES = [
  { value: 'active', label: 'Active' },
  { value: 'inactive', label: 'Inactive' },
];

interface Props {
  person?: PersonInFull;
  /** Fills in the form for a new employee. */
  suggested?: Partial<Person>;
  onClose(): void;
}

export default function PersonSheet({
  person: current,
  suggested = {},
  onClose,
}: Props): ReactElement {
  const { today } = useProfile();
  const grantsRoles = useReach('admins.manage');
  const [{ person, id }] = useState({ person: current, id: current?.id ?? newId() });
  const form = useSavingForm({
    schema: personForm,
    defaults: personDefaults(person ?? suggested, today),
    save: values => savePerson(id, person, values).then(onClose),
  });
  const changed = person ? form.formState.dirtyFields : {};
  const { mayDecide = true, mayManageAccount = true } = person ?? {};
  const mayChangeAll = mayDecide && mayManageAccount;
  const usesApp = !form.watch('withoutApp');
  const isReturning = person?.status === 'inactive' && form.watch('status') === 'active';

  return (
    <FormSheet title={person ? 'Edit employee' : 'Add employee'} form={form} onClose={onClose}>
      {!mayChangeAll && (
        <Callout text="This shows only what you may change. Ask an Admin for the rest." />
      )}
      <TextField form={form} name="name" kind="name" label="Name" />
      {mayChangeAll && (
        <ToggleField
          form={form}
          name="withoutApp"
          label="Does not use the app"
          hint="No sign-in, and absent only when an admin says so."
        />
      )}
      {usesApp && mayManageAccount && (
        <TextField form={form} name="email" kind="email" label="E-mail" />
      )}
      {usesApp && mayDecide && (
        <ToggleField
          form={form}
          name="checkInRequired"
          label="Must check in"
          hint="A working day without a check-in is an absence."
        />
      )}
      <Columns>
        <TextField form={form} name="code" kind="code" label="Employee code" />
        {mayDecide && <MomentField form={form} name="joinDate" label="Join date" />}
      </Columns>
      <Columns>
        <TextField form={form} name="department" kind="name" label="Department" />
        <TextField form={form} name="designation" kind="name" label="Designation" />
      </Columns>
      {grantsRoles && <ChoiceField form={form} name="role" label="Role" options={ROLES} />}
      {mayChangeAll && <BranchField form={form} name="branchId" />}
      {(changed.branchId || changed.checkInRequired) && !isReturning && (
        <AppliesFromField form={form} />
      )}
      {mayDecide && <SalaryFields form={form} isChanged={changed.grossMonthly} />}
      {mayChangeAll && <ChoiceField form={form} name="status" label="Status" options={STATUSES} />}
      {mayChangeAll && form.watch('status') === 'inactive' && (
        <MomentField
          form={form}
          name="exitDate"
          label="Exit date"
          hint="Their last paid day. Today, if left empty."
        />
      )}
      {isReturning && <MomentField form={form} name="from" label="First day back" />}
    </FormSheet>
  );
}
