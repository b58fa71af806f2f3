import type { ReactElement } from 'react';
import CheckInButton from '../../components/attendance/CheckInButton';
import NextHoliday from '../../components/attendance/NextHoliday';
import TodayCard from '../../components/attendance/TodayCard';
import TodaysCorrection from '../../components/attendance/TodaysCorrection';
import UnsettledDays from '../../components/attendance/UnsettledDays';
import { useLiveDay } from '../../components/attendance/useLiveDay';
import WeekCard from '../../components/attendance/WeekCard';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import EvaluationTasks from '../../components/evaluations/EvaluationTasks';
import { useReach } from '../../store/profile';

export default function HomeScreen(): ReactElement {
  return (
    <Screen title={useReach('attendance.manage') ? 'Check-in' : 'Home'}>
      <Loaded query={useLiveDay()}>
        {day => (
          <>
            <TodayCard day={day} />
            <TodaysCorrection day={day} />
            <CheckInButton day={day} />
            <UnsettledDays days={day.unsettled} />
            <EvaluationTasks />
            {day.week.length > 0 && <WeekCard day={day} />}
            <NextHoliday day={day} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
