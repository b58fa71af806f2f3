import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette, type Tone } from '../../theme';
import Text from '../common/Text';

const SIZE = 100;
const STROKE = 12;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const AROUND = 2 * Math.PI * CIRCLE.r;

interface Props {
  parts: readonly { value: number; tone: Tone }[];
  whole: number;
  /** In the middle. */
  figure: string;
  /** What the ring says, for screen readers. */
  label: string;
}

export default function Ring({ parts, whole, figure, label }: Props): ReactElement {
  const palette = usePalette();
  const lengths = parts.map(({ value }) => (whole > 0 ? (value / whole) * AROUND : 0));
  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.fromTheTop}>
        <Circle {...CIRCLE} stroke={palette.grey.tint} />
        {parts.map(({ tone }, index) => (
          <Circle
            key={tone}
            {...CIRCLE}
            stroke={palette[tone].mark}
            strokeDasharray={[lengths[index] ?? 0, AROUND]}
            strokeDashoffset={-lengths.slice(0, index).reduce((total, length) => total + length, 0)}
          />
        ))}
      </Svg>
      <Text kind="sheetTitle" allowFontScaling={false}>
        {figure}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
