import type { ReactElement } from 'react';
import { formatDate } from '@school-hr/core/rules/format';
import { useFetchTime, type Query } from '../../services/queries';
import { useProfile } from '../../store/profile';
import Button from './Button';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** The "Last updated" line, which also says why there is nothing newer. */
export default function Freshness({ query }: { query: Query<unknown> }): ReactElement | null {
  const { failure, refetch } = query;
  const fetched = useFetchTime(query);
  const { today } = useProfile();
  if (!fetched) {
    return null;
  }
  const day = fetched.date === today ? '' : `${formatDate(fetched.date)}, `;
  const updated = `Last updated ${day}${fetched.time}`;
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
