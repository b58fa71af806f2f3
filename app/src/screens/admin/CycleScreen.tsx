import { useState, type ReactElement } from 'react';
import { formatCount, plural } from '@school-hr/core/rules/format';
import BranchFilter from '../../components/calendar/BranchFilter';
import Awaiting from '../../components/common/Awaiting';
import Columns from '../../components/common/Columns';
import IconButton from '../../components/common/IconButton';
import IconDisc from '../../components/common/IconDisc';
import ListRow from '../../components/common/ListRow';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import CycleActions from '../../components/evaluations/CycleActions';
import CycleCharts from '../../components/evaluations/CycleCharts';
import CycleProgress from '../../components/evaluations/CycleProgress';
import CycleSheet from '../../components/evaluations/CycleSheet';
import { go, useSetParams } from '../../navigation/go';
import { useOverview, useScoringProgress } from '../../services/evaluations';

interface Params {
  id: string;
  branchId?: string;
}

export default function CycleScreen({ id, branchId }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const [isEditing, setEditing] = useState(false);
  const progress = useScoringProgress({ id });
  const overviewQuery = useOverview({ id, branchId });
  if (!progress.data) {
    return (
      <Screen title="Cycle">
        <Awaiting query={progress} />
      </Screen>
    );
  }
  const { cycle, toDo, done } = progress.data;
  const stages = overviewQuery.data?.stages;
  const edit = cycle.may.edit && cycle.state === 'open' && (
    <IconButton icon="create-outline" label="Edit cycle" onPress={() => setEditing(true)} />
  );
  return (
    <Screen title="Cycle" broad actions={edit}>
      {!cycle.branchId && (
        <BranchFilter value={branchId} onChange={chosen => setParams({ branchId: chosen })} />
      )}
      <Loaded query={overviewQuery}>
        {overview => (
          <>
            <CycleProgress
              cycle={cycle}
              overview={overview}
              onStage={stage => go('CyclePeople', { id, branchId, stage })}
            />
            <Columns least={300}>
              {toDo + done > 0 && (
                <ListRow
                  title={toDo ? `${plural(toDo, 'form')} for you to fill` : 'Your forms'}
                  details={[`${formatCount(done)} submitted`]}
                  leading={<IconDisc icon="create-outline" />}
                  onPress={() => go('ScoringList', { cycleId: id })}
                />
              )}
              <ListRow
                title="People and evaluators"
                details={['Who is missing, and who has acknowledged']}
                leading={<IconDisc icon="people-outline" />}
                onPress={() => go('CyclePeople', { id, branchId })}
              />
            </Columns>
            <CycleActions cycle={cycle} overview={overview} branchId={branchId} />
            <CycleCharts overview={overview} />
          </>
        )}
      </Loaded>
      {isEditing && (
        <CycleSheet
          cycle={cycle}
          mayDelete={stages && stages.released + stages.acknowledged === 0}
          onClose={() => setEditing(false)}
        />
      )}
    </Screen>
  );
}
