import { useContext, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import GradientFill from '../../platform/GradientFill';
import { GRADIENTS, RADIUS, SPACE, usePalette, type GradientName, type Tone } from '../../theme';
import { InButtonRowContext } from './ButtonRow';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';
import Text, { useInk, type Ink } from './Text';
import { usePress } from './usePress';

type Look = 'solid' | 'tinted' | 'plain' | 'link';

interface Props {
  label: string;
  /** A promise keeps the button busy, and its failure is shown. */
  onPress(): unknown;
  icon?: IconName;
  look?: Look;
  tone?: Tone;
  gradient?: GradientName;
  size?: 'small' | 'regular' | 'large';
  busy?: boolean;
  disabled?: boolean;
}

export default function Button({
  label,
  onPress,
  icon,
  look = 'solid',
  tone = 'blue',
  gradient,
  size = 'regular',
  busy,
  disabled,
}: Props): ReactElement {
  const palette = usePalette();
  const { isBusy, press } = usePress(onPress);
  const isWaiting = busy || isBusy;
  const looks: Record<Look, { ink?: Ink; backgroundColor?: string }> = {
    solid: { ink: 'onFill', backgroundColor: palette[tone].fill },
    tinted: { ink: tone, backgroundColor: palette[tone].tint },
    plain: { backgroundColor: palette.field },
    link: { ink: tone },
  };
  const { ink, backgroundColor } = looks[look];
  const color = useInk(ink);
  const flexGrow = useContext(InButtonRowContext) ? 1 : 0;
  return (
    <Tappable
      aria-busy={isWaiting}
      disabled={disabled || isWaiting}
      style={[
        styles.button,
        styles[size],
        { backgroundColor, flexGrow },
        disabled && styles.disabled,
      ]}
      onPress={press}
    >
      {gradient && <GradientFill colors={GRADIENTS[gradient]} style={styles.gradient} />}
      {isWaiting ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} tone={ink} size={size === 'large' ? 26 : 18} />
      )}
      <Text kind={LABELS[size]} tone={ink} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

const LABELS = { small: 'label', regular: 'button', large: 'sheetTitle' } as const;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.row,
    overflow: 'hidden',
  },
  small: { paddingHorizontal: SPACE.md },
  regular: { padding: 14 },
  large: { padding: SPACE.xxl, borderRadius: RADIUS.card },
  disabled: { opacity: 0.5 },
  gradient: { position: 'absolute', inset: 0, zIndex: -1 },
});
