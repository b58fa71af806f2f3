import type { ReactElement } from 'react';
import type { Written } from '@school-hr/core/contract/evaluations';
import { scoreName } from '@school-hr/core/rules/evaluation';
import Fact from '../common/Fact';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Goals from './Goals';

interface Props {
  written: Written;
  /** Leaves out the scores that have no comment, where bars already show them. */
  brief?: boolean;
}

export default function WrittenAnswers({ written, brief }: Props): ReactElement {
  const { scores, comment, goals } = written;
  const shown = scores.filter(each => !brief || each.comment);
  return (
    <>
      {comment ? <Text selectable>{comment}</Text> : null}
      {shown.map(({ criterion, score, comment: remark }) => (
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
