import type { ReactElement } from 'react';
import type { ResultSummary } from '@school-hr/core/contract/evaluationResults';
import { formatScore, TOP_SCORE } from '@school-hr/core/rules/evaluation';
import { formatMonth } from '@school-hr/core/rules/format';
import ColumnPlot from '../charts/ColumnPlot';
import Card from '../common/Card';

/** Totals over the cycles, given oldest first. One alone is no trend, and draws nothing. */
export default function Trend({ results }: { results: ResultSummary[] }): ReactElement | null {
  return results.length > 1 ? (
    <Card title="Over the cycles">
      <ColumnPlot
        top={TOP_SCORE}
        label={results.map(each => `${each.cycleName}: ${formatScore(each.total)}`).join(', ')}
        columns={results.map(({ total, periodEnd }) => ({
          value: total ?? 0,
          figure: formatScore(total),
          caption: `${formatMonth(periodEnd).slice(0, 3)} ’${periodEnd.slice(2, 4)}`,
        }))}
      />
    </Card>
  ) : null;
}
