import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { AttendanceDay } from '@school-hr/core/contract/attendance';
import { formatDistance } from '@school-hr/core/rules/format';
import { useProfile } from '../../store/profile';
import Card from '../common/Card';
import Figure from '../common/Figure';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { lookOfDay } from './standings';
import { formatMinutes, timesOf } from './times';

interface Props {
  day: AttendanceDay;
  /** Over the status. */
  heading?: string;
  /** The time on campus so far, for a day without a check-out yet. */
  minutesSoFar?: number;
}

function notesOn({ record, due, dayName, leave, workStart }: AttendanceDay): string {
  const isDue = due > 0 && leave !== 'whole';
  return [
    dayName,
    isDue &&
      leave !== 'first' &&
      (!record || record.status === 'late') &&
      `Work starts at ${workStart}`,
    isDue && due < 1 && 'Half day',
    isDue && leave && `On leave for the ${leave} half`,
    record?.checkIn && `${formatDistance(record.distanceM ?? 0)} from the campus centre`,
    record?.corrected && 'Corrected',
  ]
    .filter(Boolean)
    .join(' · ');
}

export default function DayCard({ day, heading, minutesSoFar }: Props): ReactElement {
  const { label, tone, icon } = lookOfDay(day, useProfile().today);
  const { arrived, left } = timesOf(day.record);
  const minutes = day.record?.minutes ?? minutesSoFar;
  const notes = notesOn(day);
  return (
    <Card tone={tone}>
      <Row>
        <IconDisc icon={icon} tone={tone} size={56} />
        <Stack gap="none" grow>
          {heading ? (
            <Text kind="label" tone="quiet">
              {heading}
            </Text>
          ) : null}
          <Text kind="figure" tone={tone}>
            {label}
          </Text>
          {notes ? (
            <Text kind="caption" tone="quiet">
              {notes}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {arrived || left ? (
        <Row gap="xs">
          <Figure label="In" value={arrived ?? '–'} />
          <Figure label="Out" value={left ?? '–'} />
          <Row style={styles.wider}>
            <Figure
              label="On campus"
              value={minutes === undefined ? '–' : formatMinutes(minutes)}
            />
          </Row>
        </Row>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ wider: { flex: 1.4 } });
