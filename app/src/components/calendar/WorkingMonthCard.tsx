import type { ReactElement } from 'react';
import type { WorkingMonth } from '@school-hr/core/contract/schedules';
import type { IsoMonth } from '@school-hr/core/rules/dates';
import { plural } from '@school-hr/core/rules/format';
import { useSetParams } from '../../navigation/go';
import type { Query } from '../../services/queries';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Loaded from '../common/Loaded';
import MonthGrid, { type DayMark } from '../common/MonthGrid';
import MonthStepper from '../common/MonthStepper';
import Row from '../common/Row';
import { HOLIDAY_LOOKS } from './holidayKinds';

interface Props {
  month: IsoMonth;
  query: Query<WorkingMonth>;
}

function markOf(day?: WorkingMonth['days'][number]): DayMark | undefined {
  if (!day || day.kind === 'weekly_off') {
    return undefined;
  }
  if (day.kind === 'working') {
    return day.share === 1
      ? { label: 'Working day', tone: 'blue' }
      : { label: 'Half day', tone: 'blue', note: '½' };
  }
  return { ...HOLIDAY_LOOKS[day.kind], label: day.name ?? '' };
}

/** What the settings make of a month, so that an admin can check them before payroll does. */
export default function WorkingMonthCard({ month, query }: Props): ReactElement {
  const setParams = useSetParams<{ month: IsoMonth }>();
  return (
    <Card>
      <MonthStepper month={month} onChange={chosen => setParams({ month: chosen })} />
      <Loaded query={query}>
        {({ days, workingDays }) => {
          const named = new Map(days.filter(day => day.name).map(day => [day.name, markOf(day)]));
          return (
            <>
              <MonthGrid
                month={month}
                markOf={date => markOf(days.find(day => day.date === date))}
              />
              {named.size > 0 && (
                <Row gap="xs" wrap>
                  {[...named].map(([name, mark]) => mark && <Badge key={name} {...mark} />)}
                </Row>
              )}
              <Fact label="Payroll counts" value={plural(workingDays, 'working day')} />
            </>
          );
        }}
      </Loaded>
    </Card>
  );
}
