import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useHeadcount } from '../../services/people';
import ChoiceField from '../form/ChoiceField';
import type { FieldProps } from '../form/useSavingForm';

interface Props<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  branchId?: string | null;
}

/** Holds a department that has staff, or null for all of them. */
export default function DepartmentField<Values extends FieldValues>({
  branchId,
  ...field
}: Props<Values>): ReactElement {
  const departments = useHeadcount({ branchId: branchId || undefined }).data?.departments ?? [];
  const options = [
    { value: null, label: 'All departments' },
    ...departments.map(value => ({ value, label: value })),
  ];
  return <ChoiceField {...field} label="Department" options={options} />;
}
