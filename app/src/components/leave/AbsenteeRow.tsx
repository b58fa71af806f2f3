import type { ReactElement } from 'react';
import type { Absentee } from '@school-hr/core/contract/leave';
import { STATE_LOOKS } from '../approvals/states';
import Avatar from '../common/Avatar';
import Badge from '../common/Badge';
import ListRow from '../common/ListRow';
import { describeSpan } from './wording';

interface Props {
  absentee: Absentee;
  onPress?(): void;
}

export default function AbsenteeRow({ absentee, onPress }: Props): ReactElement {
  const { employeeName, typeName, state } = absentee;
  return (
    <ListRow
      title={employeeName}
      details={[typeName, describeSpan(absentee)]}
      leading={<Avatar name={employeeName} size={36} />}
      trailing={state === 'pending' ? <Badge {...STATE_LOOKS.pending} /> : undefined}
      onPress={onPress}
    />
  );
}
