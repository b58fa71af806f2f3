import type { ReactElement } from 'react';
import type { Person } from '@school-hr/core/contract/people';
import { usePeople } from '../../services/people';
import Loaded from '../common/Loaded';
import Text from '../common/Text';
import PersonRow from './PersonRow';

interface Props {
  query: string;
  onPick(person: Person): void;
}

export default function EmployeeMatches({ query, onPick }: Props): ReactElement {
  return (
    <Loaded query={usePeople({ q: query, status: 'active', limit: 5 })}>
      {people =>
        people.length === 0 ? (
          <Text tone="quiet">Nobody matches. Try another name.</Text>
        ) : (
          people.map(person => (
            <PersonRow key={person.id} person={person} onPress={() => onPick(person)} />
          ))
        )
      }
    </Loaded>
  );
}
