import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { RADIUS, usePalette, type Tone } from '../../theme';
import Text from '../common/Text';

const HEIGHT = 140;
const WIDEST_COLUMN = 36;
const CAPTION = { width: 56, height: 20 };

export interface PlotColumn {
  value: number;
  /** Under the column. Give only some columns one where there are many. */
  caption?: string;
  /** Over the column. */
  figure?: string;
  tone?: Tone;
}

interface Props {
  columns: readonly PlotColumn[];
  /** The value of a full-height column; by default the largest. */
  top?: number;
  /** What the plot says, for screen readers. */
  label: string;
}

/** Columns from zero. The last is blue and the rest grey, unless they have a tone. */
export default function ColumnPlot({ columns, top, label }: Props): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const full = (top ?? Math.max(...columns.map(column => column.value))) || 1;
  const step = width / columns.length;
  const thickness = Math.min(WIDEST_COLUMN, step * 0.7);
  const placed = columns.map((column, index) => {
    const height = Math.max(2, (column.value / full) * (HEIGHT - CAPTION.height));
    const centre = step * (index + 0.5);
    const tone = column.tone ?? (index === columns.length - 1 ? 'blue' : 'grey');
    return { ...column, index, height, centre, fill: palette[tone].mark };
  });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.plot}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        {placed.map(({ index, centre, height, fill }) => (
          <Rect
            key={index}
            x={centre - thickness / 2}
            y={HEIGHT - height}
            width={thickness}
            height={height}
            rx={Math.min(RADIUS.bar, thickness / 3)}
            fill={fill}
          />
        ))}
      </Svg>
      {placed.map(({ index, centre, height, figure, caption }) => (
        <View
          key={index}
          style={[
            styles.labels,
            { left: centre - CAPTION.width / 2, height: height + 2 * CAPTION.height },
          ]}
        >
          <Text kind="badge" align="center" numberOfLines={1} allowFontScaling={false}>
            {figure}
          </Text>
          <Text
            kind="caption"
            tone="quiet"
            align="center"
            numberOfLines={1}
            allowFontScaling={false}
          >
            {caption}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT + CAPTION.height },
  labels: {
    position: 'absolute',
    bottom: 0,
    width: CAPTION.width,
    justifyContent: 'space-between',
  },
});
