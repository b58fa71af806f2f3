import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RegisterRow } from '@school-hr/core/contract/register';
import type { IsoMonth } from '@school-hr/core/rules/dates';
import { go } from '../../navigation/go';
import { RADIUS, SPACE, themed } from '../../theme';
import Row from '../common/Row';
import Tappable from '../common/Tappable';
import Text from '../common/Text';
import RegisterCell from './RegisterCell';

interface Props {
  row: RegisterRow;
  month: IsoMonth;
  tick: ReactElement;
}

function summarise({ totals }: RegisterRow): string {
  const others = Object.entries({
    absent: totals.absent,
    'on leave': totals.onLeave,
    outside: totals.outside,
    'on hold': totals.held,
  }).flatMap(([word, count]) => (count > 0 ? `${count} ${word}` : []));
  const late = totals.late > 0 ? ` (${totals.late} late)` : '';
  return [`${totals.present} present${late}`, ...others].join(' · ');
}

/** A person's month on a phone: a strip of days, too narrow to tap one by one, that opens their calendar. */
export default function RegisterCard({ row, month, tick }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Tappable
        style={styles.body}
        onPress={() => go('MyAttendance', { employeeId: row.id, month })}
      >
        <View style={styles.besideTick}>
          <Text kind="row" numberOfLines={2}>
            {row.name}
          </Text>
          <Text kind="caption" tone="quiet">
            {summarise(row)}
          </Text>
        </View>
        <Row gap="none">
          {row.states.map((state, index) => (
            <View key={index} style={styles.day}>
              <RegisterCell state={state} size={8} />
            </View>
          ))}
        </Row>
      </Tappable>
      <View style={styles.tick}>{tick}</View>
    </View>
  );
}

const useStyles = themed(palette => ({
  card: {
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.row,
    backgroundColor: palette.card,
  },
  body: { gap: SPACE.sm, padding: SPACE.md },
  besideTick: { paddingRight: SPACE.xxl + SPACE.sm },
  tick: { position: 'absolute', top: SPACE.xs, right: 0 },
  day: { flex: 1 },
}));
