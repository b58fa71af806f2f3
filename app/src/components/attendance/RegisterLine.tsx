import type { ReactElement } from 'react';
import type { RegisterRow } from '@school-hr/core/contract/register';
import { datesIn, type IsoDate, type IsoMonth } from '@school-hr/core/rules/dates';
import { formatDay } from '@school-hr/core/rules/format';
import { go } from '../../navigation/go';
import { useProfile } from '../../store/profile';
import { SPACE, TARGET, themed } from '../../theme';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Tappable from '../common/Tappable';
import Text from '../common/Text';
import RegisterCell from './RegisterCell';
import { STANDING_LOOKS } from './standings';

const TOTALS = [
  { total: 'present', title: 'In', tone: 'emerald' },
  { total: 'late', title: 'Late', tone: 'amber' },
  { total: 'absent', title: 'Abs', tone: 'red' },
  { total: 'onLeave', title: 'Leave', tone: 'blue' },
] as const;

export function RegisterHeading({ month }: { month: IsoMonth }): ReactElement {
  const styles = useStyles();
  const { today } = useProfile();
  return (
    <Row gap="none" align="flex-end" style={[styles.line, styles.heading]}>
      <Text kind="section" tone="quiet" style={styles.name}>
        Name
      </Text>
      {datesIn(month).map(date => (
        <Stack key={date} gap="none" align="center" grow aria-hidden>
          <Text kind="caption" tone={date === today ? 'blue' : 'quiet'}>
            {formatDay(date)[0]}
          </Text>
          <Text kind="badge" tone={date === today ? 'blue' : undefined}>
            {Number(date.slice(8))}
          </Text>
        </Stack>
      ))}
      {TOTALS.map(({ title }) => (
        <Text key={title} kind="badge" tone="quiet" align="right" style={styles.total}>
          {title}
        </Text>
      ))}
    </Row>
  );
}

interface Props {
  row: RegisterRow;
  month: IsoMonth;
  tick: ReactElement;
  onOpen(date: IsoDate): void;
}

/** A person's month in the wide grid. By keyboard the name opens their calendar, so cells are not tab stops. */
export default function RegisterLine({ row, month, tick, onOpen }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="none" style={[styles.line, styles.flush]}>
      {tick}
      <Tappable
        style={styles.name}
        onPress={() => go('MyAttendance', { employeeId: row.id, month })}
      >
        <Text kind="row" numberOfLines={2}>
          {row.name}
        </Text>
        <Text kind="caption" tone="quiet" numberOfLines={1}>
          {row.code}
        </Text>
      </Tappable>
      {datesIn(month).map((date, index) => {
        const state = row.states[index] ?? null;
        const label = [row.name, formatDay(date), state && STANDING_LOOKS[state].label];
        return (
          <Tappable
            key={date}
            aria-label={label.filter(Boolean).join(', ')}
            tabIndex={-1}
            style={styles.day}
            onPress={() => onOpen(date)}
          >
            <RegisterCell state={state} size={13} />
          </Tappable>
        );
      })}
      {TOTALS.map(({ total, tone }) => (
        <Text
          key={total}
          kind="row"
          tone={row.totals[total] ? tone : 'quiet'}
          align="right"
          style={styles.total}
        >
          {row.totals[total] || '–'}
        </Text>
      ))}
    </Row>
  );
}

const useStyles = themed(palette => ({
  line: { borderBottomWidth: 1, borderColor: palette.border },
  heading: { paddingLeft: TARGET, paddingBottom: SPACE.sm },
  // Closes the gap that a list leaves under each of its rows.
  flush: { marginBottom: -SPACE.sm },
  name: { width: 140 },
  day: { flex: 1, minWidth: 0 },
  total: { width: 38 },
}));
