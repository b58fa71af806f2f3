import type { DayState } from '@school-hr/core/contract/attendance';
import type { Standing } from '@school-hr/core/contract/register';
import type { BadgeLook } from '../common/Badge';

export const STANDING_LOOKS: Record<Standing | DayState, Required<BadgeLook>> = {
  present: { label: 'Present', tone: 'emerald', icon: 'checkmark' },
  late: { label: 'Late', tone: 'amber', icon: 'time-outline' },
  outside: { label: 'Outside campus', tone: 'orange', icon: 'navigate-outline' },
  on_leave: { label: 'On leave', tone: 'blue', icon: 'airplane-outline' },
  absent: { label: 'Absent', tone: 'red', icon: 'close' },
  held: { label: 'On hold', tone: 'amber', icon: 'pause' },
  excused: { label: 'Excused', tone: 'grey', icon: 'shield-checkmark-outline' },
  holiday: { label: 'Holiday', tone: 'grey', icon: 'sunny-outline' },
  off: { label: 'Day off', tone: 'grey', icon: 'cafe-outline' },
  exempt: { label: 'No check-in needed', tone: 'grey', icon: 'remove' },
};
