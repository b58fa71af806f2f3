import type { ReactElement } from 'react';
import type { PayrollRun } from '@school-hr/core/contract/payroll';
import type { LooseEnd, LooseEnds } from '@school-hr/core/contract/payrollRuns';
import { formatMonth, plural } from '@school-hr/core/rules/format';
import { ask } from '../../platform/dialog';
import { decideMissedMonths, settleDebt } from '../../services/payroll';
import { useMoney } from '../../store/profile';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import Placeholder from '../common/Placeholder';
import Row from '../common/Row';
import Sheet from '../common/Sheet';
import Text from '../common/Text';

const WORDING = {
  missedMonths: {
    title: 'Missed months',
    about:
      'These people were employed in a month that was finalized without them. Skip it if they were paid some other way.',
  },
  debts: {
    title: 'Overpaid leavers',
    about:
      'A month changed after these people were paid for it, and they have no pay left to recover it from.',
  },
};

async function decide(
  decision: Parameters<typeof decideMissedMonths>[0],
  whom: string,
): Promise<void> {
  const what = decision.month ? formatMonth(decision.month) : 'every missed month';
  const [action, message] = decision.pay
    ? ['Pay', 'It is added to this draft as arrears.']
    : ['Skip', 'No run will pay it, or ask again.'];
  if (await ask({ title: `${action} ${what} for ${whom}?`, message, action })) {
    await decideMissedMonths(decision);
  }
}

async function settle(id: string, { employeeId, name }: LooseEnd): Promise<void> {
  const message = 'Choose this once it has been repaid or written off. No run will list it again.';
  if (await ask({ title: `Has ${name} settled up?`, message, action: 'Mark as settled' })) {
    await settleDebt({ id, employeeId });
  }
}

interface Props {
  run: PayrollRun;
  kind: keyof LooseEnds;
  count: number;
  items: LooseEnd[];
  onClose(): void;
}

export default function LooseEndsSheet({ run, kind, count, items, onClose }: Props): ReactElement {
  const { id } = run;
  const money = useMoney();
  const decides = run.canManage && kind === 'missedMonths';
  const everyone = plural(count, 'person', 'people');
  const footer = decides && count > 0 && (
    <ButtonRow>
      <Button label="Skip all" look="plain" onPress={() => decide({ id, pay: false }, everyone)} />
      <Button label="Pay all" look="tinted" onPress={() => decide({ id, pay: true }, everyone)} />
    </ButtonRow>
  );

  function monthRow({ employeeId, name }: LooseEnd, month: string): ReactElement {
    const answer = (pay: boolean): Promise<void> => decide({ id, pay, employeeId, month }, name);
    return (
      <Row key={month} gap="sm" role="group" aria-label={`${name}, ${formatMonth(month)}`}>
        <Text grow>{formatMonth(month)}</Text>
        {decides && <Button label="Skip" look="plain" size="small" onPress={() => answer(false)} />}
        {decides && <Button label="Pay" look="tinted" size="small" onPress={() => answer(true)} />}
      </Row>
    );
  }

  return (
    <Sheet title={WORDING[kind].title} footer={footer} onClose={onClose}>
      {count > 0 ? (
        <Text tone="quiet">{WORDING[kind].about}</Text>
      ) : (
        <Placeholder
          icon="checkmark-circle-outline"
          tone="emerald"
          title="All settled"
          hint="Nothing here needs a decision."
        />
      )}
      {items.map(end => (
        <Card
          key={end.employeeId}
          title={end.name}
          aside={<Text kind="row">{money(end.amount)}</Text>}
        >
          {end.months.map(month => monthRow(end, month))}
          {run.canManage && kind === 'debts' && (
            <Button
              label="Mark as settled"
              look="tinted"
              size="small"
              onPress={() => settle(id, end)}
            />
          )}
        </Card>
      ))}
      {count > items.length && (
        <Text tone="quiet">{`And ${plural(count - items.length, 'other')}.`}</Text>
      )}
    </Sheet>
  );
}
