import { useState, type ReactElement } from 'react';
import type { TrailEntry, TrailFilter } from '@school-hr/core/contract/auditTrail';
import { inWords } from '@school-hr/core/rules/auditWords';
import { formatDate } from '@school-hr/core/rules/format';
import { showChange } from '../../components/auditTrail/ChangeFact';
import EntrySheet from '../../components/auditTrail/EntrySheet';
import FilterSheet from '../../components/auditTrail/FilterSheet';
import Avatar from '../../components/common/Avatar';
import Badge from '../../components/common/Badge';
import Button from '../../components/common/Button';
import ListHeading from '../../components/common/ListHeading';
import ListRow from '../../components/common/ListRow';
import NameCell from '../../components/common/NameCell';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import type { Column } from '../../components/common/TableRow';
import Text from '../../components/common/Text';
import { useSetParams } from '../../navigation/go';
import { useTrail } from '../../services/auditTrail';
import { usePerson } from '../../services/people';
import { skipToken } from '../../services/queries';

type Params = { [Name in keyof TrailFilter]?: string };

const OWN_MATTER = <Badge label="Own matter" tone="amber" />;
const whenOf = ({ date, time }: TrailEntry): string => `${formatDate(date)}, ${time}`;

const COLUMNS: Column<TrailEntry>[] = [
  { title: 'Who', cell: entry => <NameCell name={entry.actorName} detail={whenOf(entry)} /> },
  {
    title: 'What',
    cell: entry => (
      <Stack gap="xs" align="flex-start" grow>
        <Text kind="row">{entry.title}</Text>
        {entry.bySoleAdmin && OWN_MATTER}
      </Stack>
    ),
  },
  { title: 'About', cell: entry => entry.about },
  {
    title: 'Details',
    flex: 1.8,
    cell: entry =>
      entry.changes
        .filter(change => showChange(change) !== entry.about)
        .map(change => `${change.label}: ${showChange(change)}`)
        .join(' · '),
  },
];

export default function AuditTrailScreen({ kind, employeeId, until }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const [opened, setOpened] = useState<TrailEntry>();
  const [isFiltering, setFiltering] = useState(false);
  const person = usePerson(employeeId ? { id: employeeId } : skipToken).data;
  const filter = { kind, employeeId, until };
  const narrowedTo = [
    kind && inWords(kind),
    employeeId && (person?.name ?? 'One employee'),
    until && `Up to ${formatDate(until)}`,
  ].filter(Boolean);

  function applyFilter(chosen: TrailFilter): void {
    setParams({
      kind: chosen.kind ?? undefined,
      employeeId: chosen.employeeId ?? undefined,
      until: chosen.until ?? undefined,
    });
  }

  const header = (
    <ListHeading title={narrowedTo.join(' · ') || 'Everything but check-ins'}>
      {narrowedTo.length > 0 && (
        <Button label="Clear" look="link" size="small" onPress={() => applyFilter({})} />
      )}
      <Button
        label="Filter"
        icon="filter"
        look="tinted"
        size="small"
        onPress={() => setFiltering(true)}
      />
    </ListHeading>
  );
  return (
    <Screen title="Audit trail" fixed broad>
      <PagedList<TrailEntry>
        list={useTrail(filter)}
        header={header}
        empty={{
          icon: 'document-lock-outline',
          title: 'No entries',
          hint: 'Try a later date, or clear the filter.',
        }}
        table={{ columns: COLUMNS, onPress: setOpened }}
        renderRow={entry => (
          <ListRow
            title={entry.about ? `${entry.title}: ${entry.about}` : entry.title}
            details={[entry.actorName, whenOf(entry)]}
            leading={<Avatar name={entry.actorName} size={36} />}
            trailing={entry.bySoleAdmin ? OWN_MATTER : undefined}
            onPress={() => setOpened(entry)}
          />
        )}
      />
      {opened && <EntrySheet entry={opened} onClose={() => setOpened(undefined)} />}
      {isFiltering && (
        <FilterSheet filter={filter} onChange={applyFilter} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  );
}
