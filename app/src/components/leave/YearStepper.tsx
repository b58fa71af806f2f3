import type { ReactElement } from 'react';
import { addDays, type IsoDate } from '@school-hr/core/rules/dates';
import { formatRange } from '@school-hr/core/rules/format';
import { leaveYearOf } from '@school-hr/core/rules/leave/years';
import { date as dateField } from '@school-hr/core/contract/fields';
import { useLeaveYear } from '../../services/leave';
import { useProfile } from '../../store/profile';
import Stepper from '../common/Stepper';

interface Props {
  /** Any date of the leave year; by default today. */
  date?: IsoDate;
  /** Called with the first date of the year before or after. */
  onChange(date: IsoDate): void;
}

export default function YearStepper({ date, onChange }: Props): ReactElement | null {
  const { today } = useProfile();
  const starts = useLeaveYear({}).data?.starts;
  if (!starts) {
    return null;
  }
  const { start, end } = leaveYearOf(starts, dateField.catch(today).parse(date));
  return (
    <Stepper
      unit="leave year"
      shown={formatRange(start, end)}
      onStep={step => onChange(leaveYearOf(starts, addDays(step < 0 ? start : end, step)).start)}
    />
  );
}
