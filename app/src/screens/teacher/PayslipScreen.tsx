import type { ReactElement } from 'react';
import type { PayslipDetail } from '@school-hr/core/contract/payslips';
import { formatMonth } from '@school-hr/core/rules/format';
import Callout from '../../components/common/Callout';
import Card from '../../components/common/Card';
import Fact from '../../components/common/Fact';
import Figure from '../../components/common/Figure';
import Loaded from '../../components/common/Loaded';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import MoneyCard from '../../components/payslips/MoneyCard';
import PayLines from '../../components/payslips/PayLines';
import TotalFacts from '../../components/payslips/TotalFacts';
import PaperButtons from '../../components/shared/PaperButtons';
import { go } from '../../navigation/go';
import { downloadPayslip, usePayslip } from '../../services/payslips';
import { useMoney } from '../../store/profile';

function YearToDate({ year }: { year: PayslipDetail['yearToDate'] }): ReactElement {
  const money = useMoney();
  const opening = year.openingThrough
    ? `, with opening pay up to ${formatMonth(year.openingThrough)}`
    : '';
  return (
    <Card title="Year to date">
      <TotalFacts totals={year} />
      <Fact label="Net pay" value={money(year.net)} tone="emerald" />
      <Text kind="caption" tone="quiet">{`From ${formatMonth(year.firstMonth)}${opening}`}</Text>
    </Card>
  );
}

export default function PayslipScreen({ id }: { id: string }): ReactElement {
  const query = usePayslip({ id });
  const footer = query.data && (
    <PaperButtons
      onPrintView={() => go('PayslipPrint', { id })}
      onPdf={() => downloadPayslip({ id })}
    />
  );
  return (
    <Screen title="Payslip" footer={footer}>
      <Loaded query={query}>
        {payslip => (
          <>
            {payslip.state !== 'published' && (
              <Callout
                title={payslip.state === 'draft' ? 'Draft' : 'Not yet published'}
                text={`${payslip.name} sees this payslip once the run is published.`}
              />
            )}
            <MoneyCard
              label={`Net pay for ${formatMonth(payslip.month)}`}
              amount={payslip.net}
              hint={[payslip.name, payslip.code, payslip.branchName].join(' · ')}
            >
              <TotalFacts totals={payslip} />
            </MoneyCard>
            <Card>
              <Row>
                <Figure value={payslip.workingDays} label="Working days" />
                <Figure value={payslip.paidDays} label="Paid days" tone="emerald" />
                <Figure
                  value={payslip.lopDays}
                  label="Unpaid days"
                  tone={payslip.lopDays ? 'red' : undefined}
                />
              </Row>
            </Card>
            <PayLines lines={payslip.lines} />
            <YearToDate year={payslip.yearToDate} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
