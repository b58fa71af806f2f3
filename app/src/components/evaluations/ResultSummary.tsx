import type { ReactElement } from 'react';
import type { EvaluationResult } from '@school-hr/core/contract/evaluationResults';
import { formatScore, scoreName, TOP_SCORE } from '@school-hr/core/rules/evaluation';
import { formatDate, formatRange } from '@school-hr/core/rules/format';
import Ring from '../charts/Ring';
import Badge, { type BadgeLook } from '../common/Badge';
import Card from '../common/Card';
import Columns from '../common/Columns';
import NameCell from '../common/NameCell';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { postOf } from './looks';
import ScoreMeter from './ScoreMeter';

function standingOf({ releasedOn, acknowledgedOn }: EvaluationResult): BadgeLook {
  if (acknowledgedOn) {
    return {
      label: `Acknowledged ${formatDate(acknowledgedOn)}`,
      tone: 'emerald',
      icon: 'checkmark',
    };
  }
  return releasedOn
    ? { label: `Released ${formatDate(releasedOn)}, not yet acknowledged`, tone: 'amber' }
    : { label: 'Not released', tone: 'grey', icon: 'lock-closed' };
}

export default function ResultSummary({ result }: { result: EvaluationResult }): ReactElement {
  const { cycle, person, criteria, evaluations } = result;
  const total = result.total ?? 0;
  const basis = evaluations.length > 1 ? `, the mean of ${evaluations.length} evaluations` : '';
  return (
    <>
      <Card tone="blue">
        <Row>
          <NameCell name={person.name} detail={postOf(person)} />
        </Row>
        <Row gap="lg">
          <Ring
            parts={[{ value: total, tone: 'blue' }]}
            whole={TOP_SCORE}
            figure={formatScore(total)}
            label={`Total ${formatScore(total)} out of ${TOP_SCORE}`}
          />
          <Stack gap="xs" grow>
            <Text kind="sheetTitle">{scoreName(total)}</Text>
            <Text kind="row">{cycle.name}</Text>
            <Text kind="caption" tone="quiet">
              {`${formatRange(cycle.periodStart, cycle.periodEnd)}\nOut of ${TOP_SCORE}${basis}`}
            </Text>
          </Stack>
        </Row>
        <Row gap="sm" wrap>
          <Badge {...standingOf(result)} />
          {evaluations.some(each => each.amendments.length) && (
            <Badge label="Amended" tone="orange" />
          )}
        </Row>
      </Card>
      <Card title="By criterion">
        {criteria.map(({ name, weight, levels, score, selfScore }) => (
          <CriterionResult
            key={name}
            title={`${name} · ${weight}%`}
            meaning={levels?.[(score ?? 0) - 1]}
            score={score}
            selfScore={selfScore}
          />
        ))}
      </Card>
    </>
  );
}

interface CriterionProps {
  title: string;
  meaning?: string;
  score: number | null;
  selfScore: number | null;
}

function CriterionResult({ title, meaning, score, selfScore }: CriterionProps): ReactElement {
  return (
    <Stack gap="xs">
      {selfScore === null ? (
        <ScoreMeter label={title} score={score} />
      ) : (
        <>
          <Text kind="row">{title}</Text>
          <Columns least={110}>
            <ScoreMeter label="Score" score={score} />
            <ScoreMeter label="Self-review" score={selfScore} tone="grey" />
          </Columns>
        </>
      )}
      {meaning ? (
        <Text kind="caption" tone="quiet">
          {meaning}
        </Text>
      ) : null}
    </Stack>
  );
}
