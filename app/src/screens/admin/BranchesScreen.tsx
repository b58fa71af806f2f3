import { useState, type ReactElement } from 'react';
import { describeWeek } from '@school-hr/core/rules/weekWords';
import BranchSheet from '../../components/calendar/BranchSheet';
import IconButton from '../../components/common/IconButton';
import IconDisc from '../../components/common/IconDisc';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import { go } from '../../navigation/go';
import { useBranches } from '../../services/branches';
import { useReach } from '../../store/profile';

export default function BranchesScreen(): ReactElement {
  const [isAdding, setAdding] = useState(false);
  const mayAdd = useReach('institution.manage');
  return (
    <Screen
      title="Branches"
      fixed
      actions={
        mayAdd && <IconButton icon="add" label="Add branch" onPress={() => setAdding(true)} />
      }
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
            details={[describeWeek(branch.week, branch.weekdayOffs), `Starts ${branch.workStart}`]}
            leading={<IconDisc icon="business-outline" />}
            onPress={() => go('Branch', { id: branch.id })}
          />
        )}
      />
      {isAdding && <BranchSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
