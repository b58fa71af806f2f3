import type { IsoDate } from '@school-hr/core/rules/dates';
import { DomainEvent } from '../../work/events';

/** These employees' rows of `leave_days` have changed, on dates from `start` to `end`. */
export const leaveDaysChanged = new DomainEvent<{
  employeeIds: string[];
  start: IsoDate;
  end: IsoDate;
}>();
