import type { ReactElement } from 'react';
import type { Criterion } from '@school-hr/core/contract/cycles';
import type { Evaluation } from '@school-hr/core/contract/evaluations';
import { formatScore } from '@school-hr/core/rules/evaluation';
import { editEvaluation } from '../../services/evaluations';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';
import LiveTotal from './LiveTotal';
import ScoreFields from './ScoreFields';
import { submission, valuesOf } from './scoreForm';

interface Props {
  evaluation: Evaluation;
  criteria: Criterion[];
  onClose(): void;
}

/** Changes a submitted form: an edit before release, an amendment after it. */
export default function ReviseSheet({ evaluation, criteria, onClose }: Props): ReactElement {
  const { id, released, employeeName, total } = evaluation;
  const form = useSavingForm({
    schema: submission,
    defaults: { ...valuesOf(criteria, evaluation), ...(released && { reason: '' }) },
    save: values => editEvaluation({ ...values, id }).then(onClose),
  });
  return (
    <FormSheet
      title={released ? 'Amend evaluation' : 'Edit evaluation'}
      form={form}
      summary={<LiveTotal form={form} criteria={criteria} note={`Was ${formatScore(total)}`} />}
      onClose={onClose}
    >
      {released && (
        <TextField
          form={form}
          name="reason"
          kind="prose"
          label="Reason"
          hint={`${employeeName} is notified, and sees this and what stood before.`}
        />
      )}
      <ScoreFields form={form} criteria={criteria} />
    </FormSheet>
  );
}
