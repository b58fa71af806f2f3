import type { ReactElement } from 'react';
import { STAGES, type Cycle, type Overview, type Stage } from '@school-hr/core/contract/cycles';
import { formatCount, formatRange, plural } from '@school-hr/core/rules/format';
import { useProfile } from '../../store/profile';
import Ring from '../charts/Ring';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Columns from '../common/Columns';
import Figure from '../common/Figure';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { cycleLook, dueText, stageLook } from './looks';

interface Props {
  cycle: Cycle;
  overview: Overview;
  onStage(stage: Stage): void;
}

export default function CycleProgress({ cycle, overview, onStage }: Props): ReactElement {
  const { today } = useProfile();
  const { stages, selfReviews } = overview;
  const everyone = STAGES.reduce((sum, stage) => sum + stages[stage], 0);
  const scored = everyone - stages.missing;
  const headline = `${formatCount(scored)} of ${formatCount(everyone)} scored`;
  const isOpen = cycle.state === 'open';
  const expected: Stage[] = isOpen ? ['missing', 'scored'] : ['released', 'acknowledged'];
  const facts = [
    formatRange(cycle.periodStart, cycle.periodEnd),
    isOpen && dueText(cycle),
    cycle.branchName,
    cycle.selfReview && `${plural(selfReviews, 'self-review')} in`,
  ];
  return (
    <Card tone="blue" title={cycle.name} aside={<Badge {...cycleLook(cycle, today)} />}>
      <Columns least={280}>
        <Row gap="lg">
          <Ring
            parts={STAGES.slice(1).map(stage => ({ ...stageLook(stage), value: stages[stage] }))}
            whole={everyone}
            figure={`${Math.floor((100 * scored) / everyone) || 0}%`}
            label={headline}
          />
          <Stack gap="xs" grow>
            <Text kind="cardTitle">{headline}</Text>
            <Text kind="caption" tone="quiet">
              {facts.filter(Boolean).join('\n')}
            </Text>
          </Stack>
        </Row>
        <Row grow>
          <Row gap="xs" grow>
            {STAGES.filter(stage => stages[stage] || expected.includes(stage)).map(stage => (
              <Figure
                key={stage}
                {...stageLook(stage)}
                value={stages[stage]}
                onPress={() => onStage(stage)}
              />
            ))}
          </Row>
        </Row>
      </Columns>
    </Card>
  );
}
