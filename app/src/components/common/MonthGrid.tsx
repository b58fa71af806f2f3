import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  datesIn,
  firstDayOf,
  weekdayOf,
  type IsoDate,
  type IsoMonth,
} from '@school-hr/core/rules/dates';
import { formatDay, WEEKDAY_NAMES } from '@school-hr/core/rules/format';
import { useProfile } from '../../store/profile';
import { RADIUS, themed, usePalette } from '../../theme';
import type { BadgeLook } from './Badge';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

/** The label is read out. The icon or the short note says the same to those who cannot tell the colours. */
export interface DayMark extends BadgeLook {
  note?: string;
}

interface Props {
  month: IsoMonth;
  markOf(date: IsoDate): DayMark | undefined;
  selected?: IsoDate;
  onPress?(date: IsoDate): void;
}

export default function MonthGrid({ month, markOf, selected, onPress }: Props): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { today } = useProfile();

  function drawDay(date: IsoDate): ReactElement {
    const mark = markOf(date);
    const ink = date === selected ? 'onFill' : (mark?.tone ?? 'quiet');
    const face = {
      'aria-label': [formatDay(date), mark?.label].filter(Boolean).join(', '),
      style: [
        styles.day,
        mark && { backgroundColor: palette[mark.tone].tint },
        date === today && styles.today,
        date === selected && styles.selected,
      ],
      children: (
        <>
          <Text kind="label" tone={ink}>
            {Number(date.slice(8))}
          </Text>
          {mark?.icon && <Icon name={mark.icon} tone={ink} size={13} />}
          {mark?.note ? (
            <Text kind="badge" tone={ink}>
              {mark.note}
            </Text>
          ) : null}
        </>
      ),
    };
    return (
      <View key={date} style={styles.cell}>
        {onPress ? (
          <Tappable {...face} hitSlop={2} onPress={() => onPress(date)} />
        ) : (
          <View accessible role="img" {...face} />
        )}
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      {WEEKDAY_NAMES.map(name => (
        <Text key={name} kind="badge" tone="quiet" align="center" aria-hidden style={styles.cell}>
          {name.slice(0, 3)}
        </Text>
      ))}
      {WEEKDAY_NAMES.slice(0, weekdayOf(firstDayOf(month)) - 1).map(name => (
        <View key={name} style={styles.cell} />
      ))}
      {datesIn(month).map(drawDay)}
    </View>
  );
}

const useStyles = themed(palette => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  cell: { width: '14.28%', padding: 2 },
  day: {
    minWidth: 0,
    minHeight: 48,
    paddingVertical: 5,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.field,
  },
  selected: { backgroundColor: palette.blue.fill },
  today: { borderColor: palette.blue.text },
}));
