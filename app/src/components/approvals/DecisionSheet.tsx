import { useState, type ReactElement } from 'react';
import * as z from 'zod';
import type { Overruling } from '@school-hr/core/contract/corrections';
import { prose, reason } from '@school-hr/core/contract/fields';
import { showBanner } from '../../platform/banner';
import { ask } from '../../platform/dialog';
import { useCorrection } from '../../services/attendance';
import { decide, type RequestKey } from '../../services/decisions';
import { useLeaveRequest } from '../../services/leave';
import { skipToken } from '../../services/queries';
import CorrectionEvidence from '../attendance/CorrectionEvidence';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Callout from '../common/Callout';
import Sheet from '../common/Sheet';
import SaveFailure from '../form/SaveFailure';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';
import LeaveEvidence from '../leave/LeaveEvidence';
import { whyNotDecidable } from './wording';

const decisionForm = z.discriminatedUnion('verdict', [
  z.object({ verdict: z.literal('approve'), comment: prose(1000) }),
  z.object({ verdict: z.literal('reject'), comment: reason }),
]);

const VERDICTS = {
  reject: { label: 'Reject', done: 'rejected', icon: 'close', tone: 'red', look: 'tinted' },
  approve: {
    label: 'Approve',
    done: 'approved',
    icon: 'checkmark',
    tone: 'emerald',
    look: 'solid',
  },
} as const;

const NOUNS = { leave: 'Leave request', correction: 'Correction' };

const DISCARD = {
  title: 'Discard your comment?',
  message: 'The request stays in the list.',
  action: 'Discard',
  destructive: true,
};

export default function DecisionSheet({
  kind,
  id,
  onClose,
}: RequestKey & { onClose(): void }): ReactElement {
  const leave = useLeaveRequest(kind === 'leave' ? { id } : skipToken);
  const correction = useCorrection(kind === 'correction' ? { id } : skipToken);
  const request = leave.data ?? correction.data;
  const [status, setStatus] = useState<Overruling>();
  const form = useSavingForm({
    schema: decisionForm,
    defaults: { verdict: 'approve', comment: '' },
    async save(decision) {
      await decide({ kind, id }, { ...decision, status });
      const { done, icon, tone } = VERDICTS[decision.verdict];
      showBanner({ title: `${NOUNS[kind]} ${done}`, icon, tone });
      onClose();
    },
  });

  async function close(): Promise<void> {
    if (!request?.mayDecide || !form.getValues('comment') || (await ask(DISCARD))) {
      onClose();
    }
  }
  function verdictButton(verdict: keyof typeof VERDICTS): ReactElement {
    const isChosen = form.getValues('verdict') === verdict;
    return (
      <Button
        {...VERDICTS[verdict]}
        disabled={form.isSaving && !isChosen}
        onPress={() => {
          form.setValue('verdict', verdict);
          return form.submit();
        }}
      />
    );
  }

  const footer = request?.mayDecide ? (
    <>
      <TextField form={form} name="comment" label="Comment" placeholder="Needed to reject" />
      {!form.formState.errors.comment && <SaveFailure failure={form.failure} />}
      <ButtonRow>
        {verdictButton('reject')}
        {verdictButton('approve')}
      </ButtonRow>
    </>
  ) : (
    request && <Callout tone="amber" text={whyNotDecidable(request)} />
  );
  return (
    <Sheet
      title={request?.employeeName ?? NOUNS[kind]}
      footer={footer}
      draggable={!form.isDirty}
      onClose={close}
    >
      {kind === 'leave' ? (
        <LeaveEvidence id={id} />
      ) : (
        <CorrectionEvidence id={id} overruling={status} onOverrule={setStatus} />
      )}
    </Sheet>
  );
}
