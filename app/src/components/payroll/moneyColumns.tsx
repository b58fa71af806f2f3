import type { PayTotals } from '@school-hr/core/contract/payroll';
import { TOTALS } from '@school-hr/core/rules/payslipSections';
import type { ReactElement } from 'react';
import { useMoney } from '../../store/profile';
import type { Column } from '../common/TableRow';
import Text from '../common/Text';

type Total = keyof PayTotals;

/** A zero is a dash, so that the few deductions in a long table stand out. */
export function Amount({ totals, field }: { totals: PayTotals; field: Total }): ReactElement {
  const money = useMoney();
  const amount = Number(totals[field]);
  const isNet = field === 'net';
  return isNet || amount ? (
    <Text
      kind={isNet ? 'row' : 'body'}
      tone={amount < 0 || field === 'lopDeduction' ? 'red' : undefined}
    >
      {money(totals[field])}
    </Text>
  ) : (
    <Text tone="quiet">–</Text>
  );
}

export function moneyColumns<Item>(
  fields: readonly Total[],
  totalsOf: (item: Item) => PayTotals,
): Column<Item>[] {
  return TOTALS.filter(({ field }) => fields.includes(field)).map(({ field, label }) => ({
    title: label,
    align: 'right',
    cell: item => <Amount totals={totalsOf(item)} field={field} />,
  }));
}
