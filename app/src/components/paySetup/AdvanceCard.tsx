import type { ReactElement } from 'react';
import type { AdvanceRecord } from '@school-hr/core/contract/advances';
import { formatDate, formatMonth } from '@school-hr/core/rules/format';
import { useMoney } from '../../store/profile';
import Meter from '../charts/Meter';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Text from '../common/Text';

interface Props {
  advance: AdvanceRecord;
  showsWho?: boolean;
  onEdit(): void;
}

export default function AdvanceCard({ advance, showsWho, onEdit }: Props): ReactElement {
  const money = useMoney();
  const { amount, recovered, settledOn } = advance;
  const details = [
    `${money(advance.instalment)} a month from ${formatMonth(advance.firstMonth)}`,
    advance.note,
    settledOn && `The rest was settled outside payroll on ${formatDate(settledOn)}`,
  ];
  const badge =
    advance.status === 'open' ? (
      <Badge label={`${money(advance.owed)} owed`} tone="amber" />
    ) : (
      <Badge label="Cleared" tone="emerald" />
    );
  return (
    <Card
      title={showsWho ? advance.employeeName : formatDate(advance.enteredOn)}
      aside={badge}
      onPress={advance.canManage ? onEdit : undefined}
    >
      <Meter
        label="Recovered"
        figure={`${money(recovered)} of ${money(amount)}`}
        filled={Number(recovered) / Number(amount)}
        tone="emerald"
      />
      <Text kind="caption" tone="quiet">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}
