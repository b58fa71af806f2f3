import { useState, type ReactElement } from 'react';
import { peopleRoutes } from '@school-hr/core/contract/people';
import { formatDate } from '@school-hr/core/rules/format';
import { ask } from '../../platform/dialog';
import { reviseSalary, withdrawRevision } from '../../services/paySetup';
import { useMoney, useProfile } from '../../store/profile';
import IconButton from '../common/IconButton';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';
import AmountField from '../form/AmountField';
import FormSheet from '../form/FormSheet';
import MomentField from '../form/MomentField';
import { useSavingForm } from '../form/useSavingForm';
import PaySection, { type OfPay, type PaySheetProps } from './PaySection';
import { ARREARS_HINT } from './wording';

function RevisionSheet({ pay, onClose }: PaySheetProps): ReactElement {
  const money = useMoney();
  const form = useSavingForm({
    schema: peopleRoutes.reviseSalary.input,
    defaults: { id: pay.id, from: useProfile().today, grossMonthly: '' },
    save: revision => reviseSalary(revision).then(onClose),
  });
  return (
    <FormSheet title="Revise salary" form={form} onClose={onClose}>
      <AmountField
        form={form}
        name="grossMonthly"
        label="New monthly gross"
        hint={`${pay.name} now has ${money(pay.grossMonthly)}.`}
      />
      <MomentField form={form} name="from" label="From" hint={ARREARS_HINT} />
    </FormSheet>
  );
}

function percentChange(salary: string, previous?: string): string | false {
  const change = Number(((Number(salary) / Number(previous) - 1) * 100).toFixed(1));
  return Number.isFinite(change) && `${change < 0 ? '−' : '+'}${Math.abs(change)}%`;
}

async function confirmWithdrawal(id: string, from: string): Promise<void> {
  const title = `Withdraw the revision of ${formatDate(from)}?`;
  const message = `The salary before it carries on. ${ARREARS_HINT}`;
  if (await ask({ title, message, action: 'Withdraw', destructive: true })) {
    await withdrawRevision({ id, from });
  }
}

export default function SalaryHistory({ pay }: OfPay): ReactElement {
  const money = useMoney();
  const { today } = useProfile();
  const [isRevising, setRevising] = useState(false);
  return (
    <PaySection
      pay={pay}
      title="Salary history"
      action="Revise salary"
      onAction={() => setRevising(true)}
    >
      {pay.salaries.map(({ from, grossMonthly }, index) => (
        <ListRow
          key={from ?? 'start'}
          title={money(grossMonthly)}
          details={[
            from
              ? `${from > today ? 'Planned for' : 'From'} ${formatDate(from)}`
              : 'Starting salary',
            percentChange(grossMonthly, pay.salaries[index + 1]?.grossMonthly),
          ]}
          leading={<IconDisc icon={from ? 'swap-vertical' : 'flag-outline'} tone="emerald" />}
          trailing={
            from &&
            pay.canManage && (
              <IconButton
                icon="trash-outline"
                label={`Withdraw the revision of ${formatDate(from)}`}
                onPress={() => confirmWithdrawal(pay.id, from)}
              />
            )
          }
        />
      ))}
      {isRevising && <RevisionSheet pay={pay} onClose={() => setRevising(false)} />}
    </PaySection>
  );
}
