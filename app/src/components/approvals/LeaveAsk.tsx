import type { ReactElement } from 'react';
import type { LeaveRequest } from '@school-hr/core/contract/leave';
import { formatDay, formatRange } from '@school-hr/core/rules/format';
import Callout from '../common/Callout';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Text from '../common/Text';

export default function LeaveAsk({ request }: { request: LeaveRequest }): ReactElement {
  const { typeName, reason, start, end, half, change } = request;
  return (
    <>
      {change?.state === 'pending' && (
        <Callout
          tone="orange"
          title={
            change.end
              ? `Asks to end this leave on ${formatDay(change.end)}`
              : 'Asks to withdraw this leave'
          }
          text={change.reason}
        />
      )}
      <Card title={typeName}>
        <Text selectable>{reason}</Text>
        <Fact label="Dates" value={formatRange(start, end) + (half ? `, ${half} half` : '')} />
      </Card>
    </>
  );
}
