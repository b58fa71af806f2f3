import { useState, type ReactElement } from 'react';
import type { BoardRow, Standing } from '@school-hr/core/contract/register';
import { formatDistance } from '@school-hr/core/rules/format';
import DaySheet from '../../components/attendance/DaySheet';
import { NOT_YET_IN, STANDING_LOOKS } from '../../components/attendance/standings';
import BranchFilter from '../../components/calendar/BranchFilter';
import Avatar from '../../components/common/Avatar';
import Badge from '../../components/common/Badge';
import FilterRow from '../../components/common/FilterRow';
import ListRow from '../../components/common/ListRow';
import NameCell from '../../components/common/NameCell';
import PagedList from '../../components/common/PagedList';
import Pills, { type Option } from '../../components/common/Pills';
import Screen from '../../components/common/Screen';
import type { Column } from '../../components/common/TableRow';
import StaffSearch from '../../components/people/StaffSearch';
import { useSetParams } from '../../navigation/go';
import { useBoard, useStandings } from '../../services/register';
import { useProfile } from '../../store/profile';

interface Params {
  q?: string;
  branchId?: string;
  standing?: Standing;
}

const badgeOf = ({ standing, hasRecord }: BoardRow): ReactElement => (
  <Badge {...(standing === 'absent' && !hasRecord ? NOT_YET_IN : STANDING_LOOKS[standing])} />
);

const COLUMNS: Column<BoardRow>[] = [
  { title: 'Name', flex: 3, cell: row => <NameCell name={row.name} detail={row.designation} /> },
  { title: 'Code', cell: row => row.code },
  { title: 'In', cell: row => row.checkInTime ?? '–' },
  { title: 'Out', cell: row => row.checkOutTime ?? '–' },
  {
    title: 'Distance',
    cell: row => (row.distanceM === null ? '–' : formatDistance(row.distanceM)),
  },
  { title: 'Status', flex: 1.6, cell: badgeOf },
];

function filtersFor(counts?: Record<Standing, number>): Option<Standing | undefined>[] {
  const filter = (value: Standing): Option<Standing> => ({
    value,
    label: STANDING_LOOKS[value].label,
    count: counts?.[value],
  });
  return [
    { value: undefined, label: 'Everyone' },
    { ...filter('present'), label: 'In', count: counts && counts.present + counts.late },
    { ...filter('absent'), label: NOT_YET_IN.label },
    ...(['late', 'outside', 'on_leave'] as const).map(filter),
    ...(['off', 'exempt'] as const).filter(value => counts?.[value]).map(filter),
  ];
}

export default function BoardScreen({ q, branchId, standing }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const { today } = useProfile();
  const [openId, setOpenId] = useState<string>();
  const header = (
    <>
      <StaffSearch q={q} />
      <FilterRow>
        <Pills
          label="Standing"
          options={filtersFor(useStandings({ branchId }).data)}
          value={standing}
          onChange={chosen => setParams({ standing: chosen })}
        />
        <BranchFilter value={branchId} onChange={chosen => setParams({ branchId: chosen })} />
      </FilterRow>
    </>
  );
  return (
    <Screen title="Today’s board" fixed broad>
      <PagedList
        list={useBoard({ q, branchId, standing })}
        header={header}
        empty={{
          icon: 'today-outline',
          title: 'Nobody here',
          hint:
            q || branchId || standing
              ? 'Try another name, or other filters.'
              : 'Staff appear here once they are added in People.',
        }}
        table={{ columns: COLUMNS, onPress: row => setOpenId(row.id) }}
        renderRow={row => (
          <ListRow
            title={row.name}
            details={[
              [row.checkInTime, row.checkOutTime].filter(Boolean).join(' – '),
              row.designation,
            ]}
            leading={<Avatar name={row.name} />}
            trailing={badgeOf(row)}
            onPress={() => setOpenId(row.id)}
          />
        )}
      />
      {openId && <DaySheet employeeId={openId} date={today} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
