import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { email } from '@school-hr/core/contract/fields';
import type { Applicant, Stage, Vacancy } from '@school-hr/core/contract/recruitment';
import { asFailure, type Failure } from '../../services/failure';
import { editApplicant, removeApplicant } from '../../services/recruitment';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import DeleteButton from '../common/DeleteButton';
import Fact from '../common/Fact';
import Pills from '../common/Pills';
import Sheet from '../common/Sheet';
import Text from '../common/Text';
import Field from '../form/Field';
import PersonSheet from '../people/PersonSheet';
import ApplicantSheet from './ApplicantSheet';
import { STAGE_OPTIONS } from './stages';

interface Props {
  vacancy: Vacancy;
  applicant: Applicant;
  onClose(): void;
}

export default function ApplicantDetail({
  vacancy,
  applicant: opened,
  onClose,
}: Props): ReactElement {
  // Kept here, since a new stage can take the applicant out of the list behind the sheet.
  const [applicant, setApplicant] = useState(opened);
  const [failure, setFailure] = useState<Failure>();
  const [form, setForm] = useState<'applicant' | 'employee'>();
  const { id, name, contact, resumeUrl, notes, stage } = applicant;

  function moveTo(next: Stage): void {
    setFailure(undefined);
    editApplicant({ id, stage: next }).then(setApplicant, error => setFailure(asFailure(error)));
  }

  if (form === 'applicant') {
    return <ApplicantSheet vacancyId={vacancy.id} applicant={applicant} onClose={onClose} />;
  }
  if (form === 'employee') {
    const { branchId, department, title: designation } = vacancy;
    const suggested = {
      name,
      email: email.safeParse(contact).data,
      branchId,
      department,
      designation,
    };
    return <PersonSheet suggested={suggested} onClose={onClose} />;
  }
  const footer = (
    <ButtonRow>
      <DeleteButton thing={name} onDelete={() => removeApplicant({ id }).then(onClose)} />
      <Button label="Edit" look="plain" onPress={() => setForm('applicant')} />
    </ButtonRow>
  );
  return (
    <Sheet title={name} footer={footer} onClose={onClose}>
      <Fact label="Contact" value={contact} />
      {notes ? <Text selectable>{notes}</Text> : null}
      {resumeUrl && (
        <Button
          label="Open résumé"
          icon="open-outline"
          look="tinted"
          onPress={() => Linking.openURL(resumeUrl)}
        />
      )}
      <Field label="Stage" error={failure?.message}>
        <Pills
          label="Stage"
          layout="wrap"
          options={STAGE_OPTIONS}
          value={stage}
          onChange={moveTo}
        />
      </Field>
      {stage === 'hired' && (
        <Button
          label="Add as an employee"
          icon="person-add-outline"
          tone="emerald"
          onPress={() => setForm('employee')}
        />
      )}
    </Sheet>
  );
}
