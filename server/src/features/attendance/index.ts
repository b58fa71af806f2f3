import { conflict } from '../../errors';
import type { Feature } from '../../feature';
import { endpoints } from './routes';

export { countStandings } from './board';

export const attendance: Feature = {
  endpoints,
  constraints: {
    corrections_one_pending: conflict('A correction for that date is already waiting.', 'date'),
  },
};
