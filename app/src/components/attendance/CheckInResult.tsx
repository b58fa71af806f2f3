import type { ReactElement } from 'react';
import type { AttendanceRecord } from '@school-hr/core/contract/attendance';
import { formatDistance } from '@school-hr/core/rules/format';
import Celebration from '../common/Celebration';
import { STANDING_LOOKS } from './standings';

function describeArrival({ checkInTime, distanceM }: AttendanceRecord): string {
  return `Checked in at ${checkInTime}, ${formatDistance(distanceM ?? 0)} from the campus centre`;
}

export default function CheckInResult({
  record,
  onDone,
}: {
  record: AttendanceRecord;
  onDone(): void;
}): ReactElement {
  if (record.checkOutTime) {
    return <Celebration title="Checked out" text={`At ${record.checkOutTime}`} onDone={onDone} />;
  }
  const { label, icon } = STANDING_LOOKS[record.status];
  const needsCare = record.status === 'late' || record.status === 'outside';
  return (
    <Celebration
      title={label}
      text={describeArrival(record)}
      icon={icon}
      gradient={needsCare ? 'caution' : 'success'}
      onDone={onDone}
    />
  );
}
