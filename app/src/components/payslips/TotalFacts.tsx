import type { ReactElement } from 'react';
import type { PayTotals } from '@school-hr/core/contract/payroll';
import { NET_SIGN } from '@school-hr/core/rules/payroll/lines';
import { TOTALS } from '@school-hr/core/rules/payslipSections';
import { useMoney } from '../../store/profile';
import Fact from '../common/Fact';

/** The totals that make up a net, without those that are zero. */
export default function TotalFacts({ totals }: { totals: PayTotals }): ReactElement {
  const money = useMoney();
  return (
    <>
      {TOTALS.map(({ field, label, kind }) => {
        const sign = kind && Number(totals[field]) ? NET_SIGN[kind] : 0;
        const value = sign ? money(`${sign < 0 ? '-' : ''}${totals[field]}`) : null;
        return <Fact key={field} label={label} value={value} />;
      })}
    </>
  );
}
