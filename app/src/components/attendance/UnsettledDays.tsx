import type { ReactElement } from 'react';
import type { AttendanceDay } from '@school-hr/core/contract/attendance';
import { monthOf } from '@school-hr/core/rules/dates';
import { formatDay, plural } from '@school-hr/core/rules/format';
import { go } from '../../navigation/go';
import Button from '../common/Button';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import { STANDING_LOOKS, WAITING } from './standings';

const MOST_SHOWN = 3;

export default function UnsettledDays({
  days,
}: {
  days: readonly AttendanceDay[];
}): ReactElement | null {
  const rest = days.slice(MOST_SHOWN);
  const [next] = rest;
  return days.length === 0 ? null : (
    <Section title="Needs your attention">
      {days.slice(0, MOST_SHOWN).map(({ date, state, correctionPending }) => {
        const look = STANDING_LOOKS[state ?? 'absent'];
        const advice =
          state === 'outside' ? 'Correct it if you worked' : 'Correct it, or take leave';
        return (
          <ListRow
            key={date}
            title={formatDay(date)}
            details={[look.label, correctionPending ? WAITING.label : advice]}
            leading={<IconDisc {...(correctionPending ? WAITING : look)} />}
            onPress={() => go('MyAttendance', { date })}
          />
        );
      })}
      {next && (
        <Button
          label={`See ${plural(rest.length, 'earlier day')}`}
          look="link"
          size="small"
          onPress={() => go('MyAttendance', { month: monthOf(next.date) })}
        />
      )}
    </Section>
  );
}
