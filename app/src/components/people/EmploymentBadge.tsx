import type { ReactElement } from 'react';
import type { Person } from '@school-hr/core/contract/people';
import Badge from '../common/Badge';

export default function EmploymentBadge({ person }: { person: Person }): ReactElement {
  if (person.status === 'inactive') {
    return <Badge label="Inactive" tone="grey" />;
  }
  return person.exitDate ? (
    <Badge label="Leaving" tone="amber" />
  ) : (
    <Badge label="Active" tone="emerald" />
  );
}
