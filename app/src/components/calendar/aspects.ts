import type { DatedPosting, DatedTerms } from '@school-hr/core/contract/schedules';
import { formatDistance } from '@school-hr/core/rules/format';
import type { Point } from '@school-hr/core/rules/geofence';
import { describeWeek } from '@school-hr/core/rules/weekWords';
import type { IconName } from '../common/Icon';

/** Fields of a dated record that are shown and changed together. */
export interface Aspect<Entry> {
  title: string;
  icon: IconName;
  fields: readonly (keyof Entry)[];
  describe(entry: Entry): string;
}

export function fieldsOf<Values extends object>(
  values: Values,
  { fields }: { fields: readonly PropertyKey[] },
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([field]) => fields.includes(field)),
  ) as Partial<Values>;
}

export const describePoint = ({ lat, lng }: Point): string =>
  `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;

export const BRANCH_ASPECTS = {
  week: {
    title: 'Working week',
    icon: 'calendar-outline',
    fields: ['week', 'weekdayOffs'],
    describe: terms => describeWeek(terms.week, terms.weekdayOffs),
  },
  hours: {
    title: 'Hours',
    icon: 'time-outline',
    fields: ['workStart', 'workEnd', 'graceMin'],
    describe: ({ workStart, workEnd, graceMin }) =>
      `${workEnd ? `${workStart} to ${workEnd}` : `Starts ${workStart}`}, ${graceMin} min grace`,
  },
  campus: {
    title: 'Campus',
    icon: 'location-outline',
    fields: ['lat', 'lng', 'radiusM'],
    describe: terms => `Within ${formatDistance(terms.radiusM)} of ${describePoint(terms)}`,
  },
} satisfies Record<string, Aspect<DatedTerms>>;

const AS_THE_BRANCH = 'Same as the branch';

export const POSTING_ASPECTS = {
  branch: {
    title: 'Branch',
    icon: 'business-outline',
    fields: ['branchId'],
    describe: posting => posting.branchName,
  },
  week: {
    title: 'Working week',
    icon: 'calendar-outline',
    fields: ['week'],
    describe: ({ week }) => (week ? describeWeek(week) : AS_THE_BRANCH),
  },
  start: {
    title: 'Start time',
    icon: 'time-outline',
    fields: ['workStart'],
    describe: posting => posting.workStart ?? AS_THE_BRANCH,
  },
  checkIn: {
    title: 'Check-in',
    icon: 'location-outline',
    fields: ['checkInRequired'],
    describe: posting => (posting.checkInRequired ? 'Required' : 'Not required'),
  },
} satisfies Record<string, Aspect<DatedPosting>>;

/** Shown for someone who has left and come back. Deactivate and Reactivate change it. */
export const SERVICE_ASPECT: Aspect<DatedPosting> = {
  title: 'Service',
  icon: 'briefcase-outline',
  fields: ['onBreak'],
  describe: posting => (posting.onBreak ? 'Not employed' : 'Employed'),
};
