import type { ReactElement } from 'react';
import CheckInButton from '../../components/attendance/CheckInButton';
import NextHoliday from '../../components/attendance/NextHoliday';
import TodayCard from '../../components/attendance/TodayCard';
import TodaysCorrection from '../../components/attendance/TodaysCorrection';
import UnsettledDays from '../../components/attendance/UnsettledDays';
import WeekCard from '../../components/attendance/WeekCard';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import EvaluationTasks from '../../components/evaluations/EvaluationTasks';
import { useMyDay } from '../../services/attendance';

export default function HomeScreen(): ReactElement {
  const query = useMyDay({});
  return (
    <Screen title="Home">
      <Loaded query={query}>
        {day => (
          <>
            <TodayCard day={day} fetchedAt={query.fetchedAt} />
            <TodaysCorrection day={day} />
            <CheckInButton day={day} />
            <UnsettledDays days={day.unsettled} />
            <EvaluationTasks />
            <WeekCard day={day} />
            <NextHoliday day={day} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
