import type { ReactElement } from 'react';
import { go } from '../../navigation/go';
import { useLiveDay } from '../attendance/useLiveDay';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';

/** Reminds an admin who is on the staff list, and who has no Home tab to do so. */
export default function OwnCheckIn(): ReactElement | null {
  const day = useLiveDay().data;
  return day?.checkInRequired && day.due > 0 && !day.state ? (
    <ListRow
      title="You have not checked in"
      details={[`Work starts at ${day.workStart}`]}
      leading={<IconDisc icon="location-outline" />}
      onPress={() => go('Home')}
    />
  ) : null;
}
