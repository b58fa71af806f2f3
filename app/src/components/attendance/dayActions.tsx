import { type ReactElement } from 'react';
import type { Profile } from '@school-hr/core/contract/accounts';
import type { DayDetail } from '@school-hr/core/contract/attendance';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { ask } from '../../platform/dialog';
import { cancelCorrection } from '../../services/attendance';
import Button from '../common/Button';
import type { DayTask } from './DayTaskSheet';

async function withdraw(id: string): Promise<void> {
  const message = 'The day stays as it is. You can ask again later.';
  if (await ask({ title: 'Withdraw this correction?', message, action: 'Withdraw' })) {
    await cancelCorrection({ id });
  }
}

/** A working day that was missed, or is still to come. */
function couldBeLeave({ date, state, due, leave }: DayDetail, today: IsoDate): boolean {
  return due > 0 && !leave && (state ? state === 'absent' || state === 'held' : date >= today);
}

/** A button for each thing that this user may do about a day, the likeliest first. */
export function dayActions(
  day: DayDetail,
  { employeeId, today }: Profile,
  begin: (task: DayTask) => void,
): ReactElement[] {
  const { pending, mayRequest, mayMark } = day;
  const isOwn = employeeId === day.employeeId;
  const offersLeave = !pending && couldBeLeave(day, today);
  const actions = [
    pending?.mayDecide && { label: 'Decide the correction', onPress: () => begin('decide') },
    mayRequest && { label: 'Request a correction', onPress: () => begin('request') },
    mayMark && { label: 'Correct this day', onPress: () => begin('mark') },
    offersLeave && isOwn && { label: 'Apply for leave', onPress: () => begin('apply') },
    offersLeave && !isOwn && mayMark && { label: 'Enter leave', onPress: () => begin('enter') },
    pending?.mayCancel && {
      label: 'Withdraw the correction',
      look: 'plain' as const,
      onPress: () => withdraw(pending.id),
    },
  ].flatMap(action => action || []);
  return actions.map((action, index) => (
    <Button key={action.label} look={index === 0 ? 'solid' : 'tinted'} {...action} />
  ));
}
