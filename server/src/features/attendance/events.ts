import type { IsoDate } from '@school-hr/core/rules/dates';
import { DomainEvent } from '../../work/events';

/** What these employees' days in this range cost them may have changed. */
export const attendanceChanged = new DomainEvent<{
  employeeIds: string[];
  start: IsoDate;
  end: IsoDate;
}>();
