import type { ReactElement } from 'react';
import Callout from '../../components/common/Callout';
import Fact from '../../components/common/Fact';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import BankSection from '../../components/paySetup/BankSection';
import OpeningPaySection from '../../components/paySetup/OpeningPaySection';
import PersonalAdvances from '../../components/paySetup/PersonalAdvances';
import PersonalRules from '../../components/paySetup/PersonalRules';
import SalaryHistory from '../../components/paySetup/SalaryHistory';
import MoneyCard from '../../components/payslips/MoneyCard';
import { useEmployeePay } from '../../services/paySetup';
import { useMoney, useReach } from '../../store/profile';

export default function EmployeePayScreen({ employeeId }: { employeeId: string }): ReactElement {
  const money = useMoney();
  const runsPayroll = useReach('payroll.manage');
  return (
    <Screen title="Salary and bank">
      <Loaded query={useEmployeePay({ id: employeeId })}>
        {pay => (
          <>
            <MoneyCard label="Monthly gross" amount={pay.grossMonthly} hint={pay.name}>
              {pay.parts.map(({ name, amount }) => (
                <Fact key={name} label={name} value={money(amount)} />
              ))}
            </MoneyCard>
            <SalaryHistory pay={pay} />
            <BankSection pay={pay} />
            {runsPayroll && <PersonalRules pay={pay} />}
            <PersonalAdvances pay={pay} />
            {(pay.canManage || pay.opening) && <OpeningPaySection pay={pay} />}
            {!pay.canManage && <Callout text="To change any of this, ask an Admin." />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
