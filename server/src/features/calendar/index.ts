import { conflict, invalid } from '../../errors';
import type { Feature } from '../../feature';
import { endpoints } from './routes';

export { calendarChanged, loadCalendar } from './calendar';
export { dueOn } from './due';

export const calendar: Feature = {
  endpoints,
  constraints: {
    branches_name_key: conflict('Another branch has that name.', 'name'),
    branch_terms_hours: invalid('workEnd', 'The day must end after it starts.'),
  },
};
