import type { ReactElement } from 'react';
import { formatMonth, plural } from '@school-hr/core/rules/format';
import Button from '../../components/common/Button';
import Columns from '../../components/common/Columns';
import IconDisc from '../../components/common/IconDisc';
import ListHeading from '../../components/common/ListHeading';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import MoneyCard from '../../components/payslips/MoneyCard';
import MonthSoFarCard from '../../components/payslips/MonthSoFarCard';
import NetPayChart from '../../components/payslips/NetPayChart';
import TotalFacts from '../../components/payslips/TotalFacts';
import { go } from '../../navigation/go';
import { usePayForecast, usePayslips } from '../../services/payslips';
import { useMoney, useProfile } from '../../store/profile';
import { useIsWide } from '../../theme';

export default function PayslipsScreen({ employeeId }: { employeeId?: string }): ReactElement {
  const money = useMoney();
  const isWide = useIsWide();
  const ownId = useProfile().employeeId;
  const whose = employeeId ?? ownId;
  const list = usePayslips({ employeeId });
  const forecast = usePayForecast({ employeeId }).data;
  const payslips = list.data ?? [];
  const [latest] = payslips;

  const header = list.data && (
    <>
      {latest && (
        <Columns least={300}>
          <MoneyCard
            label={`Net pay for ${formatMonth(latest.month)}`}
            amount={latest.net}
            hint={`${latest.paidDays} of ${plural(latest.workingDays, 'day')} paid`}
            onPress={() => go('Payslip', { id: latest.id })}
          >
            {isWide && <TotalFacts totals={latest} />}
          </MoneyCard>
          {payslips.length > 1 && <NetPayChart payslips={payslips} />}
        </Columns>
      )}
      {forecast && <MonthSoFarCard months={forecast.months} employeeId={employeeId} />}
      <ListHeading title="All payslips">
        {whose && (
          <Button
            label="Salary and bank"
            icon="card-outline"
            look="tinted"
            size="small"
            onPress={() => go('EmployeePay', { employeeId: whose })}
          />
        )}
      </ListHeading>
    </>
  );
  return (
    <Screen title={employeeId && forecast ? `Payslips of ${forecast.name}` : 'Payslips'} fixed>
      <PagedList
        list={list}
        header={header}
        empty={{
          icon: 'wallet-outline',
          title: 'No payslips yet',
          hint: 'Each month’s payslip appears here once its payroll is published.',
        }}
        renderRow={({ id, month, net, gross, lopDays }) => (
          <ListRow
            title={formatMonth(month)}
            details={[lopDays > 0 ? plural(lopDays, 'unpaid day') : `Gross ${money(gross)}`]}
            leading={<IconDisc icon="receipt-outline" tone="emerald" />}
            trailing={<Text kind="row" tone="emerald">{`+${money(net)}`}</Text>}
            onPress={() => go('Payslip', { id })}
          />
        )}
      />
    </Screen>
  );
}
