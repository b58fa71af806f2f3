import { useState, type ReactElement } from 'react';
import { plural } from '@school-hr/core/rules/format';
import Button from '../../components/common/Button';
import Callout from '../../components/common/Callout';
import Card from '../../components/common/Card';
import Figure from '../../components/common/Figure';
import ListHeading from '../../components/common/ListHeading';
import Loaded from '../../components/common/Loaded';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import AdjustSheet from '../../components/leave/AdjustSheet';
import LedgerLines from '../../components/leave/LedgerLines';
import YearStepper from '../../components/leave/YearStepper';
import { useSetParams } from '../../navigation/go';
import { useLedger } from '../../services/leave';

interface Params {
  typeId: string;
  employeeId?: string;
  /** Picks the leave year. */
  date?: string;
}

export default function LeaveLedgerScreen({ typeId, employeeId, date }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const [isAdjusting, setAdjusting] = useState(false);
  const query = useLedger({ typeId, employeeId, date });
  return (
    <Screen title={query.data ? `${query.data.typeName} balance` : 'Balance'}>
      <YearStepper date={date} onChange={chosen => setParams({ date: chosen })} />
      <Loaded query={query}>
        {ledger => (
          <>
            <Card tone="blue">
              <Row gap="none">
                <Figure value={ledger.remaining} label="Remaining" tone="blue" />
                <Figure value={ledger.taken} label="Taken" />
                <Figure value={ledger.pending} label="Pending" tone="amber" />
                <Figure value={ledger.unpaid} label="Unpaid" tone="red" />
              </Row>
            </Card>
            {ledger.toAccrue > 0 && (
              <Callout
                text={`The rest of this leave year adds ${plural(ledger.toAccrue, 'day')}, month by month.`}
              />
            )}
            <ListHeading title={employeeId ? ledger.employeeName : 'How it adds up'}>
              {ledger.mayAdjust && (
                <Button
                  label="Adjust"
                  look="tinted"
                  size="small"
                  onPress={() => setAdjusting(true)}
                />
              )}
            </ListHeading>
            <LedgerLines lines={ledger.lines} />
            {isAdjusting && <AdjustSheet ledger={ledger} onClose={() => setAdjusting(false)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
