import { useState, type ReactElement } from 'react';
import { formatRange } from '@school-hr/core/rules/format';
import Badge from '../../components/common/Badge';
import Button from '../../components/common/Button';
import IconDisc from '../../components/common/IconDisc';
import ListHeading from '../../components/common/ListHeading';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import CycleSheet from '../../components/evaluations/CycleSheet';
import EvaluationTasks from '../../components/evaluations/EvaluationTasks';
import { cycleLook, dueText } from '../../components/evaluations/looks';
import { go } from '../../navigation/go';
import { useCycles } from '../../services/evaluations';
import { useProfile } from '../../store/profile';

export default function CyclesScreen(): ReactElement {
  const { today } = useProfile();
  const [isAdding, setAdding] = useState(false);
  const header = (
    <>
      <EvaluationTasks />
      <ListHeading title="Cycles">
        <Button label="New cycle" icon="add" size="small" onPress={() => setAdding(true)} />
      </ListHeading>
    </>
  );
  return (
    <Screen title="Evaluations" fixed>
      <PagedList
        list={useCycles({})}
        header={header}
        empty={{
          icon: 'podium-outline',
          title: 'No cycles yet',
          hint: 'A cycle sets the period and the criteria on which staff are scored. Start with New cycle.',
        }}
        renderRow={cycle => (
          <ListRow
            title={cycle.name}
            details={[
              (cycle.state === 'open' && dueText(cycle)) ||
                formatRange(cycle.periodStart, cycle.periodEnd),
              cycle.branchName,
            ]}
            leading={<IconDisc icon="podium-outline" tone={cycleLook(cycle, today).tone} />}
            trailing={<Badge {...cycleLook(cycle, today)} />}
            onPress={() => go('Cycle', { id: cycle.id })}
          />
        )}
      />
      {isAdding && <CycleSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
