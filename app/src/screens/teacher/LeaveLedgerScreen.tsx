import { useState, type ReactElement } from 'react';
import type { Ledger, LedgerLine } from '@school-hr/core/contract/leaveBalances';
import { formatDate, plural } from '@school-hr/core/rules/format';
import { totalDays } from '@school-hr/core/rules/leave/ledger';
import type { BadgeLook } from '../../components/common/Badge';
import Button from '../../components/common/Button';
import Callout from '../../components/common/Callout';
import Card from '../../components/common/Card';
import Figure from '../../components/common/Figure';
import IconDisc from '../../components/common/IconDisc';
import ListHeading from '../../components/common/ListHeading';
import ListRow from '../../components/common/ListRow';
import Loaded from '../../components/common/Loaded';
import Placeholder from '../../components/common/Placeholder';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import AdjustSheet from '../../components/leave/AdjustSheet';
import YearStepper from '../../components/leave/YearStepper';
import { go, useSetParams } from '../../navigation/go';
import { useLedger } from '../../services/leave';

interface Params {
  typeId: string;
  employeeId?: string;
  /** Picks the leave year. */
  date?: string;
}

const KINDS: Record<LedgerLine['kind'], Required<BadgeLook>> = {
  carry_over: { label: 'Left from the year before', icon: 'arrow-redo-outline', tone: 'emerald' },
  lapse: { label: 'Lapsed', icon: 'hourglass-outline', tone: 'grey' },
  grant: { label: 'Granted', icon: 'add', tone: 'emerald' },
  opening: { label: 'Opening balance', icon: 'download-outline', tone: 'amber' },
  adjustment: { label: 'Adjusted', icon: 'create-outline', tone: 'amber' },
  taken: { label: 'Leave taken', icon: 'airplane-outline', tone: 'blue' },
  returned: { label: 'Returned', icon: 'arrow-undo-outline', tone: 'emerald' },
};

function LedgerLines({ lines }: Pick<Ledger, 'lines'>): ReactElement {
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

export default function LeaveLedgerScreen({ typeId, employeeId, date }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const [isAdjusting, setAdjusting] = useState(false);
  const query = useLedger({ typeId, employeeId, date });
  return (
    <Screen title={query.data ? `${query.data.typeName} balance` : 'Balance'}>
      <YearStepper date={date} onChange={chosen => setParams({ date: chosen })} />
      <Loaded query={query}>
        {ledger => (
          <>
            <Card tone="blue">
              <Row gap="none">
                <Figure value={ledger.remaining} label="Remaining" tone="blue" />
                <Figure value={ledger.taken} label="Taken" />
                <Figure value={ledger.pending} label="Pending" tone="amber" />
                <Figure value={ledger.unpaid} label="Unpaid" tone="red" />
              </Row>
            </Card>
            {ledger.toAccrue > 0 && (
              <Callout
                text={`The rest of this leave year adds ${plural(ledger.toAccrue, 'day')}, month by month.`}
              />
            )}
            <ListHeading title={employeeId ? ledger.employeeName : 'How it adds up'}>
              {ledger.mayAdjust && (
                <Button
                  label="Adjust"
                  look="tinted"
                  size="small"
                  onPress={() => setAdjusting(true)}
                />
              )}
            </ListHeading>
            <LedgerLines lines={ledger.lines} />
            {isAdjusting && <AdjustSheet ledger={ledger} onClose={() => setAdjusting(false)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
