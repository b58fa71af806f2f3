import { useState, type ReactElement } from 'react';
import type { DatedRule } from '@school-hr/core/contract/payRules';
import { usePayRules } from '../../services/paySetup';
import Loaded from '../common/Loaded';
import Text from '../common/Text';
import PaySection, { type OfPay } from './PaySection';
import RuleCard from './RuleCard';
import RuleSheet from './RuleSheet';

export default function PersonalRules({ pay }: OfPay): ReactElement {
  const [sheet, setSheet] = useState<{ rule?: DatedRule }>();
  return (
    <PaySection pay={pay} title="Personal rules" action="Add rule" onAction={() => setSheet({})}>
      <Loaded query={usePayRules({ employeeId: pay.id, limit: 200 })}>
        {rules =>
          rules.length ? (
            rules.map(rule => (
              <RuleCard key={rule.id} rule={rule} onEdit={() => setSheet({ rule })} />
            ))
          ) : (
            <Text tone="quiet">Only the shared rules apply.</Text>
          )
        }
      </Loaded>
      {sheet && (
        <RuleSheet {...sheet} personal employeeId={pay.id} onClose={() => setSheet(undefined)} />
      )}
    </PaySection>
  );
}
