import type { Attempt, AttendanceRecord, Reading } from '@school-hr/core/contract/attendance';
import { MINUTE_MS } from '@school-hr/core/rules/dates';
import { readingFault } from '@school-hr/core/rules/geofence';
import type { LocationFault } from '../../platform/types';
import { asFailure } from '../../services/failure';
import { newId } from '../../utils/newId';
import type { Obstacle } from './ObstacleCallout';

const RETRY_FOR_MS = 2 * MINUTE_MS;
const RETRY_EVERY_MS = 3000;

interface Means {
  locate(): Promise<Reading | LocationFault>;
  send(attempt: Attempt): Promise<AttendanceRecord>;
  isOnScreen(): boolean;
  onRetry(): void;
}

/**
 * One check-in or check-out. It is never queued: without a connection it retries while the screen is
 * open, each time from a fresh position, and under one id so that a lost reply does no harm.
 */
export async function attempt({
  locate,
  send,
  isOnScreen,
  onRetry,
}: Means): Promise<AttendanceRecord | Obstacle> {
  const id = newId();
  const deadline = Date.now() + RETRY_FOR_MS;
  do {
    const reading = await locate();
    if (typeof reading === 'string') {
      return reading;
    }
    try {
      return (
        readingFault(reading) ??
        (await send({ ...reading, id, deviceTime: new Date().toISOString() }))
      );
    } catch (error) {
      if (!asFailure(error).isOffline) {
        throw error;
      }
    }
    onRetry();
    await new Promise<void>(resolve => setTimeout(resolve, RETRY_EVERY_MS));
  } while (isOnScreen() && Date.now() < deadline);
  return 'offline';
}
