import { useState, type ReactElement } from 'react';
import type { Amendment } from '@school-hr/core/contract/evaluations';
import { formatScore } from '@school-hr/core/rules/evaluation';
import { formatDate } from '@school-hr/core/rules/format';
import Button from '../common/Button';
import Callout from '../common/Callout';
import WrittenAnswers from './WrittenAnswers';

export default function AmendmentNote({ on, by, reason, before }: Amendment): ReactElement {
  const [showsBefore, setShowsBefore] = useState(false);
  return (
    <Callout
      tone="orange"
      icon="create-outline"
      title={`Amended on ${formatDate(on)} by ${by}`}
      text={reason}
    >
      <Button
        label={`It was ${formatScore(before.total)} before`}
        icon={showsBefore ? 'chevron-up' : 'chevron-down'}
        look="link"
        tone="orange"
        size="small"
        onPress={() => setShowsBefore(!showsBefore)}
      />
      {showsBefore && <WrittenAnswers written={before} />}
    </Callout>
  );
}
