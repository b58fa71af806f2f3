import type { ReactElement } from 'react';
import { addMonths, type IsoMonth } from '@school-hr/core/rules/dates';
import { formatMonth } from '@school-hr/core/rules/format';
import Stepper from './Stepper';

interface Props {
  month: IsoMonth;
  max?: IsoMonth;
  onChange(month: IsoMonth): void;
}

export default function MonthStepper({ month, max, onChange }: Props): ReactElement {
  return (
    <Stepper
      unit="month"
      shown={formatMonth(month)}
      isLast={max !== undefined && month >= max}
      onStep={step => onChange(addMonths(month, step))}
    />
  );
}
