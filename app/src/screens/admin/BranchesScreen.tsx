import { type ReactElement } from 'react';
import { plural } from '@school-hr/core/rules/format';
import { describeWeek } from '@school-hr/core/rules/weekWords';
import AddBranchButton from '../../components/calendar/AddBranchButton';
import IconDisc from '../../components/common/IconDisc';
import ListHeading from '../../components/common/ListHeading';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import { go } from '../../navigation/go';
import { useBranches } from '../../services/branches';
import { useReach } from '../../store/profile';

export default function BranchesScreen(): ReactElement {
  const branches = useBranches();
  const mayAdd = useReach('institution.manage');
  return (
    <Screen title="Branches" fixed>
      <PagedList
        list={branches}
        header={
          mayAdd &&
          branches.data && (
            <ListHeading title={plural(branches.data.length, 'branch', 'branches')}>
              <AddBranchButton label="Add branch" size="small" />
            </ListHeading>
          )
        }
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
    </Screen>
  );
}
