import { useState, type ReactElement } from 'react';
import { leaveRoutes } from '@school-hr/core/contract/leave';
import { formatRange } from '@school-hr/core/rules/format';
import { showBanner } from '../../platform/banner';
import { sendOrQueue } from '../../services/drafts';
import { useLeaveBalances } from '../../services/leave';
import { useProfile } from '../../store/profile';
import type { Draft } from '../../store/slices/drafts';
import { newId } from '../../utils/newId';
import { useKeptForm } from '../form/useKeptForm';
import LeaveFormSheet, { blankLeave, type LeaveValues } from './LeaveFormSheet';

export const NEW_LEAVE_KEY = 'leave';

interface Props {
  /** A refused draft to put right. */
  draft?: Draft<LeaveValues>;
  onClose(): void;
}

export default function ApplySheet({ draft, onClose }: Props): ReactElement {
  const { today } = useProfile();
  const balances = useLeaveBalances({});
  const [id] = useState(() => draft?.key ?? newId());
  const form = useKeptForm(draft?.key ?? NEW_LEAVE_KEY, {
    schema: leaveRoutes.apply.input,
    defaults: { ...blankLeave(today), typeId: balances.data?.[0]?.typeId, ...draft?.input },
    async save(values) {
      const title = `Leave, ${formatRange(values.start, values.end)}`;
      if (await sendOrQueue(leaveRoutes.apply, { ...values, id }, { key: id, title })) {
        showBanner({ title: 'Request sent', text: 'You will be told when it is decided.' });
      }
      onClose();
    },
  });
  function discard(): void {
    form.forget();
    onClose();
  }
  return (
    <LeaveFormSheet
      title="Apply for leave"
      action="Submit"
      form={form}
      balances={balances}
      onClose={discard}
    />
  );
}
