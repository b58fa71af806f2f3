import { useState, type ReactElement } from 'react';
import type { Criterion } from '@school-hr/core/contract/cycles';
import type { Evaluation } from '@school-hr/core/contract/evaluations';
import { goBack } from '../../navigation/go';
import { removeEvaluation } from '../../services/evaluations';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Callout from '../common/Callout';
import Card from '../common/Card';
import DeleteButton from '../common/DeleteButton';
import NameCell from '../common/NameCell';
import Row from '../common/Row';
import AmendmentNote from './AmendmentNote';
import { UNSUBMITTED } from './looks';
import ReturnSheet from './ReturnSheet';
import ReviseSheet from './ReviseSheet';
import Standing from './Standing';
import WrittenAnswers from './WrittenAnswers';

interface Props {
  evaluation: Evaluation;
  criteria: Criterion[];
  brief?: boolean;
}

/** One form to read, with whatever this user may do to it. */
export default function EvaluationCard({ evaluation, criteria, brief }: Props): ReactElement {
  const { id, evaluatorName, isSelf, submitted, returnReason, amendments, may } = evaluation;
  const [sheet, setSheet] = useState<'revise' | 'return'>();
  const closeSheet = (): void => setSheet(undefined);
  const mayRevise = may.edit || may.amend;
  return (
    <Card>
      <Row>
        <NameCell
          name={evaluatorName}
          detail={isSelf ? 'Self-review, not part of the total' : 'Evaluator'}
        />
        <Standing total={evaluation.total} badge={submitted ? undefined : UNSUBMITTED} />
      </Row>
      {returnReason ? <Callout tone="amber" title="Returned" text={returnReason} /> : null}
      <WrittenAnswers written={evaluation} brief={brief} />
      {amendments.map((amendment, index) => (
        <AmendmentNote key={index} {...amendment} />
      ))}
      {(mayRevise || may.return || may.remove) && (
        <ButtonRow>
          {may.remove && (
            <DeleteButton
              thing={`${evaluatorName}’s form`}
              consequence="What they wrote is lost, and they are no longer this person’s evaluator."
              onDelete={() => removeEvaluation({ id }).then(goBack)}
            />
          )}
          {may.return && <Button label="Return" look="tinted" onPress={() => setSheet('return')} />}
          {mayRevise && (
            <Button
              label={may.amend ? 'Amend' : 'Edit'}
              look="tinted"
              onPress={() => setSheet('revise')}
            />
          )}
        </ButtonRow>
      )}
      {sheet === 'revise' && (
        <ReviseSheet evaluation={evaluation} criteria={criteria} onClose={closeSheet} />
      )}
      {sheet === 'return' && <ReturnSheet evaluation={evaluation} onClose={closeSheet} />}
    </Card>
  );
}
