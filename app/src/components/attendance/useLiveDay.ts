import { useEffect, useReducer } from 'react';
import type { MyDay } from '@school-hr/core/contract/attendance';
import { MINUTE_MS } from '@school-hr/core/rules/dates';
import { clockAfter } from '@school-hr/core/rules/zone';
import { useMyDay } from '../../services/attendance';
import type { Query } from '../../services/queries';

const UNKNOWN_DAY = {
  state: null,
  record: null,
  dayName: null,
  leave: null,
  correctionPending: false,
};

function movedOn(day: MyDay, elapsedMs: number): MyDay {
  const { date, time } = clockAfter(day, elapsedMs);
  if (date === day.date) {
    return { ...day, time };
  }
  const planned = day.week.find(other => other.date === date);
  return { ...day, ...(planned ?? { ...UNKNOWN_DAY, week: [] }), date, time };
}

/**
 * The user's day, moved on by the time since it was read, so that yesterday's copy still offers
 * Check in. The device's clock may be wrong, so it measures only that interval.
 */
export function useLiveDay(): Query<MyDay> {
  const query = useMyDay({});
  const [, redraw] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, MINUTE_MS / 2);
    return () => clearInterval(timer);
  }, []);
  const now = Date.now();
  const { data, fetchedAt = now } = query;
  return { ...query, data: data && movedOn(data, Math.max(0, now - fetchedAt)) };
}
