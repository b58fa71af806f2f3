import type { ReactElement } from 'react';
import AttendanceTrend from '../../components/attendance/AttendanceTrend';
import HeldDatesCallout from '../../components/attendance/HeldDatesCallout';
import TodayCounts from '../../components/attendance/TodayCounts';
import BranchFilter from '../../components/calendar/BranchFilter';
import Columns from '../../components/common/Columns';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import FirstSteps from '../../components/dashboard/FirstSteps';
import Tiles from '../../components/dashboard/Tiles';
import EvaluationTasks from '../../components/evaluations/EvaluationTasks';
import { useSetParams } from '../../navigation/go';
import { useDashboard } from '../../services/dashboard';
import { useIsWide } from '../../theme';

interface Params {
  branchId?: string;
}

export default function DashboardScreen({ branchId }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const isWide = useIsWide();
  const trend = <AttendanceTrend branchId={branchId} />;
  return (
    <Screen title="Dashboard" broad>
      <BranchFilter value={branchId} onChange={chosen => setParams({ branchId: chosen })} />
      <Loaded query={useDashboard({ branchId })}>
        {dashboard => (
          <>
            {!dashboard.hasStaff && <FirstSteps hasBranch={dashboard.hasBranch} />}
            <HeldDatesCallout branchId={branchId} />
            <Columns least={300}>
              <TodayCounts counts={dashboard} branchId={branchId} />
              {isWide && trend}
            </Columns>
            <Tiles dashboard={dashboard} branchId={branchId} />
            <EvaluationTasks />
            {!isWide && trend}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
