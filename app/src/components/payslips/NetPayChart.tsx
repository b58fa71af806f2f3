import type { ReactElement } from 'react';
import type { Payslip } from '@school-hr/core/contract/payroll';
import { formatMonth } from '@school-hr/core/rules/format';
import { useMoney } from '../../store/profile';
import ColumnPlot from '../charts/ColumnPlot';
import Card from '../common/Card';

const MONTHS_SHOWN = 6;

/** "48.2k", which fits over a column. */
function abbreviated(amount: number): string {
  const thousands = [1e3, 1e6, 1e9].filter(step => amount >= step).length;
  return `${Number((amount / 1000 ** thousands).toPrecision(3))}${['', 'k', 'M', 'B'][thousands]}`;
}

/** `payslips` are newest first. */
export default function NetPayChart({ payslips }: { payslips: readonly Payslip[] }): ReactElement {
  const money = useMoney();
  const shown = payslips.slice(0, MONTHS_SHOWN).reverse();
  return (
    <Card title="Net pay by month">
      <ColumnPlot
        label={shown.map(({ month, net }) => `${formatMonth(month)}: ${money(net)}`).join(', ')}
        columns={shown.map(({ month, net }) => ({
          value: Number(net),
          figure: abbreviated(Number(net)),
          caption: formatMonth(month).slice(0, 3),
        }))}
      />
    </Card>
  );
}
