import type { ReactElement } from 'react';
import type { ImportRow } from '@school-hr/core/contract/imports';
import Badge from '../common/Badge';
import CheckRow from '../common/CheckRow';
import ListRow from '../common/ListRow';
import Section from '../common/Section';

interface Props {
  rows: readonly ImportRow[];
  /** Until the user ticks, the server's suggestion stands. */
  ticked?: number[];
  onChange(ticked: number[]): void;
}

export default function HolidayTicks({
  rows,
  ticked = rows.flatMap(({ row, outcome }) => (outcome === 'added' ? row : [])),
  onChange,
}: Props): ReactElement {
  return (
    <Section title="Tick the days off">
      {rows.map(({ row, outcome, title, values }) => {
        const text = { title, details: values.map(({ to }) => to) };
        return outcome === 'unchanged' ? (
          <ListRow key={row} {...text} trailing={<Badge label="Already there" tone="grey" />} />
        ) : (
          <CheckRow
            key={row}
            {...text}
            checked={ticked.includes(row)}
            onChange={isOff =>
              onChange(isOff ? [...ticked, row] : ticked.filter(other => other !== row))
            }
          />
        );
      })}
    </Section>
  );
}
