import type { ReactElement } from 'react';
import { isSame } from '@school-hr/core/rules/changes';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { formatDate } from '@school-hr/core/rules/format';
import { inForce, type Dated } from '@school-hr/core/rules/timeline';
import { ask } from '../../platform/dialog';
import { useProfile } from '../../store/profile';
import Button from '../common/Button';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import { fieldsOf, type Aspect } from './aspects';

interface Props<Entry> {
  timeline: readonly Entry[];
  aspects: readonly Aspect<Entry>[];
  mayEdit?(aspect: Aspect<Entry>): boolean;
  onEdit(aspect: Aspect<Entry>): void;
  save(change: Partial<Entry> & { from: IsoDate }): Promise<unknown>;
}

interface Change<Entry> {
  aspect: Aspect<Entry>;
  before: Entry;
  after: Entry;
}

function changesIn<Entry extends Dated>({ timeline, aspects }: Props<Entry>): Change<Entry>[] {
  return timeline.flatMap((after, index) => {
    const before = timeline[index - 1] ?? after;
    return aspects
      .filter(aspect => !isSame(fieldsOf(before, aspect), fieldsOf(after, aspect)))
      .map(aspect => ({ aspect, before, after }));
  });
}

/** Today's settings, then each planned and past change, which can be undone. */
export default function DatedSettings<Entry extends Dated>(props: Props<Entry>): ReactElement {
  const { timeline, aspects, mayEdit = () => true, onEdit, save } = props;
  const { today } = useProfile();
  const changes = changesIn(props);
  const lists = [
    {
      title: 'Planned',
      tone: 'amber',
      rows: changes.filter(({ after }) => after.startsOn > today),
    },
    {
      title: 'History',
      tone: 'grey',
      rows: changes.filter(({ after }) => after.startsOn <= today).reverse(),
    },
  ] as const;

  async function undo({ aspect, before, after: { startsOn } }: Change<Entry>): Promise<void> {
    const message = `${aspect.title} from ${formatDate(startsOn)} goes back to: ${aspect.describe(before)}.`;
    if (await ask({ title: 'Undo this change?', message, action: 'Undo change' })) {
      await save({ ...fieldsOf(before, aspect), from: startsOn });
    }
  }

  return (
    <>
      <Section title="Today">
        {aspects.map(aspect => (
          <ListRow
            key={aspect.title}
            title={aspect.title}
            details={[aspect.describe(inForce(timeline, today))]}
            leading={<IconDisc icon={aspect.icon} />}
            onPress={mayEdit(aspect) ? () => onEdit(aspect) : undefined}
          />
        ))}
      </Section>
      {lists
        .filter(({ rows }) => rows.length > 0)
        .map(({ title, tone, rows }) => (
          <Section key={title} title={title}>
            {rows.map(({ aspect, before, after }) => (
              <ListRow
                key={after.startsOn + aspect.title}
                title={`${aspect.title}: ${aspect.describe(after)}`}
                details={[
                  `From ${formatDate(after.startsOn)}`,
                  `Before: ${aspect.describe(before)}`,
                ]}
                leading={<IconDisc icon={aspect.icon} tone={tone} />}
                trailing={
                  mayEdit(aspect) && (
                    <Button
                      label="Undo"
                      look="link"
                      size="small"
                      onPress={() => undo({ aspect, before, after })}
                    />
                  )
                }
              />
            ))}
          </Section>
        ))}
    </>
  );
}
