import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import type { LeaveBalance } from '@school-hr/core/contract/leaveBalances';
import { nameOfYear } from '@school-hr/core/rules/leave/years';
import { go } from '../../navigation/go';
import { useLeaveBalances, useLeaveRequests } from '../../services/leave';
import { useProfile } from '../../store/profile';
import Awaiting from '../common/Awaiting';
import Columns from '../common/Columns';
import ListHeading from '../common/ListHeading';
import PagedList from '../common/PagedList';
import BalanceCard from './BalanceCard';
import RequestCard from './RequestCard';

const isWorthShowing = ({ archived, taken, unpaid, pending }: LeaveBalance): boolean =>
  !archived || taken + unpaid + pending > 0;

interface Props {
  /** By default the user's own. */
  employeeId?: string;
  action: ReactNode;
}

/** Someone's balances, then the children, then their requests. */
export default function LeaveOverview({
  employeeId,
  action,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const ownId = useProfile().employeeId ?? undefined;
  const requests = useLeaveRequests({ employeeId: employeeId ?? ownId });
  const balances = useLeaveBalances({ employeeId });
  const year = balances.data?.[0]?.year;

  const header = (
    <>
      <ListHeading title={year ? `Balances for ${nameOfYear(year)}` : 'Balances'}>
        {action}
      </ListHeading>
      {requests.data && !balances.data && <Awaiting query={balances} />}
      <Columns least={150}>
        {balances.data?.filter(isWorthShowing).map(balance => (
          <BalanceCard
            key={balance.typeId}
            balance={balance}
            onPress={() => go('LeaveLedger', { typeId: balance.typeId, employeeId })}
          />
        ))}
      </Columns>
      {children}
      <ListHeading title="History" />
    </>
  );
  return (
    <PagedList
      list={requests}
      header={header}
      empty={{
        icon: 'airplane-outline',
        title: 'No leave yet',
        hint: 'Each request will be listed here, with its decision.',
      }}
      renderRow={request => (
        <RequestCard request={request} onPress={() => go('LeaveRequest', { id: request.id })} />
      )}
    />
  );
}
