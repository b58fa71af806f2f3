import type { ReactElement } from 'react';
import type { RunPayslip } from '@school-hr/core/contract/payrollRuns';
import Avatar from '../common/Avatar';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Row from '../common/Row';
import Stack from '../common/Stack';
import type { Column } from '../common/TableRow';
import Text from '../common/Text';
import { Amount, moneyColumns, totalsNamed } from './moneyColumns';
import NetChange from './NetChange';

const MOVEMENTS = { joined: 'Joiner', left: 'Leaver', former: 'Arrears only' };

function Payee({ payslip }: { payslip: RunPayslip }): ReactElement {
  const { name, code, department, flagged, movement } = payslip;
  return (
    <Stack gap="none" grow>
      <Row gap="xs" wrap>
        <Text kind="row" numberOfLines={2}>
          {name}
        </Text>
        {flagged && <Badge label="Negative net" tone="red" icon="flag" />}
        {movement && <Badge label={MOVEMENTS[movement]} tone="blue" />}
      </Row>
      <Text kind="caption" tone="quiet" numberOfLines={1}>
        {[code, department].filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}

export const PAYSLIP_COLUMNS: Column<RunPayslip>[] = [
  {
    title: 'Employee',
    flex: 2.8,
    cell: payslip => (
      <Row grow>
        <Avatar name={payslip.name} size={36} />
        <Stack gap="none" grow>
          <Row>
            <Payee payslip={payslip} />
          </Row>
          {payslip.change && <NetChange change={payslip.change} brief />}
        </Stack>
      </Row>
    ),
  },
  ...moneyColumns<RunPayslip>(
    ['gross', 'allowances', 'lopDeduction', 'otherDeductions', 'net'],
    payslip => payslip,
  ),
];

export default function RunPayslipCard({
  payslip,
  onPress,
}: {
  payslip: RunPayslip;
  onPress(): void;
}): ReactElement {
  const parts = totalsNamed(['gross', 'allowances', 'lopDeduction', 'otherDeductions']).filter(
    ({ field }) => Number(payslip[field]) !== 0,
  );
  return (
    <Card onPress={onPress}>
      <Row>
        <Avatar name={payslip.name} size={36} />
        <Payee payslip={payslip} />
        <Amount totals={payslip} field="net" />
      </Row>
      <Row wrap>
        {parts.map(({ field, label }) => (
          <Stack key={field} gap="none">
            <Text kind="caption" tone="quiet">
              {label}
            </Text>
            <Amount totals={payslip} field={field} />
          </Stack>
        ))}
      </Row>
      {payslip.change && <NetChange change={payslip.change} brief />}
    </Card>
  );
}
