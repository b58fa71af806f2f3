import type { ComponentProps, ReactElement } from 'react';
import Avatar from '../common/Avatar';
import Badge from '../common/Badge';
import ListRow from '../common/ListRow';
import EvaluationCard from './EvaluationCard';

/** A form shown outside a result, under whom and which cycle it is about. */
export default function LoneEvaluation(card: ComponentProps<typeof EvaluationCard>): ReactElement {
  const { employeeName, cycleName, submitted } = card.evaluation;
  return (
    <>
      <ListRow
        title={employeeName}
        details={[cycleName]}
        leading={<Avatar name={employeeName} />}
        trailing={submitted && <Badge label="Submitted" tone="emerald" icon="checkmark" />}
      />
      <EvaluationCard {...card} />
    </>
  );
}
