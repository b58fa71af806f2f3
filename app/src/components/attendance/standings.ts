import type { AttendanceStatus, Standing } from '@school-hr/core/contract/attendance';
import type { BadgeLook } from '../common/Badge';

export const STANDING_LOOKS: Record<Standing | AttendanceStatus, Required<BadgeLook>> = {
  present: { label: 'Present', tone: 'emerald', icon: 'checkmark' },
  late: { label: 'Late', tone: 'amber', icon: 'time-outline' },
  outside: { label: 'Outside campus', tone: 'orange', icon: 'navigate-outline' },
  on_leave: { label: 'On leave', tone: 'blue', icon: 'airplane-outline' },
  absent: { label: 'Absent', tone: 'red', icon: 'close' },
  holiday: { label: 'Holiday', tone: 'grey', icon: 'sunny-outline' },
  off: { label: 'Day off', tone: 'grey', icon: 'cafe-outline' },
  exempt: { label: 'No check-in needed', tone: 'grey', icon: 'remove' },
};
