import type { ReactElement } from 'react';
import { correctionRoutes } from '@school-hr/core/contract/corrections';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { formatDay } from '@school-hr/core/rules/format';
import { requestCorrection } from '../../services/attendance';
import { newId } from '../../utils/newId';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';

export default function CorrectionSheet({
  date,
  onClose,
}: {
  date: IsoDate;
  onClose(): void;
}): ReactElement {
  const form = useSavingForm({
    schema: correctionRoutes.request.input,
    defaults: { id: newId(), date, reason: '' },
    save: request => requestCorrection(request).then(onClose),
  });
  return (
    <FormSheet title="Request a correction" form={form} action="Send" onClose={onClose}>
      <TextField
        form={form}
        name="reason"
        kind="prose"
        label="Reason"
        hint={`Tell your approver what happened on ${formatDay(date)}.`}
      />
    </FormSheet>
  );
}
