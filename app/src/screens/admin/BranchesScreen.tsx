import { useState, type ReactElement } from 'react';
import type { Branch } from '@school-hr/core/contract/branches';
import { formatDistance } from '@school-hr/core/rules/format';
import BranchSheet from '../../components/calendar/BranchSheet';
import IconButton from '../../components/common/IconButton';
import IconDisc from '../../components/common/IconDisc';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import { useBranches } from '../../services/branches';
import { useReach } from '../../store/profile';

export default function BranchesScreen(): ReactElement {
  const [sheet, setSheet] = useState<{ branch?: Branch }>();
  const mayAdd = useReach('institution.manage');
  return (
    <Screen
      title="Branches"
      fixed
      actions={mayAdd && <IconButton icon="add" label="Add branch" onPress={() => setSheet({})} />}
    >
      <PagedList
        list={useBranches()}
        empty={{
          icon: 'business-outline',
          title: 'No branches yet',
          hint: 'Add the campus where staff check in.',
        }}
        renderRow={branch => (
          <ListRow
            title={branch.name}
            details={[
              `Starts ${branch.workStart}`,
              `${branch.graceMin} min grace`,
              `${formatDistance(branch.radiusM)} radius`,
            ]}
            leading={<IconDisc icon="business-outline" />}
            onPress={() => setSheet({ branch })}
          />
        )}
      />
      {sheet && <BranchSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
