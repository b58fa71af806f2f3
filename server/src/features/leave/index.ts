import { conflict } from '../../errors';
import type { Feature } from '../../feature';
import { listeners } from './listeners';
import { endpoints } from './routes';

export { openingsThatChange, setOpeningBalances } from './adjustments';
export { leaveDaysChanged } from './events';
export { PENDING_LEAVE } from './pending';
export { loadLeaveTypes } from './policy';

export const leave: Feature = {
  endpoints,
  listeners,
  constraints: {
    leave_types_name_key: conflict('Another leave type has that name.', 'name'),
    leave_requests_overlap: conflict('These dates overlap other pending or approved leave.'),
  },
};
