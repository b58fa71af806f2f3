import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themed, usePalette, type GradientName, type Tone } from '../../theme';
import Gradient from './Gradient';
import Row from './Row';
import Tappable from './Tappable';
import Text from './Text';

interface Props {
  title?: string;
  /** Beside the title. */
  aside?: ReactNode;
  tone?: Tone;
  gradient?: GradientName;
  onPress?(): void;
}

export default function Card({
  title,
  aside,
  tone,
  gradient,
  onPress,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const content = (
    <>
      {title ? (
        <Row>
          <Text kind="cardTitle" grow>
            {title}
          </Text>
          {aside}
        </Row>
      ) : null}
      {children}
    </>
  );
  const tint = tone && { backgroundColor: palette[tone].tint, borderColor: palette[tone].tint };
  const face = gradient ? (
    <Gradient name={gradient} style={[styles.card, styles.roomy]}>
      {content}
    </Gradient>
  ) : (
    <View style={[styles.card, styles.flat, tint]}>{content}</View>
  );
  return onPress ? (
    <Tappable style={styles.fill} onPress={onPress}>
      {face}
    </Tappable>
  ) : (
    face
  );
}

const useStyles = themed(palette => ({
  // Cards side by side grow to the same height.
  card: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.card },
  fill: { flexGrow: 1 },
  flat: { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  roomy: { padding: SPACE.xl },
}));
