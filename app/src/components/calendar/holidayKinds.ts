import type { HolidayKind } from '@school-hr/core/contract/holidays';
import type { BadgeLook } from '../common/Badge';

export const HOLIDAY_LOOKS: Record<HolidayKind, Required<BadgeLook> & { meaning: string }> = {
  holiday: {
    label: 'Holiday',
    tone: 'orange',
    icon: 'flag',
    meaning: 'Nobody is due, and it is not one of the month’s working days.',
  },
  vacation: {
    label: 'Vacation',
    tone: 'emerald',
    icon: 'sunny',
    meaning:
      'A school break. Nobody is due, but the days still count in payroll, so one absence that month costs one day’s pay.',
  },
  makeup: {
    label: 'Make-up day',
    tone: 'blue',
    icon: 'briefcase',
    meaning: 'A day off on which the branch works a full day.',
  },
};
