import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Criterion } from '@school-hr/core/contract/cycles';
import { formatScore, pointsOf, scoreName, totalOf } from '@school-hr/core/rules/evaluation';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import type { ScoreForm } from './scoreForm';

interface Props {
  form: ScoreForm;
  criteria: Criterion[];
  note: string;
}

export default function LiveTotal({ form, criteria, note }: Props): ReactElement {
  const marks = useWatch({ control: form.control, name: 'scores' }).map(({ score }) => score);
  const total = totalOf(pointsOf(criteria, marks));
  return (
    <Row>
      <Stack gap="none" grow>
        <Text kind="row">
          {total
            ? `Total · ${scoreName(total)}`
            : `${marks.filter(Boolean).length} of ${criteria.length} scored`}
        </Text>
        <Text kind="caption" tone="quiet">
          {note}
        </Text>
      </Stack>
      <Text kind="figure" tone={total ? 'blue' : 'quiet'} aria-live="polite">
        {formatScore(total)}
      </Text>
    </Row>
  );
}
