import { month } from '@school-hr/core/contract/fields';
import { monthOf, type IsoMonth } from '@school-hr/core/rules/dates';
import { useProfile } from '../store/profile';

/** The month that a screen's address asks for, or this month if it has none or a mangled one. */
export function useShownMonth(asked: string | undefined): IsoMonth {
  return month.catch(monthOf(useProfile().today)).parse(asked);
}
