import type { ReactElement } from 'react';
import type { IsoDate } from '@school-hr/core/rules/dates';
import Badge from '../../components/common/Badge';
import Button from '../../components/common/Button';
import Callout from '../../components/common/Callout';
import CheckRow from '../../components/common/CheckRow';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import DatePicker from '../../components/form/DatePicker';
import ClassTeachers from '../../components/students/ClassTeachers';
import { markLook } from '../../components/students/markLook';
import RollCallFooter from '../../components/students/RollCallFooter';
import { useSetParams } from '../../navigation/go';
import { useMarking, useRollCall } from '../../services/rollCalls';
import { useProfile, useReach } from '../../store/profile';

interface Params {
  classId: string;
  date?: IsoDate;
}

export default function RollCallScreen({ classId, date: chosen }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const { today } = useProfile();
  const date = chosen ?? today;
  const query = useRollCall(classId, date);
  const rollCall = query.data ?? {
    classId,
    className: 'Class attendance',
    date,
    saved: null,
    students: [],
  };
  const marking = useMarking(rollCall, query.refetch);
  const colleague = rollCall.saved?.byName;

  const header = (
    <>
      {useReach('students.manage') && <ClassTeachers classId={classId} />}
      <DatePicker
        label="Date"
        value={date}
        max={today}
        onChange={picked => setParams({ date: picked })}
      />
      {marking.state === 'conflict' && (
        <Callout
          tone="amber"
          title={`${colleague} saved this class before you`}
          text="Your marks are shown, with theirs beside each student where you differ."
        >
          <Button label="Keep theirs" look="plain" size="small" onPress={marking.discard} />
        </Callout>
      )}
    </>
  );
  const footer = marking.students.length > 0 && (
    <RollCallFooter key={date} marking={marking} saved={rollCall.saved} />
  );
  return (
    <Screen title={rollCall.className} fixed footer={footer}>
      <PagedList
        list={{ ...query, data: query.data && marking.students, hasMore: false, loadMore() {} }}
        header={header}
        empty={{
          icon: 'school-outline',
          title: 'No students',
          hint: 'An admin adds them under Students.',
        }}
        renderRow={({ id, name, rollNo, present, theirs }) => (
          <CheckRow
            title={name}
            details={[
              `Roll ${rollNo}`,
              theirs !== undefined && `${colleague}: ${markLook(theirs).label}`,
            ]}
            trailing={<Badge {...markLook(present)} />}
            checked={present}
            onChange={() => marking.toggle(id)}
          />
        )}
      />
    </Screen>
  );
}
