import type { ReactElement } from 'react';
import type { RunPayslip } from '@school-hr/core/contract/payrollRuns';
import Avatar from '../common/Avatar';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Row from '../common/Row';
import Stack from '../common/Stack';
import type { Column } from '../common/TableRow';
import Text from '../common/Text';
import TotalFacts from '../payslips/TotalFacts';
import { Amount, moneyColumns } from './moneyColumns';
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
  return (
    <Card onPress={onPress}>
      <Row>
        <Avatar name={payslip.name} size={36} />
        <Payee payslip={payslip} />
        <Amount totals={payslip} field="net" />
      </Row>
      <Stack gap="xs">
        <TotalFacts totals={payslip} />
      </Stack>
      {payslip.change && <NetChange change={payslip.change} brief />}
    </Card>
  );
}
