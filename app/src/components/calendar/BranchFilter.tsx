import type { ReactElement } from 'react';
import { useBranches } from '../../services/branches';
import Pills from '../common/Pills';

interface Props {
  value?: string;
  onChange(branchId: string | undefined): void;
}

/** Nothing is drawn for a user who sees only one branch. */
export default function BranchFilter({ value, onChange }: Props): ReactElement | null {
  const { data: branches = [] } = useBranches();
  const options = [
    { value: undefined, label: 'All branches' },
    ...branches.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return branches.length > 1 ? (
    <Pills label="Branch" options={options} value={value} onChange={onChange} />
  ) : null;
}
