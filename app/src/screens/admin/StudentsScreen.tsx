import { useState, type ReactElement } from 'react';
import type { Student } from '@school-hr/core/contract/students';
import Avatar from '../../components/common/Avatar';
import Button from '../../components/common/Button';
import BranchFilter from '../../components/calendar/BranchFilter';
import ListRow from '../../components/common/ListRow';
import NameCell from '../../components/common/NameCell';
import PagedList from '../../components/common/PagedList';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import SearchBox from '../../components/common/SearchBox';
import Stack from '../../components/common/Stack';
import type { Column } from '../../components/common/TableRow';
import ImportExport from '../../components/imports/ImportExport';
import ClassFilter from '../../components/students/ClassFilter';
import StudentSheet from '../../components/students/StudentSheet';
import { useSetParams } from '../../navigation/go';
import { skipToken } from '../../services/queries';
import { useClass, useStudents } from '../../services/students';

interface Params {
  q?: string;
  branchId?: string;
  classId?: string;
}

const COLUMNS: Column<Student>[] = [
  {
    title: 'Name',
    flex: 2.4,
    cell: student => <NameCell name={student.name} detail={student.email} />,
  },
  { title: 'Class', cell: student => student.className },
  { title: 'Roll number', cell: student => student.rollNo },
  { title: 'Branch', cell: student => student.branchName },
];

export default function StudentsScreen({ q, branchId, classId }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const [sheet, setSheet] = useState<{ student?: Student }>();
  const chosen = useClass(classId ? { id: classId } : skipToken).data;
  const header = (
    <>
      <Row gap="sm" wrap>
        <Button label="Add student" icon="add" size="small" onPress={() => setSheet({})} />
        <ImportExport kind="students" branchId={branchId} />
      </Row>
      <SearchBox
        label="Search name or roll number"
        initial={q}
        onSearch={text => setParams({ q: text })}
      />
      <Stack gap="none">
        <BranchFilter
          value={branchId}
          onChange={id => setParams({ branchId: id, classId: undefined })}
        />
        <ClassFilter
          branchId={branchId}
          chosen={chosen}
          onChange={id => setParams({ classId: id })}
        />
      </Stack>
    </>
  );
  return (
    <Screen title="Students" fixed broad>
      <PagedList
        list={useStudents({ q, branchId, classId })}
        header={header}
        empty={{
          icon: 'school-outline',
          title: 'No students here',
          hint: q ? 'Try another name, or other filters.' : 'Add a student, or import a list.',
        }}
        table={{ columns: COLUMNS, onPress: student => setSheet({ student }) }}
        renderRow={student => (
          <ListRow
            title={student.name}
            details={[student.className, `Roll ${student.rollNo}`]}
            leading={<Avatar name={student.name} />}
            onPress={() => setSheet({ student })}
          />
        )}
      />
      {sheet && (
        <StudentSheet
          {...sheet}
          suggested={{
            branchId: chosen?.branchId ?? branchId ?? '',
            className: chosen?.name ?? '',
          }}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}
