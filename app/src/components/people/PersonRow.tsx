import type { ReactElement } from 'react';
import type { Person } from '@school-hr/core/contract/people';
import Avatar from '../common/Avatar';
import ListRow, { type ListRowProps } from '../common/ListRow';

interface Props extends Pick<ListRowProps, 'trailing' | 'onPress'> {
  person: Person;
}

export default function PersonRow({ person, ...row }: Props): ReactElement {
  return (
    <ListRow
      title={person.name}
      details={[person.code, person.designation, person.department]}
      leading={<Avatar name={person.name} />}
      {...row}
    />
  );
}
