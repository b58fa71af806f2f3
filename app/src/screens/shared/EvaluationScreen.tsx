import type { ReactElement } from 'react';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import LoneEvaluation from '../../components/evaluations/LoneEvaluation';
import ResultView from '../../components/evaluations/ResultView';
import { useEvaluation } from '../../services/evaluations';
import ScoreScreen from './ScoreScreen';

/** The form for whoever has still to fill it, the result for whoever may read it, else the form to read. */
export default function EvaluationScreen({ id }: { id: string }): ReactElement {
  const query = useEvaluation({ id });
  const { data } = query;
  if (data?.may.edit && !data.submitted) {
    return <ScoreScreen cycleId={data.cycleId} employeeId={data.employeeId} />;
  }
  if (data?.may.readResult) {
    return <ResultView id={id} />;
  }
  return (
    <Screen title="Evaluation">
      <Loaded query={query}>
        {evaluation => <LoneEvaluation evaluation={evaluation} criteria={evaluation.criteria} />}
      </Loaded>
    </Screen>
  );
}
