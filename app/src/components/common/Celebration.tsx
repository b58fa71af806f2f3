import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Modal, Pressable, StyleSheet } from 'react-native';
import { IS_PHONE_APP } from '../../platform/device';
import { ON_GRADIENT, RADIUS, SPACE, type GradientName } from '../../theme';
import Gradient from './Gradient';
import Icon, { type IconName } from './Icon';
import Text from './Text';

const SHOWN_MS = 5000;

interface Props {
  title: string;
  text: string;
  icon?: IconName;
  gradient?: GradientName;
  onDone(): void;
}

/** A full-screen result that closes on a tap or by itself. */
export default function Celebration({
  title,
  text,
  icon = 'checkmark',
  gradient = 'success',
  onDone,
}: Props): ReactElement {
  const [{ scale, remaining }] = useState(() => ({
    scale: new Animated.Value(0.3),
    remaining: new Animated.Value(1),
  }));
  const finish = useEffectEvent(onDone);
  useEffect(() => {
    const useNativeDriver = IS_PHONE_APP;
    const motion = Animated.parallel([
      Animated.spring(scale, { toValue: 1, friction: 5, useNativeDriver }),
      Animated.timing(remaining, { toValue: 0, duration: SHOWN_MS, useNativeDriver }),
    ]);
    AccessibilityInfo.isReduceMotionEnabled().then(isReduced =>
      isReduced ? scale.setValue(1) : motion.start(),
    );
    const timer = setTimeout(() => finish(), SHOWN_MS);
    return () => {
      motion.stop();
      clearTimeout(timer);
    };
  }, [scale, remaining]);

  return (
    <Modal statusBarTranslucent aria-label={title} onRequestClose={onDone}>
      <Gradient name={gradient} style={styles.fill}>
        <Pressable role="button" style={[styles.fill, styles.centre]} onPress={onDone}>
          <Animated.View style={[styles.halo, { transform: [{ scale }] }]}>
            <Icon name={icon} size={72} />
          </Animated.View>
          <Text kind="hero" align="center">
            {title}
          </Text>
          <Text kind="button" align="center">
            {text}
          </Text>
          <Animated.View style={[styles.countdown, { transform: [{ scaleX: remaining }] }]} />
          <Text kind="caption">Tap to continue</Text>
        </Pressable>
      </Gradient>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: { alignItems: 'center', justifyContent: 'center', gap: SPACE.lg, padding: SPACE.xxl },
  halo: {
    width: 130,
    height: 130,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: ON_GRADIENT.border,
  },
  countdown: {
    width: 160,
    height: 4,
    marginTop: SPACE.xxl,
    borderRadius: RADIUS.round,
    backgroundColor: ON_GRADIENT.text,
  },
});
