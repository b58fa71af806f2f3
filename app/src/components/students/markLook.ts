import { STANDING_LOOKS } from '../attendance/standings';
import type { BadgeLook } from '../common/Badge';

export const markLook = (present: boolean): BadgeLook =>
  STANDING_LOOKS[present ? 'present' : 'absent'];
