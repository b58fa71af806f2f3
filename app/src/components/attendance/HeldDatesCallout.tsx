import type { ReactElement } from 'react';
import { plural } from '@school-hr/core/rules/format';
import { go } from '../../navigation/go';
import { useHeldDates } from '../../services/register';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';

/** Nothing is drawn while no absence is held. */
export default function HeldDatesCallout({ branchId }: { branchId?: string }): ReactElement | null {
  const { data = [], hasMore } = useHeldDates({ branchId });
  const absences = data.reduce((sum, { count }) => sum + count, 0);
  return absences === 0 ? null : (
    <ListRow
      title={`${hasMore ? 'Over ' : ''}${plural(absences, 'absence is', 'absences are')} on hold`}
      details={['Excuse or confirm before payroll is finalized']}
      leading={<IconDisc icon="pause" tone="amber" />}
      onPress={() => go('HeldDates', { branchId })}
    />
  );
}
