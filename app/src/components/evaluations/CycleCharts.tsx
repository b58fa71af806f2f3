import { useState, type ReactElement } from 'react';
import type { Overview } from '@school-hr/core/contract/cycles';
import { formatScore } from '@school-hr/core/rules/evaluation';
import { formatCount, plural } from '@school-hr/core/rules/format';
import type { Tone } from '../../theme';
import ColumnPlot from '../charts/ColumnPlot';
import Badge from '../common/Badge';
import Button from '../common/Button';
import Card from '../common/Card';
import Columns from '../common/Columns';
import Placeholder from '../common/Placeholder';
import Text from '../common/Text';
import ScoreMeter from './ScoreMeter';

type Average = Overview['byEvaluator'][number];
type Bar = { label: string; tone?: Tone };

const SHOWN_AT_EACH_END = 5;
/** How far from the overall average an evaluator's must be to be pointed out. */
const NOTABLE_GAP = 0.4;

/** A long list shows its highest and lowest until it is opened. */
function Averages({
  title,
  averages,
  bar,
}: {
  title: string;
  averages: Average[];
  bar(average: Average): Bar;
}): ReactElement {
  const [isOpened, setOpened] = useState(false);
  const isCut = !isOpened && averages.length > 2 * SHOWN_AT_EACH_END;
  const meters = averages.map((each, index) => (
    <ScoreMeter key={index} {...bar(each)} score={each.average} />
  ));
  return (
    <Card title={title}>
      {isCut ? meters.slice(0, SHOWN_AT_EACH_END) : meters}
      {isCut && (
        <Button
          label={`Show all ${averages.length}`}
          look="link"
          size="small"
          onPress={() => setOpened(true)}
        />
      )}
      {isCut && meters.slice(-SHOWN_AT_EACH_END)}
    </Card>
  );
}

function evaluatorBar({ name, count, average }: Average, overall: number): Bar {
  const label = `${name} · ${plural(count, 'form')}`;
  return Math.abs(average - overall) < NOTABLE_GAP
    ? { label }
    : { label: `${label} · well ${average > overall ? 'above' : 'below'} average`, tone: 'amber' };
}

export default function CycleCharts({ overview }: { overview: Overview }): ReactElement {
  const { average, spread, byCriterion, byDepartment, byEvaluator } = overview;
  if (average === null) {
    return (
      <Placeholder
        icon="bar-chart-outline"
        title="No scores yet"
        hint="The spread of totals and the averages appear as forms are submitted."
      />
    );
  }
  return (
    <Columns least={400}>
      <Card
        title="Spread of totals"
        aside={<Badge label={`Average ${formatScore(average)}`} tone="blue" />}
      >
        <ColumnPlot
          label={spread.map(({ from, count }) => `${count} from ${from}`).join(', ')}
          columns={spread.map(({ from, count }) => ({
            value: count,
            figure: count ? formatCount(count) : undefined,
            caption: `${from}+`,
            tone: count ? 'blue' : 'grey',
          }))}
        />
        <Text kind="caption" tone="quiet">
          People in each half point. Your own result is left out everywhere until it is released.
        </Text>
      </Card>
      <Averages title="By criterion" averages={byCriterion} bar={({ name }) => ({ label: name })} />
      <Averages
        title="By evaluator"
        averages={byEvaluator}
        bar={each => evaluatorBar(each, average)}
      />
      <Averages
        title="By department"
        averages={byDepartment}
        bar={({ name, count }) => ({
          label: `${name || 'No department'} · ${plural(count, 'person', 'people')}`,
        })}
      />
    </Columns>
  );
}
