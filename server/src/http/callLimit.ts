import { MINUTE_MS } from '@school-hr/core/rules/dates';
import { Refusal } from '../errors';

export const MOST_CALLS_A_MINUTE = 60_000;

const callsByUser = new Map<string, number>();
let countedMinute = 0;

/** Stops a runaway script. It counts in this process's memory, so that no request pays a write. */
export function countCall(userId: string, now: Date): void {
  const minute = Math.floor(now.getTime() / MINUTE_MS);
  if (minute !== countedMinute) {
    callsByUser.clear();
    countedMinute = minute;
  }
  const calls = (callsByUser.get(userId) ?? 0) + 1;
  callsByUser.set(userId, calls);
  if (calls > MOST_CALLS_A_MINUTE) {
    throw new Refusal(429, 'too_many', 'Too many requests from this account. Wait a minute.');
  }
}
