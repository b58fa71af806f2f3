import type { ReactElement } from 'react';
import type { Dashboard } from '@school-hr/core/contract/dashboard';
import { formatDay, plural } from '@school-hr/core/rules/format';
import { go } from '../../navigation/go';
import Callout from '../common/Callout';
import Card from '../common/Card';
import Figure from '../common/Figure';
import Row from '../common/Row';
import Text from '../common/Text';

export default function TodayCounts({
  counts,
  branchId,
}: {
  counts: Dashboard;
  branchId?: string;
}): ReactElement {
  return (
    <Card
      tone="blue"
      title="Today"
      aside={
        <Text kind="label" tone="quiet">
          {formatDay(counts.date)}
        </Text>
      }
    >
      {counts.dayOff ? (
        <Callout
          icon="cafe-outline"
          title={counts.dayOff}
          text={`${plural(counts.off, 'person is', 'people are')} off today.`}
        />
      ) : null}
      <Row gap="xs">
        <Figure
          label="Present"
          tone="emerald"
          value={counts.present}
          onPress={() => go('Board', { branchId, standing: 'present' })}
        />
        <Figure
          label="Absent"
          tone="red"
          value={counts.absent}
          onPress={() => go('Board', { branchId, standing: 'absent' })}
        />
        <Figure
          label="On leave"
          tone="blue"
          value={counts.onLeave}
          onPress={() => go('Board', { branchId, standing: 'on_leave' })}
        />
        <Figure
          label="Outside"
          tone="orange"
          value={counts.outside}
          onPress={() => go('Board', { branchId, standing: 'outside' })}
        />
      </Row>
    </Card>
  );
}
