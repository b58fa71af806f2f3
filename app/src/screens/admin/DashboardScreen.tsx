import type { ReactElement } from 'react';
import AttendanceTrend from '../../components/attendance/AttendanceTrend';
import HeldDatesCallout from '../../components/attendance/HeldDatesCallout';
import TodayCounts from '../../components/attendance/TodayCounts';
import BranchFilter from '../../components/calendar/BranchFilter';
import Columns from '../../components/common/Columns';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import FirstSteps from '../../components/dashboard/FirstSteps';
import Newcomers from '../../components/dashboard/Newcomers';
import OwnCheckIn from '../../components/dashboard/OwnCheckIn';
import Tiles from '../../components/dashboard/Tiles';
import EvaluationTasks from '../../components/evaluations/EvaluationTasks';
import { useSetParams } from '../../navigation/go';
import { isEmployee } from '../../navigation/screen';
import { useDashboard } from '../../services/dashboard';
import { useProfile } from '../../store/profile';
import { useIsWide } from '../../theme';

interface Params {
  branchId?: string;
}

export default function DashboardScreen({ branchId }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const isOnStaff = isEmployee(useProfile());
  const isWide = useIsWide();
  const trend = <AttendanceTrend branchId={branchId} />;
  return (
    <Screen title="Dashboard" broad>
      <BranchFilter value={branchId} onChange={chosen => setParams({ branchId: chosen })} />
      <Loaded query={useDashboard({ branchId })}>
        {dashboard => (
          <>
            {!dashboard.hasStaff && <FirstSteps hasBranch={dashboard.hasBranch} />}
            {isOnStaff && <OwnCheckIn />}
            <HeldDatesCallout branchId={branchId} />
            <Columns least={300}>
              <TodayCounts counts={dashboard} branchId={branchId} />
              {isWide && trend}
            </Columns>
            <Tiles dashboard={dashboard} branchId={branchId} />
            <Newcomers branchId={branchId} />
            <EvaluationTasks />
            {!isWide && trend}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
