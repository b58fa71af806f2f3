import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MyDay } from '@school-hr/core/contract/attendance';
import { formatDay } from '@school-hr/core/rules/format';
import { go } from '../../navigation/go';
import { SPACE } from '../../theme';
import Card from '../common/Card';
import Disc from '../common/Disc';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Tappable from '../common/Tappable';
import Text from '../common/Text';
import { lookOfDay } from './standings';
import { formatMinutes, timesOf } from './times';

const DISC = 34;
// Seven columns leave little room for large text. Each opens its day, which has it at full size.
const NARROW = { maxFontSizeMultiplier: 1.15 };

export default function WeekCard({ day: { week, date: today } }: { day: MyDay }): ReactElement {
  const minutes = week.reduce((sum, { record }) => sum + (record?.minutes ?? 0), 0);
  return (
    <Card
      title="This week"
      aside={
        minutes > 0 && (
          <Text kind="label" tone="quiet">
            {`${formatMinutes(minutes)} on campus`}
          </Text>
        )
      }
    >
      <Row gap="none" align="flex-start" style={styles.week}>
        {week.map(day => {
          const { date } = day;
          const { label, tone, icon } = lookOfDay(day, today);
          return (
            <Tappable
              key={date}
              aria-label={`${formatDay(date)}, ${label}`}
              style={styles.day}
              onPress={() => go('MyAttendance', { date })}
            >
              <Text {...NARROW} kind="badge" tone={date === today ? 'blue' : 'quiet'}>
                {date === today ? 'Today' : formatDay(date).slice(0, 3)}
              </Text>
              {day.state ? (
                <IconDisc icon={icon} tone={tone} size={DISC} />
              ) : (
                <Disc tone={tone} size={DISC}>
                  <Text {...NARROW} kind="label" tone={tone}>
                    {Number(date.slice(8))}
                  </Text>
                </Disc>
              )}
              <Text {...NARROW} kind="caption" tone="quiet" numberOfLines={1}>
                {timesOf(day.record).arrived}
              </Text>
            </Tappable>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { marginHorizontal: -SPACE.sm },
  day: { flex: 1, minWidth: 0, alignItems: 'center', gap: SPACE.xs },
});
