import type { ReactElement } from 'react';
import TodayCounts from '../../components/attendance/TodayCounts';
import BranchFilter from '../../components/calendar/BranchFilter';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import FirstSteps from '../../components/dashboard/FirstSteps';
import { useSetParams } from '../../navigation/go';
import { useDashboard } from '../../services/dashboard';

interface Params {
  branchId?: string;
}

export default function DashboardScreen({ branchId }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  return (
    <Screen title="Dashboard" broad>
      <BranchFilter value={branchId} onChange={chosen => setParams({ branchId: chosen })} />
      <Loaded query={useDashboard({ branchId })}>
        {dashboard => (
          <>
            {!dashboard.hasStaff && <FirstSteps hasBranch={dashboard.hasBranch} />}
            <TodayCounts counts={dashboard} branchId={branchId} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
