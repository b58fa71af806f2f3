import type { ReactElement } from 'react';
import type { ScoreSheet } from '@school-hr/core/contract/evaluations';
import { attendanceRates, formatScore } from '@school-hr/core/rules/evaluation';
import { plural } from '@school-hr/core/rules/format';
import Card from '../common/Card';
import Figure from '../common/Figure';
import Row from '../common/Row';
import Text from '../common/Text';
import Goals from './Goals';

const percent = (rate: number | null): string => (rate === null ? '–' : `${rate}%`);

function daysText({
  present,
  late,
  absent,
  onLeave,
}: NonNullable<ScoreSheet['attendance']>): string {
  return present + late + absent + onLeave
    ? `${plural(present, 'day')} on time · ${late} late · ${absent} absent · ${onLeave} on leave`
    : 'No attendance is recorded in this period.';
}

/** What is already known about the person: the period's attendance, the last result and its goals. */
export default function Background({
  sheet: { attendance, lastResult },
}: {
  sheet: ScoreSheet;
}): ReactElement {
  const rates = attendance && attendanceRates(attendance);
  return (
    <Card tone="blue">
      <Row>
        {rates && <Figure value={percent(rates.attendance)} label="Attendance" />}
        {rates && <Figure value={percent(rates.punctuality)} label="On time" />}
        {lastResult && <Figure value={formatScore(lastResult.total)} label="Last result" />}
      </Row>
      {attendance && (
        <Text kind="caption" tone="quiet" align="center">
          {daysText(attendance)}
        </Text>
      )}
      {lastResult && (
        <Goals title={`Goals from ${lastResult.cycleName}`} goals={lastResult.goals} />
      )}
    </Card>
  );
}
