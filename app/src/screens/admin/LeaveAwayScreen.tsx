import { useState, type ReactElement } from 'react';
import { date as dateField } from '@school-hr/core/contract/fields';
import { firstDayOf, monthOf, type IsoDate } from '@school-hr/core/rules/dates';
import { formatCount, formatDay } from '@school-hr/core/rules/format';
import BranchFilter from '../../components/calendar/BranchFilter';
import Button from '../../components/common/Button';
import ListHeading from '../../components/common/ListHeading';
import MonthGrid, { type DayMark } from '../../components/common/MonthGrid';
import MonthStepper from '../../components/common/MonthStepper';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import AbsenteeRow from '../../components/leave/AbsenteeRow';
import EnterLeaveSheet from '../../components/leave/EnterLeaveSheet';
import { go, useSetParams } from '../../navigation/go';
import { useAway, useAwayCounts } from '../../services/leave';
import { useProfile } from '../../store/profile';

interface Params {
  date?: string;
  branchId?: string;
}

export default function LeaveAwayScreen({ date: asked, branchId }: Params): ReactElement {
  const { today } = useProfile();
  const setParams = useSetParams<Params>();
  const [isEntering, setEntering] = useState(false);
  const date = dateField.catch(today).parse(asked);
  const month = monthOf(date);
  const counts = useAwayCounts({ month, branchId }).data?.dates;

  function markOf(day: IsoDate): DayMark | undefined {
    const people = counts?.find(count => count.date === day)?.people;
    const label = `${formatCount(people ?? 0)} away`;
    return people
      ? { label, note: people < 10 ? label : formatCount(people), tone: 'blue' }
      : undefined;
  }

  const header = (
    <>
      <BranchFilter value={branchId} onChange={chosen => setParams({ branchId: chosen })} />
      <MonthStepper
        month={month}
        onChange={next =>
          setParams({ date: next === monthOf(today) ? undefined : firstDayOf(next) })
        }
      />
      <MonthGrid
        month={month}
        selected={date}
        markOf={markOf}
        onPress={day => setParams({ date: day })}
      />
      <ListHeading title={formatDay(date)}>
        <Button label="Enter leave" icon="add" size="small" onPress={() => setEntering(true)} />
      </ListHeading>
    </>
  );
  return (
    <Screen title="Who is away" fixed>
      <PagedList
        list={useAway({ date, branchId })}
        header={header}
        empty={{
          icon: 'people-outline',
          title: 'Nobody is on leave',
          hint: 'Choose another day to see who is away.',
        }}
        renderRow={absentee => (
          <AbsenteeRow
            absentee={absentee}
            onPress={() => go('LeaveRequest', { id: absentee.id })}
          />
        )}
      />
      {isEntering && <EnterLeaveSheet date={date} onClose={() => setEntering(false)} />}
    </Screen>
  );
}
