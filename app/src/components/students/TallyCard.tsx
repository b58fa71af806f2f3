import type { ReactElement } from 'react';
import type { Tally } from '@school-hr/core/contract/students';
import { plural, wholePercent } from '@school-hr/core/rules/format';
import Ring from '../charts/Ring';
import Card from '../common/Card';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';

interface Props {
  title: string;
  tally: Tally;
  onPress?(): void;
}

export default function TallyCard({
  title,
  tally: { present, marked, percent },
  onPress,
}: Props): ReactElement {
  const summary =
    marked > 0
      ? `Present on ${present} of ${plural(marked, 'day')} (${percent}%)`
      : 'No days marked';
  return (
    <Card onPress={onPress}>
      <Row gap="lg">
        <Ring
          parts={[
            { value: present, tone: 'emerald' },
            { value: marked - present, tone: 'red' },
          ]}
          whole={marked}
          figure={percent === null ? '–' : `${wholePercent(present, marked)}%`}
          label={summary}
        />
        <Stack gap="xs" grow>
          <Text kind="cardTitle">{title}</Text>
          <Text>{summary}</Text>
          <Text kind="caption" tone="quiet">
            Unmarked days do not count.
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
