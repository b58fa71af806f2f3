import { conflict, invalid } from '../../errors';
import type { Feature } from '../../feature';
import { ALREADY_LISTED } from './holidays';
import { endpoints } from './routes';

export { calendarChanged, holdCalendar, loadCalendar } from './calendar';
export { dueOn } from './due';
export { addHolidays } from './holidays';

export const calendar: Feature = {
  endpoints,
  constraints: {
    branches_name_key: conflict('Another branch has that name.', 'name'),
    holidays_once: ALREADY_LISTED,
    branch_terms_hours: invalid('workEnd', 'The day must end after it starts.'),
  },
};
