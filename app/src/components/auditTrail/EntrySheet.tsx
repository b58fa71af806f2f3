import type { ReactElement } from 'react';
import type { TrailEntry } from '@school-hr/core/contract/auditTrail';
import { formatDay } from '@school-hr/core/rules/format';
import Callout from '../common/Callout';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Section from '../common/Section';
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import ChangeFact from './ChangeFact';

interface Props {
  entry: TrailEntry;
  onClose(): void;
}

export default function EntrySheet({ entry, onClose }: Props): ReactElement {
  return (
    <Sheet title={entry.title} onClose={onClose}>
      <Stack>
        <Fact label="About" value={entry.about} />
        <Fact label="By" value={entry.actorName} />
        <Fact label="When" value={`${formatDay(entry.date)}, ${entry.time}`} />
      </Stack>
      {entry.bySoleAdmin && (
        <Callout
          tone="amber"
          text={`${entry.actorName} decided a matter of their own, as the only Admin.`}
        />
      )}
      {entry.changes.length > 0 && (
        <Section title="Details">
          <Card>
            {entry.changes.map((change, index) => (
              <ChangeFact key={index} change={change} />
            ))}
          </Card>
        </Section>
      )}
    </Sheet>
  );
}
