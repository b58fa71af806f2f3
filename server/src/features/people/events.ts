import type { IsoDate } from '@school-hr/core/rules/dates';
import { DomainEvent } from '../../work/events';

/** `from` is the earliest of their join dates. */
export const employeesAdded = new DomainEvent<{ employeeIds: string[]; from: IsoDate }>();

/** Join or exit dates, or postings, have changed for days from `from` on. */
export const employmentChanged = new DomainEvent<{ employeeIds: string[]; from: IsoDate }>();

export const salaryChanged = new DomainEvent<{ employeeIds: string[]; from: IsoDate }>();

/** The salary entry that starts on `startsOn` is about to be overwritten. */
export const salaryCorrecting = new DomainEvent<{ employeeId: string; startsOn: IsoDate }>();

/** The employee, and every row that cascades from them, is about to be deleted. */
export const employeeDeleting = new DomainEvent<{ employeeId: string }>();
