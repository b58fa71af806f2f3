import type { ReactElement } from 'react';
import { monthOf, type IsoMonth } from '@school-hr/core/rules/dates';
import { formatMonth } from '@school-hr/core/rules/format';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import Loaded from '../../components/common/Loaded';
import MonthGrid from '../../components/common/MonthGrid';
import MonthStepper from '../../components/common/MonthStepper';
import Screen from '../../components/common/Screen';
import { markLook } from '../../components/students/markLook';
import TallyCard from '../../components/students/TallyCard';
import { useSetParams } from '../../navigation/go';
import { useStudentMonth } from '../../services/students';
import { useProfile } from '../../store/profile';

interface Params {
  month?: IsoMonth;
  /** Whom an admin is looking at. */
  studentId?: string;
}

export default function StudentAttendanceScreen({
  month: chosen,
  studentId,
}: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const thisMonth = monthOf(useProfile().today);
  const month = chosen ?? thisMonth;
  const query = useStudentMonth({ month, studentId });
  return (
    <Screen title={(studentId && query.data?.student.name) || 'Attendance'}>
      <MonthStepper
        month={month}
        max={thisMonth}
        onChange={picked => setParams({ month: picked })}
      />
      <Loaded query={query}>
        {data => {
          const marks = new Map(data.days.map(({ date, present }) => [date, markLook(present)]));
          return (
            <>
              <Card>
                <MonthGrid month={month} markOf={date => marks.get(date)} />
              </Card>
              <Columns least={300}>
                <TallyCard title={formatMonth(month)} tally={data.month} />
                <TallyCard title="Overall" tally={data.overall} />
              </Columns>
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
