import { useState, type ReactElement } from 'react';
import type { Person } from '@school-hr/core/contract/people';
import { plural } from '@school-hr/core/rules/format';
import BranchFilter from '../../components/calendar/BranchFilter';
import Button from '../../components/common/Button';
import ListHeading from '../../components/common/ListHeading';
import NameCell from '../../components/common/NameCell';
import PagedList from '../../components/common/PagedList';
import Pills from '../../components/common/Pills';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import SearchBox from '../../components/common/SearchBox';
import Stack from '../../components/common/Stack';
import type { Column } from '../../components/common/TableRow';
import ImportExport from '../../components/imports/ImportExport';
import EmploymentBadge from '../../components/people/EmploymentBadge';
import PersonDetail from '../../components/people/PersonDetail';
import PersonRow from '../../components/people/PersonRow';
import PersonSheet from '../../components/people/PersonSheet';
import { go, useSetParams } from '../../navigation/go';
import { showBanner } from '../../platform/banner';
import { ask } from '../../platform/dialog';
import { invite, useHeadcount, usePeople } from '../../services/people';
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

async function inviteNewcomers(count: number, branchId?: string): Promise<void> {
  const message = 'Everyone who has never signed in gets an e-mail that says how.';
  if (
    await ask({ title: `Invite ${plural(count, 'person', 'people')}?`, message, action: 'Send' })
  ) {
    const { invited } = await invite({ branchId });
    showBanner({ title: `${plural(invited, 'invitation')} on the way` });
  }
}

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
      <SearchBox
        label="Search name, code or department"
        initial={q}
        onSearch={text => setParams({ q: text })}
      />
      <Stack gap="none">
        <Pills
          label="Status"
          options={statuses}
          value={status}
          onChange={chosen => setParams({ status: chosen })}
        />
        <BranchFilter value={branchId} onChange={chosen => setParams({ branchId: chosen })} />
      </Stack>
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
