import type { ReactElement } from 'react';
import { date as dateField } from '@school-hr/core/contract/fields';
import { monthOf } from '@school-hr/core/rules/dates';
import DaySheet from '../../components/attendance/DaySheet';
import MonthSummary from '../../components/attendance/MonthSummary';
import Awaiting from '../../components/common/Awaiting';
import IconDisc from '../../components/common/IconDisc';
import ListRow from '../../components/common/ListRow';
import Loaded from '../../components/common/Loaded';
import MonthStepper from '../../components/common/MonthStepper';
import Screen from '../../components/common/Screen';
import { go, useSetParams } from '../../navigation/go';
import { useShownMonth } from '../../navigation/useShownMonth';
import { useAttendanceMonth, useDayOf } from '../../services/attendance';
import { skipToken } from '../../services/queries';
import { useProfile } from '../../store/profile';

interface Params {
  employeeId?: string;
  month?: string;
  /** The day whose sheet is open. */
  date?: string;
  /** A record or a correction, which stands for its employee and date. */
  refId?: string;
}

export default function MyAttendanceScreen({ refId, ...params }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const profile = useProfile();
  const referred = useDayOf(refId ? { id: refId } : skipToken);
  const wanted: Params | undefined = refId ? referred.data : params;
  const employeeId = wanted?.employeeId === profile.employeeId ? undefined : wanted?.employeeId;
  const date = dateField.safeParse(wanted?.date).data;
  const month = useShownMonth(date ? monthOf(date) : wanted?.month);
  const query = useAttendanceMonth(wanted ? { employeeId, month } : skipToken);
  const show = (change: Params): void =>
    setParams({ employeeId, month, date: undefined, refId: undefined, ...change });

  return (
    <Screen title={employeeId ? (query.data?.employeeName ?? 'Attendance') : 'My attendance'}>
      <MonthStepper month={month} onChange={chosen => show({ month: chosen })} />
      {wanted ? (
        <Loaded query={query}>
          {summary => (
            <>
              <MonthSummary {...summary} month={month} onOpen={chosen => show({ date: chosen })} />
              <ListRow
                title="Corrections"
                details={['Every request, and what was decided']}
                leading={<IconDisc icon="create-outline" />}
                onPress={() =>
                  go('Corrections', { employeeId: employeeId ?? profile.employeeId ?? undefined })
                }
              />
            </>
          )}
        </Loaded>
      ) : (
        <Awaiting query={referred} />
      )}
      {date && <DaySheet key={date} employeeId={employeeId} date={date} onClose={() => show({})} />}
    </Screen>
  );
}
