import { conflict } from '../../errors';
import type { Feature } from '../../feature';
import { endpoints } from './routes';

export const evaluations: Feature = {
  endpoints,
  constraints: {
    cycles_with_results_stay: conflict('A cycle with released results cannot be deleted.'),
  },
};
