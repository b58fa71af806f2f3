import type { ReactElement } from 'react';
import { acknowledgement, type EvaluationResult } from '@school-hr/core/contract/evaluationResults';
import { acknowledgeResult } from '../../services/evaluations';
import Text from '../common/Text';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';

interface Props {
  id: string;
  result: EvaluationResult;
  onClose(): void;
}

export default function AcknowledgeSheet({ id, result, onClose }: Props): ReactElement {
  const { acknowledgedOn, reply } = result;
  const form = useSavingForm({
    schema: acknowledgement,
    defaults: { reply },
    save: answer => acknowledgeResult({ ...answer, id }).then(onClose),
  });
  return (
    <FormSheet
      title={acknowledgedOn ? 'Reply' : 'Acknowledge result'}
      form={form}
      action={acknowledgedOn ? 'Send' : 'Confirm'}
      onClose={onClose}
    >
      {!acknowledgedOn && <Text>This says that you have read it, not that you agree with it.</Text>}
      <TextField
        form={form}
        name="reply"
        kind="prose"
        label={acknowledgedOn ? 'Your reply' : 'Your reply (optional)'}
        hint="You can reply once. It is kept with the result, and your admins are told."
      />
    </FormSheet>
  );
}
