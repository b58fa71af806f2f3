import { conflict } from '../../errors';
import type { Feature } from '../../feature';
import { closeEndedDates } from './close';
import { listeners } from './listeners';
import { endpoints } from './routes';

export { countStandings } from './board';
export { attendanceChanged } from './events';
export { costingAbsences, openAttendanceItems, PENDING_CORRECTIONS } from './forPay';

export const attendance: Feature = {
  endpoints,
  listeners,
  dailyJobs: [closeEndedDates],
  constraints: {
    corrections_one_pending: conflict('A correction for that date is already waiting.', 'date'),
  },
};
