import { useEffect, useState, type ReactElement } from 'react';
import type { MyDay } from '@school-hr/core/contract/attendance';
import { MINUTE_MS, minutesOf } from '@school-hr/core/rules/dates';
import { formatDay } from '@school-hr/core/rules/format';
import DayCard from './DayCard';
import { timesOf } from './times';

const END_OF_DAY = minutesOf('24:00');

/** The device's clock may be wrong, so it only measures how long ago the server's was read. */
function useMinutesSince(instant: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS / 2);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.floor((now - instant) / MINUTE_MS));
}

export default function TodayCard({
  day,
  fetchedAt = 0,
}: {
  day: MyDay;
  fetchedAt?: number;
}): ReactElement {
  const clock = minutesOf(day.time) + useMinutesSince(fetchedAt);
  const { arrived } = timesOf(day.record);
  return (
    <DayCard
      day={day}
      heading={formatDay(day.date)}
      minutesSoFar={
        arrived && clock < END_OF_DAY ? Math.max(0, clock - minutesOf(arrived)) : undefined
      }
    />
  );
}
