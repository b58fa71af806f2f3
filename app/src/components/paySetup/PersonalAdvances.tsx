import { useState, type ReactElement } from 'react';
import type { AdvanceRecord } from '@school-hr/core/contract/advances';
import { useAdvances } from '../../services/paySetup';
import Loaded from '../common/Loaded';
import Text from '../common/Text';
import AdvanceCard from './AdvanceCard';
import AdvanceSheet from './AdvanceSheet';
import PaySection, { type OfPay } from './PaySection';

export default function PersonalAdvances({ pay }: OfPay): ReactElement {
  const [sheet, setSheet] = useState<{ advance?: AdvanceRecord }>();
  return (
    <PaySection pay={pay} title="Advances" action="Add advance" onAction={() => setSheet({})}>
      <Loaded query={useAdvances({ employeeId: pay.id, limit: 200 })}>
        {advances =>
          advances.length ? (
            advances.map(advance => (
              <AdvanceCard
                key={advance.id}
                advance={advance}
                onEdit={() => setSheet({ advance })}
              />
            ))
          ) : (
            <Text tone="quiet">Nothing is owed.</Text>
          )
        }
      </Loaded>
      {sheet && <AdvanceSheet {...sheet} employeeId={pay.id} onClose={() => setSheet(undefined)} />}
    </PaySection>
  );
}
