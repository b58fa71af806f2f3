import type { IsoMonth } from '@school-hr/core/rules/dates';
import type { SalarySplit } from '@school-hr/core/rules/payroll/salary';
import { DomainEvent } from '../../work/events';

/** Pay for these months may now come out otherwise. With neither people nor a branch, everyone's may. */
export const paySetupChanged = new DomainEvent<{
  employeeIds: string[] | null;
  branchId: string | null;
  firstMonth: IsoMonth;
  lastMonth: IsoMonth | null;
}>();

/** Drafts may now come out otherwise, but no finalized month does. Null is everyone. */
export const draftInputsChanged = new DomainEvent<{ employeeIds: string[] | null }>();

export const payRuleDeleted = new DomainEvent<{
  id: string;
  employeeId: string | null;
  firstMonth: IsoMonth;
}>();

export const salarySplitChanged = new DomainEvent<SalarySplit>();
