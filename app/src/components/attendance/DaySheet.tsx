import { useState, type ReactElement } from 'react';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { formatDay } from '@school-hr/core/rules/format';
import { useAttendanceDay } from '../../services/attendance';
import { useProfile } from '../../store/profile';
import Callout from '../common/Callout';
import Loaded from '../common/Loaded';
import Sheet from '../common/Sheet';
import { dayActions } from './dayActions';
import DayCard from './DayCard';
import DayHistory from './DayHistory';
import DayTaskSheet, { type DayTask } from './DayTaskSheet';
import { EXPLANATIONS, WAITING } from './standings';

interface Props {
  employeeId?: string;
  date: IsoDate;
  onClose(): void;
}

/** One day of one employee, and whatever this user may do about it. */
export default function DaySheet({ employeeId, date, onClose }: Props): ReactElement {
  const [task, setTask] = useState<DayTask>();
  const query = useAttendanceDay({ employeeId, date });
  const { data } = query;
  const profile = useProfile();
  const isOwn = profile.employeeId === data?.employeeId;

  const actions = data ? dayActions(data, profile, setTask) : [];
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
              {task && <DayTaskSheet task={task} day={day} onClose={() => setTask(undefined)} />}
            </>
          );
        }}
      </Loaded>
    </Sheet>
  );
}
