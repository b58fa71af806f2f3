import type { ReactElement } from 'react';
import type { Written } from '@school-hr/core/contract/evaluations';
import { scoreName } from '@school-hr/core/rules/evaluation';
import Fact from '../common/Fact';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Goals from './Goals';

export default function WrittenAnswers({ written }: { written: Written }): ReactElement {
  const { scores, comment, goals } = written;
  return (
    <>
      {comment ? <Text selectable>{comment}</Text> : null}
      {scores.map(({ criterion, score, comment: remark }) => (
        <Stack key={criterion} gap="none">
          <Fact label={criterion} value={score ? `${scoreName(score)} · ${score}` : 'Not scored'} />
          {remark ? <Text selectable>{`“${remark}”`}</Text> : null}
        </Stack>
      ))}
      {scores.length === 0 && <Text tone="quiet">Nothing has been scored yet.</Text>}
      <Goals title="Goals" goals={goals} />
    </>
  );
}
