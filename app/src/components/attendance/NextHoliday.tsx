import type { ReactElement } from 'react';
import type { MyDay } from '@school-hr/core/contract/attendance';
import { daysBetween } from '@school-hr/core/rules/dates';
import { formatDays } from '@school-hr/core/rules/format';
import { go } from '../../navigation/go';
import Badge from '../common/Badge';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';
import Section from '../common/Section';

export default function NextHoliday({
  day: { date, nextHoliday },
}: {
  day: MyDay;
}): ReactElement | null {
  if (!nextHoliday) {
    return null;
  }
  const { name, start, end } = nextHoliday;
  const wait = daysBetween(date, start);
  return (
    <Section title="Next holiday">
      <ListRow
        title={name}
        details={[formatDays(start, end)]}
        leading={<IconDisc icon="flag-outline" />}
        trailing={<Badge label={wait === 1 ? 'Tomorrow' : `In ${wait} days`} tone="blue" />}
        onPress={() => go('Holidays', { year: start.slice(0, 4) })}
      />
    </Section>
  );
}
