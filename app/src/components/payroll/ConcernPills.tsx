import type { ReactElement } from 'react';
import type { PayrollRun } from '@school-hr/core/contract/payroll';
import { CONCERNS, type Concern } from '@school-hr/core/contract/payrollRuns';
import { useRunReview } from '../../services/payroll';
import Pills from '../common/Pills';

const LABELS: Record<Concern, string> = {
  flagged: 'Negative net',
  absences: 'Absences deducted',
  arrears: 'Arrears',
  movers: 'Joiners and leavers',
  bank: 'New bank details',
  changed: 'Differs from last month',
};

interface Props {
  run: PayrollRun;
  value?: Concern;
  onChange(concern?: Concern): void;
}

export default function ConcernPills({ run, value, onChange }: Props): ReactElement {
  const counts = useRunReview({ id: run.id }).data?.concerns;
  const options = [
    { value: undefined, label: 'Everyone', count: run.headcount },
    ...CONCERNS.filter(concern => counts?.[concern] || concern === value).map(concern => ({
      value: concern,
      label: LABELS[concern],
      count: counts?.[concern],
    })),
  ];
  return <Pills label="Show" layout="wrap" options={options} value={value} onChange={onChange} />;
}
