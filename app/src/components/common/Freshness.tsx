import { isToday } from 'date-fns/isToday';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { formatDate } from '@school-hr/core/rules/format';
import type { Query } from '../../services/queries';
import Button from './Button';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** The "Last updated" line, which also says why there is nothing newer. */
export default function Freshness({
  query: { fetchedAt, failure, refetch },
}: {
  query: Query<unknown>;
}): ReactElement | null {
  if (!fetchedAt) {
    return null;
  }
  const day = isToday(fetchedAt) ? '' : `${formatDate(lightFormat(fetchedAt, 'yyyy-MM-dd'))}, `;
  const updated = `Last updated ${day}${lightFormat(fetchedAt, 'HH:mm')}`;
  if (!failure) {
    return (
      <Text kind="caption" tone="quiet">
        {updated}
      </Text>
    );
  }
  return (
    <Row gap="sm" role="alert">
      <Icon name="cloud-offline-outline" tone="amber" size={18} />
      <Text
        kind="label"
        tone="amber"
        grow
      >{`${failure.headline('Could not refresh')} · ${updated}`}</Text>
      <Button label="Refresh" look="link" size="small" onPress={refetch} />
    </Row>
  );
}
