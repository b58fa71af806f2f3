import type { ReactElement } from 'react';
import { formatScore } from '@school-hr/core/rules/evaluation';
import Badge, { type BadgeLook } from '../common/Badge';
import Stack from '../common/Stack';
import Text from '../common/Text';

/** The end of a row: how far things have come, and the total once there is one. */
export default function Standing({
  total,
  badge,
}: {
  total: number | null;
  badge?: BadgeLook;
}): ReactElement {
  return (
    <Stack gap="xs" align="flex-end">
      {total !== null && <Text kind="cardTitle">{formatScore(total)}</Text>}
      {badge && <Badge {...badge} />}
    </Stack>
  );
}
