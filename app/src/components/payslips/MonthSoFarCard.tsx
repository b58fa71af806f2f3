import { useState, type ReactElement } from 'react';
import type { MonthSoFar } from '@school-hr/core/contract/payslips';
import { monthOf } from '@school-hr/core/rules/dates';
import { formatDay, formatMonth, plural } from '@school-hr/core/rules/format';
import { go } from '../../navigation/go';
import { useMoney, useProfile } from '../../store/profile';
import Badge from '../common/Badge';
import Button from '../common/Button';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import Pills from '../common/Pills';
import Text from '../common/Text';

const DAYS_SHOWN = 3;

interface Props {
  /** Oldest first. */
  months: readonly MonthSoFar[];
  employeeId?: string;
}

export default function MonthSoFarCard({ months, employeeId }: Props): ReactElement | null {
  const money = useMoney();
  const [showsAll, setShowsAll] = useState(false);
  const [chosen, setChosen] = useState<string>();
  const thisMonth = monthOf(useProfile().today);
  // On the 1st, last month's unpaid days are the ones about to cost pay.
  const mostUrgent = months.find(({ lopDays }) => lopDays > 0) ?? months.at(-1);
  const soFar = months.find(({ month }) => month === chosen) ?? mostUrgent;
  if (!soFar) {
    return null;
  }
  const { month, lopDays, lopDeduction, net, unpaidDays } = soFar;
  const options = months.map(open => ({ value: open.month, label: formatMonth(open.month) }));
  const badge = lopDays ? (
    <Badge label={plural(lopDays, 'unpaid day')} tone="red" />
  ) : (
    <Badge label="No unpaid days" tone="emerald" icon="checkmark" />
  );

  return (
    <Card
      title={month === thisMonth ? 'This month so far' : `${formatMonth(month)} so far`}
      aside={badge}
    >
      {months.length > 1 && (
        <Pills label="Month" layout="equal" options={options} value={month} onChange={setChosen} />
      )}
      {unpaidDays.slice(0, showsAll ? undefined : DAYS_SHOWN).map(({ date, days, cause, cost }) => (
        <ListRow
          key={date + cause}
          title={formatDay(date)}
          details={[
            cause === 'absent' ? 'Absent' : 'Unpaid leave',
            days < 1 && 'Half day',
            cause === 'absent' && 'Tap to correct',
          ]}
          trailing={
            <>
              <Text kind="row" tone="red">
                {money(`-${cost}`)}
              </Text>
              <Icon name="chevron-forward" tone="quiet" size={16} />
            </>
          }
          onPress={() => go('MyAttendance', { employeeId, month, date })}
        />
      ))}
      {!showsAll && unpaidDays.length > DAYS_SHOWN && (
        <Button label="Show every day" look="link" size="small" onPress={() => setShowsAll(true)} />
      )}
      {unpaidDays.length > 1 && (
        <Fact label="Leave without pay" value={money(`-${lopDeduction}`)} tone="red" />
      )}
      <Fact label="Estimated net pay" value={money(net)} />
      <Text kind="caption" tone="quiet">
        {month === thisMonth && 'Days still to come count as paid. '}
        One-off additions and deductions are not included.
      </Text>
    </Card>
  );
}
