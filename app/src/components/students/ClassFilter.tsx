import { useState, type ReactElement } from 'react';
import type { SchoolClass } from '@school-hr/core/contract/classes';
import { plural } from '@school-hr/core/rules/format';
import { useClasses } from '../../services/students';
import ListRow from '../common/ListRow';
import Loaded from '../common/Loaded';
import Pills from '../common/Pills';
import SearchBox from '../common/SearchBox';
import Sheet from '../common/Sheet';
import Text from '../common/Text';

interface Props {
  branchId?: string;
  chosen?: SchoolClass;
  onChange(classId: string | undefined): void;
}

const MOST_SHOWN = 20;
const SEARCH = { value: 'search', label: 'Find a class', icon: 'search' } as const;

function ClassSearch({ branchId, onChange }: Props): ReactElement {
  const [q, setQuery] = useState<string>();
  return (
    <>
      <SearchBox label="Search classes" onSearch={setQuery} />
      <Loaded query={useClasses({ branchId, q, limit: MOST_SHOWN })}>
        {classes =>
          classes.length === 0 ? (
            <Text tone="quiet">No class matches. Try another name.</Text>
          ) : (
            classes.map(({ id, name, branchName, students }) => (
              <ListRow
                key={id}
                title={name}
                details={[plural(students, 'student'), branchName]}
                onPress={() => onChange(id)}
              />
            ))
          )
        }
      </Loaded>
    </>
  );
}

/** A pill for each class or, where there are too many, one that opens a search. */
export default function ClassFilter({ branchId, chosen, onChange }: Props): ReactElement | null {
  const [isSearching, setSearching] = useState(false);
  const { data: classes = [], hasMore } = useClasses({ branchId, limit: MOST_SHOWN });
  const pills = (hasMore ? [chosen ?? []].flat() : classes).map(({ id, name, branchName }) => ({
    value: id,
    label: classes.some(other => other.name === name && other.id !== id)
      ? `${name}, ${branchName}`
      : name,
  }));

  function choose(value: string | undefined): void {
    setSearching(value === SEARCH.value);
    if (value !== SEARCH.value) {
      onChange(value);
    }
  }

  return classes.length > 1 || chosen ? (
    <>
      <Pills
        label="Class"
        options={[
          { value: undefined, label: 'All classes' },
          ...pills,
          ...(hasMore ? [SEARCH] : []),
        ]}
        value={chosen?.id}
        onChange={choose}
      />
      {isSearching && (
        <Sheet title={SEARCH.label} onClose={() => setSearching(false)}>
          <ClassSearch branchId={branchId} onChange={choose} />
        </Sheet>
      )}
    </>
  ) : null;
}
