import type { ReactElement } from 'react';
import { MOST_DATES_DECIDED } from '@school-hr/core/contract/register';
import HeldDateCard from '../../components/attendance/HeldDateCard';
import { settleHeld } from '../../components/attendance/settleHeld';
import BranchFilter from '../../components/calendar/BranchFilter';
import Button from '../../components/common/Button';
import ListHeading from '../../components/common/ListHeading';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import { useSetParams } from '../../navigation/go';
import { useHeldDates } from '../../services/register';

interface Params {
  branchId?: string;
}

export default function HeldDatesScreen({ branchId }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const list = useHeldDates({ branchId });
  const shown = list.data?.slice(0, MOST_DATES_DECIDED) ?? [];
  const header = (
    <>
      {shown.length > 1 && (
        <ListHeading title={`${shown.length}${list.hasMore ? '+' : ''} dates to decide`}>
          <Button
            label="Excuse all"
            look="tinted"
            size="small"
            onPress={() => settleHeld('excuse', shown, branchId)}
          />
        </ListHeading>
      )}
      <BranchFilter value={branchId} onChange={chosen => setParams({ branchId: chosen })} />
    </>
  );
  return (
    <Screen title="Held absences" fixed>
      <PagedList
        list={list}
        header={header}
        empty={{
          icon: 'checkmark-done-outline',
          title: 'Nothing on hold',
          hint: 'When most of a branch has no check-in, or someone has yet to sign in, the absences wait here and cost nothing.',
        }}
        renderRow={held => <HeldDateCard held={held} />}
      />
    </Screen>
  );
}
