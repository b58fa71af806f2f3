import type { ReactElement } from 'react';
import { plural } from '@school-hr/core/rules/format';
import { go } from '../../navigation/go';
import { useEvaluationTasks } from '../../services/evaluationTasks';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';
import Stack from '../common/Stack';
import { dueText } from './looks';

/** Forms to fill and results to acknowledge. Nothing is drawn while there are none. */
export default function EvaluationTasks({
  withFinished,
}: {
  /** Also lists the open cycles in which every form has been submitted. */
  withFinished?: boolean;
}): ReactElement | null {
  const { cycles = [], results = [] } = useEvaluationTasks({}).data ?? {};
  const listed = cycles.filter(cycle => withFinished || cycle.toDo > 0);
  if (listed.length + results.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm">
      {results.map(({ id, cycleName }) => (
        <ListRow
          key={id}
          title="Your result is ready to read"
          details={[cycleName]}
          leading={<IconDisc icon="ribbon-outline" tone="emerald" />}
          onPress={() => go('Evaluation', { id })}
        />
      ))}
      {listed.map(cycle => (
        <ListRow
          key={cycle.id}
          title={
            cycle.toDo
              ? `${plural(cycle.toDo, 'evaluation form')} to fill`
              : `${plural(cycle.done, 'form')} submitted`
          }
          details={[cycle.name, cycle.toDo > 0 && dueText(cycle)]}
          leading={<IconDisc icon={cycle.toDo ? 'create-outline' : 'checkmark'} />}
          onPress={() => go('ScoringList', { cycleId: cycle.id })}
        />
      ))}
    </Stack>
  );
}
