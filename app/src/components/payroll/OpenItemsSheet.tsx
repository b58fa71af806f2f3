import { useState, type ReactElement } from 'react';
import type { PayrollRun } from '@school-hr/core/contract/payroll';
import { MOST_LISTED, OPEN_ITEM_NAMES, type OpenItem } from '@school-hr/core/contract/payrollRuns';
import { formatRange, plural } from '@school-hr/core/rules/format';
import { go } from '../../navigation/go';
import { payOpenItems, recalculateDraft, useRunReview } from '../../services/payroll';
import DecisionSheet from '../approvals/DecisionSheet';
import DaySheet from '../attendance/DaySheet';
import Button from '../common/Button';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';
import Placeholder from '../common/Placeholder';
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import Text from '../common/Text';

const LOOKS = {
  leave: { icon: 'airplane-outline', tone: 'blue' },
  correction: { icon: 'create-outline', tone: 'amber' },
  outside: { icon: 'navigate-outline', tone: 'orange' },
  held: { icon: 'pause-outline', tone: 'grey' },
} as const;

/** Each item opens where it is decided, and the list returns without it. */
export default function OpenItemsSheet({
  run,
  onClose,
}: {
  run: PayrollRun;
  onClose(): void;
}): ReactElement {
  const { id } = run;
  const [deciding, setDeciding] = useState<OpenItem>();
  const { openItems = [], undecided, outdated } = useRunReview({ id }).data ?? {};
  const back = (): void => setDeciding(undefined);

  function decide(item: OpenItem): void {
    if (item.kind === 'held') {
      onClose();
      go('HeldDates', { branchId: run.branchId ?? undefined });
    } else {
      setDeciding(item);
    }
  }

  if (deciding) {
    return deciding.kind === 'leave' || deciding.kind === 'correction' ? (
      <DecisionSheet kind={deciding.kind} id={deciding.id} onClose={back} />
    ) : (
      <DaySheet employeeId={deciding.employeeId} date={deciding.start} onClose={back} />
    );
  }
  const action = undecided ? (
    <Button
      label="Pay them for now"
      look="tinted"
      onPress={() => payOpenItems({ id }).then(onClose)}
    />
  ) : (
    outdated && (
      <Button
        label="Recalculate"
        icon="refresh"
        onPress={() => recalculateDraft({ id }).then(onClose)}
      />
    )
  );
  return (
    <Sheet title="Open items" footer={run.canManage && action} onClose={onClose}>
      {openItems.length === 0 ? (
        <Placeholder
          icon="checkmark-circle-outline"
          tone="emerald"
          title="All decided"
          hint="The draft takes in the decisions when it is recalculated."
        />
      ) : (
        <Text tone="quiet">
          Each of these could still change someone’s pay. Open one to decide it
          {run.canManage
            ? ', or pay the days for now: a later decision is settled in the next run.'
            : '.'}
        </Text>
      )}
      <Stack gap="sm">
        {openItems.map(item => (
          <ListRow
            key={item.id}
            title={item.people > 1 ? plural(item.people, 'person', 'people') : item.name}
            details={[
              OPEN_ITEM_NAMES[item.kind],
              formatRange(item.start, item.end),
              item.paidForNow && 'Paid for now',
            ]}
            leading={<IconDisc {...LOOKS[item.kind]} />}
            onPress={() => decide(item)}
          />
        ))}
      </Stack>
      {openItems.length === MOST_LISTED && (
        <Text tone="quiet">More appear as these are decided.</Text>
      )}
    </Sheet>
  );
}
