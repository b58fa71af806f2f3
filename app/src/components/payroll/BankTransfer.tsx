import type { ReactElement } from 'react';
import type { PayrollRun } from '@school-hr/core/contract/payroll';
import { plural } from '@school-hr/core/rules/format';
import { go } from '../../navigation/go';
import { downloadTransferFile, useTransferSummary } from '../../services/payrollExports';
import { useMoney } from '../../store/profile';
import Callout from '../common/Callout';
import DownloadButton from '../common/DownloadButton';
import ListRow from '../common/ListRow';
import Loaded from '../common/Loaded';
import Row from '../common/Row';
import Text from '../common/Text';

export default function BankTransfer({ run }: { run: PayrollRun }): ReactElement {
  const money = useMoney();
  return (
    <Loaded query={useTransferSummary({ id: run.id })}>
      {({ people, total, unbanked, unbankedCount }) => (
        <>
          {run.state === 'draft' && (
            <Text tone="quiet">The file for the bank is ready once the run is finalized.</Text>
          )}
          {run.state !== 'draft' && people > 0 && (
            <Row>
              <Text kind="row" grow>{`${money(total)} to ${plural(people, 'account')}`}</Text>
              <DownloadButton
                label="Bank file"
                onPress={() =>
                  downloadTransferFile({ id: run.id, skipUnbanked: unbankedCount > 0 })
                }
              />
            </Row>
          )}
          {unbankedCount > 0 && (
            <Callout
              tone="amber"
              title={`${plural(unbankedCount, 'person has', 'people have')} no bank details`}
              text="The file leaves them out. Add their details, or pay them another way."
            >
              {unbanked.map(({ employeeId, name, code, net }) => (
                <ListRow
                  key={employeeId}
                  title={name}
                  details={[code, money(net)]}
                  onPress={() => go('EmployeePay', { employeeId })}
                />
              ))}
              {unbankedCount > unbanked.length && (
                <Text>{`and ${plural(unbankedCount - unbanked.length, 'other')}`}</Text>
              )}
            </Callout>
          )}
        </>
      )}
    </Loaded>
  );
}
