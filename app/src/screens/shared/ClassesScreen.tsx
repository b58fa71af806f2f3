import type { ReactElement } from 'react';
import { classRoutes } from '@school-hr/core/contract/classes';
import { plural } from '@school-hr/core/rules/format';
import BranchFilter from '../../components/calendar/BranchFilter';
import Badge, { type BadgeLook } from '../../components/common/Badge';
import DraftCard from '../../components/common/DraftCard';
import IconDisc from '../../components/common/IconDisc';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import SearchBox from '../../components/common/SearchBox';
import { go, useSetParams } from '../../navigation/go';
import { useDrafts } from '../../services/drafts';
import { useFetchTime } from '../../services/queries';
import { useClasses } from '../../services/students';
import { useProfile, useReach } from '../../store/profile';

interface Params {
  q?: string;
  branchId?: string;
}

const MARKED: BadgeLook = { label: 'Marked today', tone: 'emerald', icon: 'checkmark' };
const UNMARKED: BadgeLook = { label: 'Not marked', tone: 'grey' };

export default function ClassesScreen({ q, branchId }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const manages = useReach('students.manage');
  const list = useClasses({ q, branchId });
  const isFromToday = useFetchTime(list)?.date === useProfile().today;
  const header = (
    <>
      {useDrafts(classRoutes.mark).map(draft => {
        const { classId, date, marks } = draft.input;
        const present = marks.filter(mark => mark.present).length;
        return (
          <DraftCard
            key={draft.key}
            draft={draft}
            text={`${present} present, ${marks.length - present} absent`}
            onEdit={() => go('RollCall', { classId, date })}
          />
        );
      })}
      {manages && (
        <>
          <SearchBox label="Search classes" initial={q} onSearch={text => setParams({ q: text })} />
          <BranchFilter value={branchId} onChange={id => setParams({ branchId: id })} />
        </>
      )}
    </>
  );
  const hint = manages
    ? 'A class appears once it has a student.'
    : 'Ask an admin to assign you to a class.';
  return (
    <Screen title="Class attendance" fixed>
      <PagedList
        list={list}
        header={header}
        empty={{
          icon: 'school-outline',
          title: 'No classes',
          hint: q ? 'Try another name.' : hint,
        }}
        renderRow={({ id, name, students, branchName, teachers, markedToday }) => (
          <ListRow
            title={name}
            details={[
              plural(students, 'student'),
              manages === 'institution' && branchName,
              manages && (teachers.map(teacher => teacher.name).join(', ') || 'No teacher'),
            ]}
            leading={<IconDisc icon="school-outline" />}
            trailing={<Badge {...(markedToday && isFromToday ? MARKED : UNMARKED)} />}
            onPress={() => go('RollCall', { classId: id })}
          />
        )}
      />
    </Screen>
  );
}
