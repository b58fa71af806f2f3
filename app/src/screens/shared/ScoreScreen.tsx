import type { ReactElement } from 'react';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import DraftForm from '../../components/evaluations/DraftForm';
import LoneEvaluation from '../../components/evaluations/LoneEvaluation';
import { useScoreSheet } from '../../services/evaluations';

export default function ScoreScreen({
  cycleId,
  employeeId,
}: {
  cycleId: string;
  employeeId: string;
}): ReactElement {
  const query = useScoreSheet({ id: cycleId, employeeId });
  const sheet = query.data;
  const written = sheet?.evaluation;
  if (sheet && (!written || (written.may.edit && !written.submitted))) {
    // Until the first score an admin can still change the criteria, and the form then starts afresh.
    const key = [employeeId, ...sheet.cycle.criteria.map(({ name }) => name)].join();
    return <DraftForm key={key} sheet={sheet} />;
  }
  return (
    <Screen title="Evaluation">
      <Loaded query={query}>
        {({ evaluation, cycle }) =>
          evaluation && <LoneEvaluation evaluation={evaluation} criteria={cycle.criteria} />
        }
      </Loaded>
    </Screen>
  );
}
