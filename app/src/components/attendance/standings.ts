import type { AttendanceDay, DayState } from '@school-hr/core/contract/attendance';
import type { Standing } from '@school-hr/core/contract/register';
import { STATE_LOOKS } from '../approvals/states';
import type { BadgeLook } from '../common/Badge';

export const STANDING_LOOKS: Record<Standing | DayState, Required<BadgeLook>> = {
  present: { label: 'Present', tone: 'emerald', icon: 'checkmark' },
  late: { label: 'Late', tone: 'amber', icon: 'time-outline' },
  outside: { label: 'Outside campus', tone: 'orange', icon: 'navigate-outline' },
  on_leave: { label: 'On leave', tone: 'blue', icon: 'airplane-outline' },
  absent: { label: 'Absent', tone: 'red', icon: 'close' },
  held: { label: 'On hold', tone: 'grey', icon: 'pause' },
  excused: { label: 'Excused', tone: 'grey', icon: 'shield-checkmark-outline' },
  holiday: { label: 'Holiday', tone: 'grey', icon: 'flag-outline' },
  off: { label: 'Day off', tone: 'grey', icon: 'cafe-outline' },
  exempt: { label: 'No check-in needed', tone: 'grey', icon: 'remove' },
};

export const NOT_YET_IN: Required<BadgeLook> = {
  label: 'Not yet in',
  tone: 'red',
  icon: 'ellipse-outline',
};
export const WAITING: Required<BadgeLook> = { ...STATE_LOOKS.pending, label: 'Correction waiting' };

export const EXPLANATIONS: Partial<Record<DayState, string>> = {
  outside: 'A check-in from outside the campus needs an approver’s consent.',
  absent: 'This counts as an absence in payroll, unless a correction or leave is approved.',
  held: 'There was no check-in. This costs nothing unless an admin confirms it as an absence.',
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
