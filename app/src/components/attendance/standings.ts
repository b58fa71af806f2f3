import type { AttendanceDay, DayState } from '@school-hr/core/contract/attendance';
import type { Standing } from '@school-hr/core/contract/register';
import type { BadgeLook } from '../common/Badge';

export const STANDING_LOOKS: Record<Standing | DayState, Required<BadgeLook>> = {
  present: { label: 'Present', tone: 'emerald', icon: 'checkmark' },
  late: { label: 'Late', tone: 'amber', icon: 'time-outline' },
  outside: { label: 'Outside campus', tone: 'orange', icon: 'navigate-outline' },
  on_leave: { label: 'On leave', tone: 'blue', icon: 'airplane-outline' },
  absent: { label: 'Absent', tone: 'red', icon: 'close' },
  held: { label: 'On hold', tone: 'grey', icon: 'pause' },
  excused: { label: 'Excused', tone: 'grey', icon: 'shield-checkmark-outline' },
  holiday: { label: 'Holiday', tone: 'grey', icon: 'sunny-outline' },
  off: { label: 'Day off', tone: 'grey', icon: 'cafe-outline' },
  exempt: { label: 'No check-in needed', tone: 'grey', icon: 'remove' },
};

export const NOT_YET_IN: Required<BadgeLook> = {
  label: 'Not yet in',
  tone: 'red',
  icon: 'ellipse-outline',
};
export const WAITING: Required<BadgeLook> = {
  label: 'Correction waiting',
  tone: 'amber',
  icon: 'hourglass-outline',
};

export function lookOfDay(day: AttendanceDay, today: string): Required<BadgeLook> {
  if (day.state) {
    return STANDING_LOOKS[day.state];
  }
  if (!day.checkInRequired) {
    return STANDING_LOOKS.exempt;
  }
  if (day.date === today) {
    return { label: 'Not checked in', tone: 'blue', icon: 'location-outline' };
  }
  return {
    label: day.date > today ? 'Working day' : 'Nothing recorded',
    tone: 'grey',
    icon: 'calendar-outline',
  };
}
