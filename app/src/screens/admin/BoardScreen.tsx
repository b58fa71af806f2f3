import type { ReactElement } from 'react';
import { STANDINGS, type Standing } from '@school-hr/core/contract/register';
import { STANDING_LOOKS } from '../../components/attendance/standings';
import BranchFilter from '../../components/calendar/BranchFilter';
import Avatar from '../../components/common/Avatar';
import Badge from '../../components/common/Badge';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Pills from '../../components/common/Pills';
import Screen from '../../components/common/Screen';
import SearchBox from '../../components/common/SearchBox';
import { go, useSetParams } from '../../navigation/go';
import { useBoard } from '../../services/register';

interface Params {
  q?: string;
  branchId?: string;
  standing?: Standing;
}

const FILTERS = [
  { value: undefined, label: 'Everyone' },
  ...STANDINGS.map(value => ({ value, label: STANDING_LOOKS[value].label })),
];

export default function BoardScreen({ q, branchId, standing }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const header = (
    <>
      <SearchBox label="Search staff" initial={q} onSearch={text => setParams({ q: text })} />
      <Pills
        label="Standing"
        options={FILTERS}
        value={standing}
        onChange={chosen => setParams({ standing: chosen })}
      />
      <BranchFilter value={branchId} onChange={chosen => setParams({ branchId: chosen })} />
    </>
  );
  return (
    <Screen title="Today’s board" fixed>
      <PagedList
        list={useBoard({ q, branchId, standing })}
        header={header}
        empty={{
          icon: 'today-outline',
          title: 'Nobody here',
          hint: 'Choose another filter to see the rest of the staff.',
        }}
        renderRow={row => (
          <ListRow
            title={row.name}
            details={[row.designation, row.checkInTime]}
            leading={<Avatar name={row.name} />}
            trailing={<Badge {...STANDING_LOOKS[row.standing]} />}
            onPress={() => go('Person', { id: row.id })}
          />
        )}
      />
    </Screen>
  );
}
