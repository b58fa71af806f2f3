import type { ReactElement } from 'react';
import type { MyDay } from '@school-hr/core/contract/attendance';
import { formatDay } from '@school-hr/core/rules/format';
import type { BadgeLook } from '../common/Badge';
import Card from '../common/Card';
import Figure from '../common/Figure';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { describeArrival } from './CheckInResult';
import { STANDING_LOOKS } from './standings';

function lookOf({ record, due, dayName, checkInRequired }: MyDay): Required<BadgeLook> {
  if (record) {
    return STANDING_LOOKS[record.status];
  }
  if (due === 0) {
    return { ...STANDING_LOOKS.off, label: dayName ?? STANDING_LOOKS.off.label };
  }
  return checkInRequired
    ? { label: 'Not checked in', tone: 'blue', icon: 'location-outline' }
    : STANDING_LOOKS.exempt;
}

export default function TodayCard({ day }: { day: MyDay }): ReactElement {
  const { label, tone, icon } = lookOf(day);
  const { record } = day;
  return (
    <Card tone={tone}>
      <Row>
        <IconDisc icon={icon} tone={tone} size={56} />
        <Stack gap="none" grow>
          <Text kind="label" tone="quiet">
            {formatDay(day.date)}
          </Text>
          <Text kind="figure" tone={tone}>
            {label}
          </Text>
        </Stack>
      </Row>
      <Row>
        <Figure label="Work starts" value={day.workStart} />
        <Figure label="In" value={record?.checkInTime ?? '–'} />
        <Figure label="Out" value={record?.checkOutTime ?? '–'} />
      </Row>
      {record?.checkIn ? (
        <Text kind="caption" tone="quiet" align="center">
          {describeArrival(record)}
        </Text>
      ) : null}
    </Card>
  );
}
