import type { ReactElement } from 'react';
import type { LeaveRequest } from '@school-hr/core/contract/leave';
import { plural } from '@school-hr/core/rules/format';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { describeSpan, lookOf } from './wording';

interface Props {
  request: LeaveRequest;
  /** In a list, where long texts are cut short. */
  onPress?(): void;
}

export default function RequestCard({ request, onPress }: Props): ReactElement {
  const { typeName, days, unpaidDays, state, reason, comment, reviewerName } = request;
  const lines = onPress && 2;
  return (
    <Card
      title={`${typeName} · ${plural(days, 'day')}`}
      aside={<Badge {...lookOf(request)} />}
      onPress={onPress}
    >
      <Stack gap="xs">
        <Row>
          <Text kind="row" grow>
            {describeSpan(request)}
          </Text>
          {state === 'approved' && unpaidDays > 0 && (
            <Text kind="label" tone="red">{`${unpaidDays} unpaid`}</Text>
          )}
        </Row>
        <Text tone="quiet" numberOfLines={lines}>
          {reason}
        </Text>
      </Stack>
      {comment ? (
        <Row gap="sm" align="flex-start">
          <Icon name="chatbubble-outline" tone="quiet" size={16} />
          <Text kind="caption" numberOfLines={lines} grow>
            {`${reviewerName ?? 'Approver'}: ${comment}`}
          </Text>
        </Row>
      ) : null}
    </Card>
  );
}
