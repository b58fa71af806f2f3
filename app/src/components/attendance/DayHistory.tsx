import type { ReactElement } from 'react';
import type { DayDetail, DayEvent } from '@school-hr/core/contract/attendance';
import { formatDayMonth } from '@school-hr/core/rules/format';
import type { Tone } from '../../theme';
import { STATE_LOOKS } from '../approvals/states';
import type { IconName } from '../common/Icon';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Section from '../common/Section';
import Stack from '../common/Stack';
import Text from '../common/Text';

const LOOKS: Record<DayEvent['kind'], { icon: IconName; tone: Tone }> = {
  ...STATE_LOOKS,
  in: { icon: 'enter-outline', tone: 'blue' },
  out: { icon: 'exit-outline', tone: 'blue' },
  requested: { icon: 'chatbubble-ellipses-outline', tone: 'amber' },
  marked: { icon: 'create-outline', tone: 'blue' },
};

export default function DayHistory({ day }: { day: DayDetail }): ReactElement | null {
  return day.history.length === 0 ? null : (
    <Section title="What happened">
      {day.history.map(({ kind, date, time, title, note }, index) => (
        <Row key={index} align={note ? 'flex-start' : 'center'}>
          <IconDisc {...LOOKS[kind]} size={36} />
          <Stack gap="none" grow>
            <Text kind="row">{title}</Text>
            {note ? (
              <Text tone="quiet" selectable>
                {note}
              </Text>
            ) : null}
          </Stack>
          <Text kind="caption" tone="quiet" align="right">
            {date === day.date ? time : `${formatDayMonth(date)}\n${time}`}
          </Text>
        </Row>
      ))}
    </Section>
  );
}
