import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Person } from '@school-hr/core/contract/people';
import { plural } from '@school-hr/core/rules/format';
import BranchFilter from '../../components/calendar/BranchFilter';
import Button from '../../components/common/Button';
import FilterRow from '../../components/common/FilterRow';
import ListHeading from '../../components/common/ListHeading';
import NameCell from '../../components/common/NameCell';
import PagedList from '../../components/common/PagedList';
import Pills from '../../components/common/Pills';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import type { Column } from '../../components/common/TableRow';
import ImportExport from '../../components/imports/ImportExport';
import EmploymentBadge from '../../components/people/EmploymentBadge';
import { inviteNewcomers } from '../../components/people/inviteNewcomers';
import PersonDetail from '../../components/people/PersonDetail';
import PersonRow from '../../components/people/PersonRow';
import PersonSheet from '../../components/people/PersonSheet';
import StaffSearch from '../../components/people/StaffSearch';
import { go, useSetParams } from '../../navigation/go';
import { useHeadcount, usePeople } from '../../services/people';
import { useIsWide } from '../../theme';

interface Params {
  q?: string;
  branchId?: string;
  status?: Person['status'];
  /** Whose details the pane shows. */
  open?: string;
}

const COLUMNS: Column<Person>[] = [
  {
    title: 'Name',
    flex: 2.4,
    cell: person => <NameCell name={person.name} detail={person.designation} />,
  },
  { title: 'Code', cell: person => person.code },
  { title: 'Department', flex: 1.4, cell: person => person.department },
  { title: 'Branch', flex: 1.4, cell: person => person.branchName },
  { title: 'Status', cell: person => <EmploymentBadge person={person} /> },
];

export default function PeopleScreen({
  q,
  branchId,
  status = 'active',
  open,
}: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const [isAdding, setAdding] = useState(false);
  const heads = useHeadcount({ branchId }).data;
  const pane = useIsWide() && open && (
    <PersonDetail key={open} id={open} onDeleted={() => setParams({ open: undefined })} />
  );
  const statuses = [
    { value: 'active', label: 'Active', count: heads?.active },
    { value: 'inactive', label: 'Inactive', count: heads?.inactive },
  ] as const;

  const header = (
    <>
      <ListHeading title={heads ? plural(heads[status], 'employee') : 'Employees'}>
        <Button label="Add employee" icon="add" size="small" onPress={() => setAdding(true)} />
      </ListHeading>
      <Row gap="sm" wrap>
        <Stack style={styles.search}>
          <StaffSearch q={q} />
        </Stack>
        <ImportExport kind="people" branchId={branchId} />
        {heads?.neverSignedIn ? (
          <Button
            label="Invite all"
            look="tinted"
            size="small"
            onPress={() => inviteNewcomers(heads.neverSignedIn, branchId)}
          />
        ) : null}
      </Row>
      <FilterRow>
        <Pills
          label="Status"
          options={statuses}
          value={status}
          onChange={chosen => setParams({ status: chosen })}
        />
        <BranchFilter value={branchId} onChange={chosen => setParams({ branchId: chosen })} />
      </FilterRow>
    </>
  );
  return (
    <Screen title="People" fixed broad pane={pane}>
      <PagedList
        list={usePeople({ q, branchId, status })}
        header={header}
        empty={{
          icon: 'people-outline',
          title: 'Nobody here',
          hint: q
            ? 'Try another name, or other filters.'
            : 'Add an employee, or change the filters.',
        }}
        table={{
          columns: pane ? COLUMNS.slice(0, 3) : COLUMNS,
          selectedId: open,
          onPress: ({ id }) => setParams({ open: id === open ? undefined : id }),
        }}
        renderRow={person => (
          <PersonRow person={person} onPress={() => go('Person', { id: person.id })} />
        )}
      />
      {isAdding && <PersonSheet suggested={{ branchId }} onClose={() => setAdding(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 1, flexShrink: 1, flexBasis: 320 } });
