import type { ReactElement } from 'react';
import type { AttendanceDay, AttendanceMonth } from '@school-hr/core/contract/attendance';
import type { IsoDate, IsoMonth } from '@school-hr/core/rules/dates';
import { plural } from '@school-hr/core/rules/format';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Figure from '../common/Figure';
import MonthGrid, { type DayMark } from '../common/MonthGrid';
import Row from '../common/Row';
import Legend from './Legend';
import { STANDING_LOOKS, WAITING } from './standings';
import { formatMinutes } from './times';

interface Props extends AttendanceMonth {
  month: IsoMonth;
  onOpen(date: IsoDate): void;
}

function markOf(day?: AttendanceDay): DayMark | undefined {
  const look = day?.state && day.state !== 'off' ? STANDING_LOOKS[day.state] : undefined;
  if (!day?.correctionPending) {
    return look;
  }
  return look
    ? { ...look, icon: WAITING.icon, label: `${look.label}, correction waiting` }
    : WAITING;
}

export default function MonthSummary({ month, days, totals, onOpen }: Props): ReactElement {
  const timedDays = days.filter(({ record }) => record?.minutes).length;
  return (
    <>
      <Card tone="blue">
        <Row gap="xs">
          <Figure label="Present" tone="emerald" value={totals.present} />
          <Figure label="Of them late" tone="amber" value={totals.late} />
          <Figure label="Absent" tone="red" value={totals.absent} />
          <Figure label="On leave" tone="blue" value={totals.onLeave} />
        </Row>
      </Card>
      <MonthGrid
        month={month}
        markOf={date => markOf(days.find(day => day.date === date))}
        onPress={onOpen}
      />
      <Legend
        states={days.map(day => day.state)}
        withWaiting={days.some(day => day.correctionPending)}
      />
      {timedDays + totals.outside + totals.held > 0 && (
        <Card>
          {timedDays > 0 && (
            <>
              <Fact label="Time on campus" value={formatMinutes(totals.minutes)} />
              <Fact
                label="Average day"
                value={formatMinutes(Math.round(totals.minutes / timedDays))}
              />
            </>
          )}
          {totals.outside > 0 && (
            <Fact label="Outside campus, undecided" value={plural(totals.outside, 'day')} />
          )}
          {totals.held > 0 && (
            <Fact label="On hold, at no cost" value={plural(totals.held, 'day')} />
          )}
        </Card>
      )}
    </>
  );
}
