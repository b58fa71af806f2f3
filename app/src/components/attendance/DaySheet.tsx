import { useState, type ReactElement } from 'react';
import type { DayDetail, DayState } from '@school-hr/core/contract/attendance';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { formatDay } from '@school-hr/core/rules/format';
import { ask } from '../../platform/dialog';
import { cancelCorrection, useAttendanceDay } from '../../services/attendance';
import { useProfile } from '../../store/profile';
import DecisionSheet from '../approvals/DecisionSheet';
import Button from '../common/Button';
import Callout from '../common/Callout';
import Loaded from '../common/Loaded';
import Sheet from '../common/Sheet';
import CorrectionSheet from './CorrectionSheet';
import DayCard from './DayCard';
import DayHistory from './DayHistory';
import MarkSheet from './MarkSheet';
import { WAITING } from './standings';

interface Props {
  employeeId?: string;
  date: IsoDate;
  onClose(): void;
}

type Task = 'request' | 'mark' | 'decide';

const EXPLANATIONS: Partial<Record<DayState, string>> = {
  outside: 'A check-in from outside the campus needs an approver’s consent.',
  held: 'There was no check-in. This costs nothing unless an admin confirms it as an absence.',
};

async function withdraw(id: string): Promise<void> {
  const message = 'The day stays as it is. You can ask again later.';
  if (await ask({ title: 'Withdraw this correction?', message, action: 'Withdraw' })) {
    await cancelCorrection({ id });
  }
}

function actionsFor(
  { pending, mayRequest, mayMark }: DayDetail,
  begin: (task: Task) => void,
): ReactElement[] {
  return [
    mayRequest && { label: 'Request a correction', onPress: () => begin('request') },
    mayMark && { label: 'Correct this day', onPress: () => begin('mark') },
    pending?.mayDecide && { label: 'Decide the correction', onPress: () => begin('decide') },
    pending?.mayCancel && {
      label: 'Withdraw the correction',
      look: 'plain' as const,
      onPress: () => withdraw(pending.id),
    },
  ].flatMap(action => (action ? <Button key={action.label} {...action} /> : []));
}

/** One day of one employee, and whatever this user may do about it. */
export default function DaySheet({ employeeId, date, onClose }: Props): ReactElement {
  const [task, setTask] = useState<Task>();
  const query = useAttendanceDay({ employeeId, date });
  const { data } = query;
  const isOwn = useProfile().employeeId === data?.employeeId;
  const back = (): void => setTask(undefined);

  const actions = data ? actionsFor(data, setTask) : [];
  return (
    <Sheet title={formatDay(date)} footer={actions.length > 0 && actions} onClose={onClose}>
      <Loaded query={query}>
        {day => {
          const explanation = day.state && EXPLANATIONS[day.state];
          return (
            <>
              <DayCard day={day} heading={isOwn ? undefined : day.employeeName} />
              {day.pending ? (
                <Callout icon={WAITING.icon} text="A correction is waiting for a decision." />
              ) : (
                explanation && <Callout text={explanation} />
              )}
              <DayHistory day={day} />
              {task === 'request' && <CorrectionSheet day={day} onClose={back} />}
              {task === 'mark' && (
                <MarkSheet
                  people={[{ id: day.employeeId, name: day.employeeName }]}
                  date={date}
                  onClose={back}
                />
              )}
              {task === 'decide' && day.pending && (
                <DecisionSheet kind="correction" id={day.pending.id} onClose={back} />
              )}
            </>
          );
        }}
      </Loaded>
    </Sheet>
  );
}
