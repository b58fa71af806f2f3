import type { ReactElement } from 'react';
import { isSame } from '@school-hr/core/rules/changes';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { inForce, type Dated } from '@school-hr/core/rules/timeline';
import { useProfile } from '../../store/profile';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';
import Section from '../common/Section';
import { fieldsOf, type Aspect } from './aspects';
import ChangeCard, { type Change } from './ChangeCard';

interface Props<Entry> {
  timeline: readonly Entry[];
  aspects: readonly Aspect<Entry>[];
  mayEdit?(aspect: Aspect<Entry>): boolean;
  onEdit(aspect: Aspect<Entry>): void;
  save(change: Partial<Entry> & { from: IsoDate }): Promise<unknown>;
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
      rows: changes.filter(({ after }) => after.startsOn > today),
    },
    {
      title: 'History',
      rows: changes.filter(({ after }) => after.startsOn <= today).reverse(),
    },
  ] as const;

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
        .map(({ title, rows }) => (
          <Section key={title} title={title}>
            {rows.map(({ aspect, before, after }) => (
              <ChangeCard
                key={after.startsOn + aspect.title}
                aspect={aspect}
                before={before}
                after={after}
                onUndo={
                  mayEdit(aspect)
                    ? () => save({ ...fieldsOf(before, aspect), from: after.startsOn })
                    : undefined
                }
              />
            ))}
          </Section>
        ))}
    </>
  );
}
