import { useState, type ReactElement } from 'react';
import { vacancyFields, type Vacancy } from '@school-hr/core/contract/recruitment';
import { goBack } from '../../navigation/go';
import { addVacancy, editVacancy, removeVacancy } from '../../services/recruitment';
import { newId } from '../../utils/newId';
import BranchField from '../calendar/BranchField';
import Columns from '../common/Columns';
import DeleteButton from '../common/DeleteButton';
import ChoiceField from '../form/ChoiceField';
import FormSheet from '../form/FormSheet';
import MomentField from '../form/MomentField';
import NumberField from '../form/NumberField';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';
import { applicantCount, VACANCY_STATES } from './stages';

interface Props {
  vacancy?: Vacancy;
  onClose(): void;
}

export default function VacancySheet({ vacancy, onClose }: Props): ReactElement {
  const [id] = useState(vacancy?.id ?? newId);
  const form = useSavingForm({
    schema: vacancyFields,
    defaults: vacancy ?? { title: '', department: '', branchId: '', openings: 1, closes: '' },
    save: values => (vacancy ? editVacancy : addVacancy)({ ...values, id }).then(onClose),
  });
  return (
    <FormSheet title={vacancy ? 'Edit vacancy' : 'Add vacancy'} form={form} onClose={onClose}>
      <TextField form={form} name="title" label="Title" />
      <TextField form={form} name="department" kind="name" label="Department" />
      <BranchField form={form} name="branchId" />
      <Columns>
        <NumberField form={form} name="openings" label="Openings" />
        <MomentField form={form} name="closes" label="Closing date" />
      </Columns>
      {vacancy && <ChoiceField form={form} name="state" label="State" options={VACANCY_STATES} />}
      {vacancy && applicantCount(vacancy) === 0 && (
        <DeleteButton thing="this vacancy" onDelete={() => removeVacancy({ id }).then(goBack)} />
      )}
    </FormSheet>
  );
}
