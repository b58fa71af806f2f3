import type { ReactElement } from 'react';
import type { TrailEntry } from '@school-hr/core/contract/auditTrail';
import Fact from '../common/Fact';
import Stack from '../common/Stack';
import Text from '../common/Text';

type Change = TrailEntry['changes'][number];

const LONGEST_BESIDE_LABEL = 48;

/** "Teacher → Dean", or the one value that the entry has. */
export function showChange({ before, after }: Change, arrow: string = ' → '): string {
  return [...new Set([before, after])].filter(Boolean).join(arrow);
}

export default function ChangeFact({ change }: { change: Change }): ReactElement {
  const shown = showChange(change);
  return shown.length > LONGEST_BESIDE_LABEL || shown.includes('\n') ? (
    <Stack gap="xs">
      <Text tone="quiet">{change.label}</Text>
      <Text selectable>{showChange(change, '\n↓\n')}</Text>
    </Stack>
  ) : (
    <Fact label={change.label} value={shown} />
  );
}
