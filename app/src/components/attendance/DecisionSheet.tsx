import { useState, type ReactElement } from 'react';
import { correctionRoutes, type Overruling } from '@school-hr/core/contract/corrections';
import { approveCorrection, rejectCorrection } from '../../services/attendance';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Sheet from '../common/Sheet';
import SaveFailure from '../form/SaveFailure';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';
import CorrectionEvidence from './CorrectionEvidence';

export default function DecisionSheet({
  id,
  title,
  onClose,
}: {
  id: string;
  title: string;
  onClose(): void;
}): ReactElement {
  const [overruling, setOverruling] = useState<Overruling>();
  const form = useSavingForm({
    schema: correctionRoutes.reject.input,
    defaults: { id, comment: '' },
    save: rejection => rejectCorrection(rejection).then(onClose),
  });
  const approve = (): Promise<void> =>
    approveCorrection({ ...form.getValues(), status: overruling }).then(onClose);
  const footer = (
    <>
      <SaveFailure failure={form.failure} />
      <ButtonRow>
        <Button
          label="Reject"
          tone="red"
          look="tinted"
          busy={form.isSaving}
          onPress={form.submit}
        />
        <Button label="Approve" tone="emerald" onPress={approve} />
      </ButtonRow>
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <CorrectionEvidence id={id} overruling={overruling} onOverrule={setOverruling} />
      <TextField form={form} name="comment" kind="prose" label="Comment" hint="Needed to reject." />
    </Sheet>
  );
}
