import { useState, type ReactElement } from 'react';
import { applicantFields, type Applicant } from '@school-hr/core/contract/recruitment';
import { addApplicant, editApplicant } from '../../services/recruitment';
import { newId } from '../../utils/newId';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';

const schema = applicantFields.omit({ stage: true });

interface Props {
  vacancyId: string;
  applicant?: Applicant;
  onClose(): void;
}

export default function ApplicantSheet({ vacancyId, applicant, onClose }: Props): ReactElement {
  const [id] = useState(applicant?.id ?? newId);
  const form = useSavingForm({
    schema,
    defaults: applicant ?? { name: '', contact: '', resumeUrl: '', notes: '' },
    save: values =>
      (applicant
        ? editApplicant({ ...values, id })
        : addApplicant({ ...values, id, vacancyId })
      ).then(onClose),
  });
  return (
    <FormSheet title={applicant ? 'Edit applicant' : 'Add applicant'} form={form} onClose={onClose}>
      <TextField form={form} name="name" kind="name" label="Name" />
      <TextField form={form} name="contact" kind="code" label="E-mail or phone" />
      <TextField form={form} name="resumeUrl" kind="url" label="Résumé link" />
      <TextField form={form} name="notes" kind="prose" label="Notes" />
    </FormSheet>
  );
}
