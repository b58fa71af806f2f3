import type { ReactElement } from 'react';
import { evaluationRoutes, type Evaluation } from '@school-hr/core/contract/evaluations';
import { returnEvaluation } from '../../services/evaluations';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';

export default function ReturnSheet({
  evaluation,
  onClose,
}: {
  evaluation: Evaluation;
  onClose(): void;
}): ReactElement {
  const form = useSavingForm({
    schema: evaluationRoutes.return.input,
    defaults: { id: evaluation.id, reason: '' },
    save: input => returnEvaluation(input).then(onClose),
  });
  return (
    <FormSheet
      title={`Return to ${evaluation.evaluatorName}`}
      form={form}
      action="Return"
      onClose={onClose}
    >
      <TextField
        form={form}
        name="reason"
        kind="prose"
        label="What should change?"
        hint="The form counts for nothing until it is submitted again."
      />
    </FormSheet>
  );
}
