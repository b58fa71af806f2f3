import type { ReactElement } from 'react';
import type { Dashboard } from '@school-hr/core/contract/dashboard';
import { formatCount, formatMonth } from '@school-hr/core/rules/format';
import { go } from '../../navigation/go';
import Columns from '../common/Columns';
import { RUN_LOOKS } from '../payroll/runLooks';
import Tile from './Tile';

interface Props {
  dashboard: Dashboard;
  branchId?: string;
}

export default function Tiles({ dashboard, branchId }: Props): ReactElement {
  const { pendingLeave, pendingCorrections, openVacancies, payroll } = dashboard;
  return (
    <Columns least={340}>
      <Columns>
        <Tile
          label={formatCount(pendingLeave)}
          caption="Pending leave"
          icon="airplane-outline"
          tone="blue"
          onPress={() => go('Approvals', { kind: 'leave', branchId })}
        />
        <Tile
          label={formatCount(pendingCorrections)}
          caption="Corrections"
          icon="create-outline"
          tone="amber"
          onPress={() => go('Approvals', { kind: 'correction', branchId })}
        />
      </Columns>
      <Columns>
        {payroll ? (
          <Tile
            {...RUN_LOOKS[payroll.state]}
            icon="wallet-outline"
            caption={`${formatMonth(payroll.month)} payroll`}
            onPress={() => go('PayrollRun', { id: payroll.id })}
          />
        ) : (
          <Tile
            label="Not run"
            caption="Payroll"
            icon="wallet-outline"
            tone="grey"
            onPress={() => go('Payroll')}
          />
        )}
        <Tile
          label={formatCount(openVacancies)}
          caption="Open vacancies"
          icon="briefcase-outline"
          tone="blue"
          onPress={() => go('Vacancies', { branchId })}
        />
      </Columns>
    </Columns>
  );
}
