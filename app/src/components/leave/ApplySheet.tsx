import { useEffect, useState, type ReactElement } from 'react';
import { leaveRoutes } from '@school-hr/core/contract/leave';
import type { IsoDate } from '@school-hr/core/rules/dates';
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
  /** The day that the request is for, when it is made from that day. */
  date?: IsoDate;
  onClose(): void;
}

export default function ApplySheet({ draft, date, onClose }: Props): ReactElement {
  const { today } = useProfile();
  const balances = useLeaveBalances({});
  const [id] = useState(() => draft?.key ?? newId());
  const usualType = balances.data?.find(({ archived }) => !archived)?.typeId;
  const form = useKeptForm(draft?.key ?? NEW_LEAVE_KEY + (date ?? ''), {
    schema: leaveRoutes.apply.input,
    defaults: { ...blankLeave(date ?? today), typeId: usualType, ...draft?.input },
    async save(values) {
      const title = `Leave, ${formatRange(values.start, values.end)}`;
      if (await sendOrQueue(leaveRoutes.apply, { ...values, id }, { key: id, title })) {
        showBanner({ title: 'Request sent', text: 'You will be told when it is decided.' });
      }
      onClose();
    },
  });

  // The form can open before the balances have arrived.
  const { getValues, setValue } = form;
  useEffect(() => {
    if (usualType && !getValues('typeId')) {
      setValue('typeId', usualType);
    }
  }, [usualType, getValues, setValue]);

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
