import type { ReactElement } from 'react';
import type { TrendDay } from '@school-hr/core/contract/register';
import { formatDayMonth, plural, wholePercent } from '@school-hr/core/rules/format';
import { go } from '../../navigation/go';
import { useTrend } from '../../services/register';
import ColumnPlot, { type PlotColumn } from '../charts/ColumnPlot';
import Button from '../common/Button';
import Card from '../common/Card';
import Loaded from '../common/Loaded';
import Text from '../common/Text';

const POOR_TURNOUT_PERCENT = 75;
const MOST_CAPTIONS = 4;

/** The share of those expected who came, as a whole percentage. */
function turnoutOf(days: readonly TrendDay[]): number {
  const present = days.reduce((sum, day) => sum + day.present, 0);
  const missing = days.reduce((sum, day) => sum + day.absent + day.outside, 0);
  return wholePercent(present, present + missing);
}

function Plot({ days }: { days: TrendDay[] }): ReactElement {
  const every = Math.ceil(days.length / MOST_CAPTIONS);
  const columns = days.map((day, index): PlotColumn => {
    const value = turnoutOf([day]);
    return {
      value,
      tone: value < POOR_TURNOUT_PERCENT ? 'amber' : 'blue',
      caption: index % every === Math.floor(every / 2) ? formatDayMonth(day.date) : undefined,
    };
  });
  const poorDays = columns.filter(({ tone }) => tone === 'amber').length;
  const lowest = days.reduce((a, b) => (turnoutOf([b]) < turnoutOf([a]) ? b : a));
  const summary = `${turnoutOf(days)}% present over ${plural(days.length, 'working day')}. Lowest: ${turnoutOf([lowest])}% on ${formatDayMonth(lowest.date)}.`;
  return (
    <>
      <Text tone="quiet">{summary}</Text>
      <ColumnPlot
        columns={columns}
        top={100}
        label="The share of staff present on each working day"
      />
      {poorDays > 0 && (
        <Text kind="caption" tone="amber">
          {`${plural(poorDays, 'day')} under ${POOR_TURNOUT_PERCENT}%`}
        </Text>
      )}
    </>
  );
}

export default function AttendanceTrend({ branchId }: { branchId?: string }): ReactElement {
  return (
    <Card
      title="Last 30 days"
      aside={
        <Button
          label="Register"
          look="link"
          size="small"
          onPress={() => go('AttendanceRegister', { branchId })}
        />
      }
    >
      <Loaded query={useTrend({ branchId })}>
        {({ days }) =>
          days.length > 0 ? (
            <Plot days={days} />
          ) : (
            <Text tone="quiet">The trend appears once a working day has ended.</Text>
          )
        }
      </Loaded>
    </Card>
  );
}
