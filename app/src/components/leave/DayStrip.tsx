import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LeaveEffect } from '@school-hr/core/contract/leave';
import { formatDay } from '@school-hr/core/rules/format';
import { RADIUS, SPACE, usePalette } from '../../theme';
import type { BadgeLook } from '../common/Badge';
import Text from '../common/Text';

type Dates = LeaveEffect['dates'];

const MOST_DATES = 21;

function lookOf({ paid, unpaid }: Dates[number]): BadgeLook {
  if (unpaid) {
    return { label: paid ? '½ paid' : 'Unpaid', tone: 'red' };
  }
  return paid ? { label: 'Paid', tone: 'blue' } : { label: 'Off', tone: 'grey' };
}

/** A request day by day. Nothing is drawn for one date, or for more than three weeks. */
export default function DayStrip({ dates }: { dates: Dates }): ReactElement | null {
  const palette = usePalette();
  if (dates.length < 2 || dates.length > MOST_DATES) {
    return null;
  }
  return (
    <View style={styles.strip}>
      {dates.map(day => {
        const { label, tone } = lookOf(day);
        const name = formatDay(day.date);
        const [weekday, number] = name.split(' ');
        return (
          <View key={day.date} style={styles.cell}>
            <View
              accessible
              role="img"
              aria-label={`${name}, ${day.off && !day.unpaid ? day.off : label}`}
              style={[styles.day, { backgroundColor: palette[tone].tint }]}
            >
              <Text kind="caption" tone={tone}>
                {weekday}
              </Text>
              <Text kind="cardTitle" tone={tone}>
                {number}
              </Text>
              <Text kind="badge" tone={tone} numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', margin: -1 },
  // A week still fits on one line of a 360-point phone.
  cell: { width: `${99.9 / 7}%`, minWidth: 45, padding: 1 },
  day: { alignItems: 'center', paddingVertical: SPACE.sm, borderRadius: RADIUS.field },
});
