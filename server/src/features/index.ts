import type { Feature } from '../feature';
import { accounts } from './accounts';
import { attendance } from './attendance';
import { calendar } from './calendar';
import { dashboard } from './dashboard';
import { people } from './people';
import { service } from './service';

/**
 * A feature may import only those above it, and only through their index; the linter reads this
 * list to hold that. Listeners and daily jobs run in the same order.
 */
export const features: readonly Feature[] = [
  // One to a line.
  service,
  accounts,
  people,
  calendar,
  attendance,
  dashboard,
];
