import type { ReactElement } from 'react';
import type { MyDay } from '@school-hr/core/contract/attendance';
import { minutesOf } from '@school-hr/core/rules/dates';
import { formatDay } from '@school-hr/core/rules/format';
import DayCard from './DayCard';
import { timesOf } from './times';

export default function TodayCard({ day }: { day: MyDay }): ReactElement {
  const { arrived, left } = timesOf(day.record);
  const isOnCampus = arrived && !left && (day.state === 'present' || day.state === 'late');
  return (
    <DayCard
      day={day}
      heading={formatDay(day.date)}
      minutesSoFar={isOnCampus ? Math.max(0, minutesOf(day.time) - minutesOf(arrived)) : undefined}
    />
  );
}
