import type { ReactElement } from 'react';
import { type HeldDate } from '@school-hr/core/contract/register';
import { monthOf } from '@school-hr/core/rules/dates';
import { formatDay, plural } from '@school-hr/core/rules/format';
import { go } from '../../navigation/go';
import { someNames } from '../../utils/someNames';
import Badge from '../common/Badge';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import Text from '../common/Text';
import { settleHeld } from './settleHeld';

const CAUSES: Record<HeldDate['cause'], string> = {
  low_turnout:
    'Over half of those expected had no check-in. The campus may have been closed, or its network down.',
  before_first_sign_in: 'They had not yet signed in to the app, so they could not check in.',
};

export default function HeldDateCard({ held }: { held: HeldDate }): ReactElement {
  const { date, branchId, branchName, cause, names, count } = held;
  return (
    <Card
      title={formatDay(date)}
      aside={<Badge label={plural(count, 'absence')} tone="amber" icon="pause" />}
    >
      <Text tone="quiet">{CAUSES[cause]}</Text>
      <ListRow
        title={someNames(names, count)}
        details={[branchName]}
        onPress={() => go('AttendanceRegister', { branchId, month: monthOf(date) })}
      />
      <ButtonRow>
        <Button
          label="Confirm"
          tone="red"
          look="tinted"
          onPress={() => settleHeld('confirm', [held], branchId)}
        />
        <Button label="Excuse" onPress={() => settleHeld('excuse', [held], branchId)} />
      </ButtonRow>
    </Card>
  );
}
