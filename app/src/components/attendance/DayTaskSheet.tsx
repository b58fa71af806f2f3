import { type ReactElement } from 'react';
import type { DayDetail } from '@school-hr/core/contract/attendance';
import DecisionSheet from '../approvals/DecisionSheet';
import ApplySheet from '../leave/ApplySheet';
import EnterLeaveSheet from '../leave/EnterLeaveSheet';
import CorrectionSheet from './CorrectionSheet';
import MarkSheet from './MarkSheet';

export type DayTask = 'request' | 'mark' | 'decide' | 'apply' | 'enter';

interface Props {
  task: DayTask;
  day: DayDetail;
  onClose(): void;
}

/** The form that one of a day's buttons opens. */
export default function DayTaskSheet({ task, day, onClose }: Props): ReactElement | null {
  const { date, employeeId, employeeName, pending } = day;
  switch (task) {
    case 'request':
      return <CorrectionSheet day={day} onClose={onClose} />;
    case 'mark':
      return (
        <MarkSheet
          people={[{ id: employeeId, name: employeeName }]}
          date={date}
          onClose={onClose}
        />
      );
    case 'decide':
      return pending && <DecisionSheet kind="correction" id={pending.id} onClose={onClose} />;
    case 'apply':
      return <ApplySheet date={date} onClose={onClose} />;
    case 'enter':
      return <EnterLeaveSheet employeeId={employeeId} date={date} onClose={onClose} />;
  }
}
