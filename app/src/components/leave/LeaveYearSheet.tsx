import type { ReactElement } from 'react';
import { leaveTypeRoutes } from '@school-hr/core/contract/leaveTypes';
import { MONTH_NAMES } from '@school-hr/core/rules/format';
import { setLeaveYear } from '../../services/leave';
import Callout from '../common/Callout';
import ChoiceField from '../form/ChoiceField';
import FormSheet from '../form/FormSheet';
import { useSavingForm } from '../form/useSavingForm';

const MONTHS = MONTH_NAMES.map((label, index) => ({ value: index + 1, label }));

interface Props {
  startMonth: number;
  onClose(): void;
}

export default function LeaveYearSheet({ startMonth, onClose }: Props): ReactElement {
  const form = useSavingForm({
    schema: leaveTypeRoutes.setYear.input,
    defaults: { startMonth },
    save: values => setLeaveYear(values).then(onClose),
  });
  return (
    <FormSheet title="Leave year" form={form} onClose={onClose}>
      <ChoiceField form={form} name="startMonth" label="Starts in" options={MONTHS} />
      <Callout text="If a past year has leave in it, this year runs to its end and a short year, with its share of each quota, leads to the new month. Otherwise balances are worked out again at once." />
    </FormSheet>
  );
}
