import { useState, type ReactElement } from 'react';
import { go } from '../../navigation/go';
import { downloadResult, useResult } from '../../services/evaluations';
import Button from '../common/Button';
import Callout from '../common/Callout';
import Loaded from '../common/Loaded';
import Screen from '../common/Screen';
import PaperButtons from '../shared/PaperButtons';
import AcknowledgeSheet from './AcknowledgeSheet';
import EvaluationCard from './EvaluationCard';
import ResultSummary from './ResultSummary';
import Trend from './Trend';

/** A whole screen: a person's result, as they see it after release and an admin before it. */
export default function ResultView({ id }: { id: string }): ReactElement {
  const query = useResult({ id });
  const [isAnswering, setAnswering] = useState(false);
  const footer = query.data?.may.answer && (
    <Button
      label={query.data.acknowledgedOn ? 'Reply' : 'Acknowledge'}
      look={query.data.acknowledgedOn ? 'tinted' : 'solid'}
      onPress={() => setAnswering(true)}
    />
  );
  return (
    <Screen title="Evaluation" footer={footer}>
      <Loaded query={query}>
        {result => (
          <>
            <ResultSummary result={result} />
            {result.reply ? (
              <Callout
                icon="chatbox-outline"
                title={`Reply from ${result.person.name}`}
                text={result.reply}
              />
            ) : null}
            {result.evaluations.concat(result.selfReview ?? []).map(evaluation => (
              <EvaluationCard
                key={evaluation.id}
                evaluation={evaluation}
                criteria={result.criteria}
                brief={evaluation.isSelf || result.evaluations.length === 1}
              />
            ))}
            <Trend results={result.trend} />
            <PaperButtons
              onPrintView={() => go('EvaluationPrint', { id })}
              onPdf={() => downloadResult({ id })}
            />
            {isAnswering && (
              <AcknowledgeSheet id={id} result={result} onClose={() => setAnswering(false)} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
