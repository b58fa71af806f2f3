import { useState, type ReactElement } from 'react';
import type { LeaveRequest } from '@school-hr/core/contract/leave';
import DecisionSheet from '../../components/approvals/DecisionSheet';
import Avatar from '../../components/common/Avatar';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import LeaveEvidence from '../../components/leave/LeaveEvidence';
import WithdrawSheet, { type Cut } from '../../components/leave/WithdrawSheet';
import { go } from '../../navigation/go';
import { ask } from '../../platform/dialog';
import { cancelLeave, useLeaveRequest } from '../../services/leave';
import { useProfile } from '../../store/profile';

async function confirmCancel({ id, state }: LeaveRequest): Promise<void> {
  const message =
    state === 'pending' ? 'You can apply for these dates again.' : 'Your leave stays as approved.';
  if (
    await ask({
      title: 'Cancel this request?',
      message,
      action: 'Yes, cancel it',
      destructive: true,
    })
  ) {
    await cancelLeave({ id });
  }
}

export default function LeaveRequestScreen({ id }: { id: string }): ReactElement {
  const ownId = useProfile().employeeId;
  const request = useLeaveRequest({ id }).data;
  const [cut, setCut] = useState<Cut>();
  const [isDeciding, setDeciding] = useState(false);

  function drawActions(): ReactElement | null {
    if (request?.mayWithdraw) {
      return (
        <ButtonRow>
          {request.start < request.end && (
            <Button label="Shorten" look="tinted" onPress={() => setCut('Shorten')} />
          )}
          <Button label="Withdraw" look="tinted" tone="red" onPress={() => setCut('Withdraw')} />
        </ButtonRow>
      );
    }
    return request?.mayCancel || request?.mayDecide ? (
      <ButtonRow>
        {request.mayCancel && (
          <Button
            label="Cancel request"
            look="tinted"
            tone="red"
            onPress={() => confirmCancel(request)}
          />
        )}
        {request.mayDecide && (
          <Button label="Approve or reject" onPress={() => setDeciding(true)} />
        )}
      </ButtonRow>
    ) : null;
  }

  return (
    <Screen title="Leave request" footer={drawActions()}>
      {request && request.employeeId !== ownId && (
        <ListRow
          title={request.employeeName}
          details={['Balances and history']}
          leading={<Avatar name={request.employeeName} />}
          onPress={() => go('EmployeeLeave', { employeeId: request.employeeId })}
        />
      )}
      <LeaveEvidence id={id} />
      {request && cut && (
        <WithdrawSheet request={request} cut={cut} onClose={() => setCut(undefined)} />
      )}
      {isDeciding && <DecisionSheet kind="leave" id={id} onClose={() => setDeciding(false)} />}
    </Screen>
  );
}
