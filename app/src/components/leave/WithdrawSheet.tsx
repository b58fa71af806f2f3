import type { ReactElement } from 'react';
import { leaveRoutes, type LeaveRequest } from '@school-hr/core/contract/leave';
import { addDays } from '@school-hr/core/rules/dates';
import { showBanner } from '../../platform/banner';
import { withdrawLeave } from '../../services/leave';
import { useProfile } from '../../store/profile';
import Text from '../common/Text';
import FormSheet from '../form/FormSheet';
import MomentField from '../form/MomentField';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';
import { describeSpan } from './wording';

const { input } = leaveRoutes.withdraw;
// An emptied date must not turn a shortening into a withdrawal.
const SCHEMAS = {
  Withdraw: input,
  Shorten: input.refine(({ end }) => end, { path: ['end'], message: 'Enter a date' }),
};

export type Cut = keyof typeof SCHEMAS;

interface Props {
  request: LeaveRequest;
  cut: Cut;
  onClose(): void;
}

export default function WithdrawSheet({ request, cut, onClose }: Props): ReactElement {
  const isOwn = request.employeeId === useProfile().employeeId;
  const latest = addDays(request.end, -1);
  const form = useSavingForm({
    schema: SCHEMAS[cut],
    defaults: { id: request.id, end: cut === 'Shorten' ? latest : null, reason: '' },
    async save(values) {
      await withdrawLeave(values);
      showBanner({ title: isOwn ? 'Request sent' : 'The days have been returned' });
      onClose();
    },
  });
  return (
    <FormSheet
      title={`${cut} leave`}
      form={form}
      action={isOwn ? 'Send request' : cut}
      onClose={onClose}
    >
      <Text>
        {`${request.typeName}, ${describeSpan(request)}. The days return ${isOwn ? 'once an approver agrees' : 'at once'}.`}
      </Text>
      {cut === 'Shorten' && (
        <MomentField form={form} name="end" label="New last day" min={request.start} max={latest} />
      )}
      <TextField form={form} name="reason" kind="prose" label="Reason" />
    </FormSheet>
  );
}
