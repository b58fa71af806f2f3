import type { ReactElement } from 'react';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Section from '../common/Section';
import Text from '../common/Text';

export default function Goals({
  title,
  goals,
}: {
  title: string;
  goals: string[];
}): ReactElement | null {
  return goals.length ? (
    <Section title={title}>
      {goals.map((goal, index) => (
        <Row key={index} gap="sm" align="flex-start">
          <Icon name="flag-outline" tone="blue" size={18} />
          <Text grow>{goal}</Text>
        </Row>
      ))}
    </Section>
  ) : null;
}
