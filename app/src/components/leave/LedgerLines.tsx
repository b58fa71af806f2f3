import { type ReactElement } from 'react';
import type { Ledger, LedgerLine } from '@school-hr/core/contract/leaveBalances';
import { formatDate } from '@school-hr/core/rules/format';
import { totalDays } from '@school-hr/core/rules/leave/ledger';
import { go } from '../../navigation/go';
import type { BadgeLook } from '../common/Badge';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';
import Placeholder from '../common/Placeholder';
import Stack from '../common/Stack';
import Text from '../common/Text';

const KINDS: Record<LedgerLine['kind'], Required<BadgeLook>> = {
  carry_over: { label: 'Left from the year before', icon: 'arrow-redo-outline', tone: 'emerald' },
  lapse: { label: 'Lapsed', icon: 'hourglass-outline', tone: 'grey' },
  grant: { label: 'Granted', icon: 'add', tone: 'emerald' },
  opening: { label: 'Opening balance', icon: 'download-outline', tone: 'amber' },
  adjustment: { label: 'Adjusted', icon: 'create-outline', tone: 'amber' },
  taken: { label: 'Leave taken', icon: 'airplane-outline', tone: 'blue' },
  returned: { label: 'Returned', icon: 'arrow-undo-outline', tone: 'emerald' },
};

export default function LedgerLines({ lines }: Pick<Ledger, 'lines'>): ReactElement {
  if (lines.length === 0) {
    return (
      <Placeholder
        icon="list-outline"
        title="Nothing in this year"
        hint="Try another leave year."
      />
    );
  }
  return (
    <Stack gap="sm">
      {lines.map(({ kind, date, days, note, requestId }, index) => (
        <ListRow
          key={index}
          title={KINDS[kind].label}
          details={[formatDate(date), note]}
          leading={<IconDisc {...KINDS[kind]} size={36} />}
          trailing={
            <Stack gap="none" align="flex-end">
              <Text kind="cardTitle" tone={days > 0 ? 'emerald' : undefined}>
                {`${days > 0 ? '+' : '−'}${Math.abs(days)}`}
              </Text>
              <Text
                kind="caption"
                tone="quiet"
              >{`${totalDays(lines.slice(0, index + 1))} left`}</Text>
            </Stack>
          }
          onPress={requestId ? () => go('LeaveRequest', { id: requestId }) : undefined}
        />
      ))}
    </Stack>
  );
}
